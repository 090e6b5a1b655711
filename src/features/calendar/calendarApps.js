const toWebcalUrl = (url) => url.replace(/^https?:/, 'webcal:');

const APPLE = { name: 'Apple Calendar', icon: 'apple', buildSubscribeUrl: toWebcalUrl };

const GOOGLE = {
  name: 'Google Calendar',
  icon: 'google',
  buildSubscribeUrl: (url) =>
    `https://calendar.google.com/calendar/r?cid=${encodeURIComponent(toWebcalUrl(url))}`,
};

const OUTLOOK = {
  name: 'Outlook',
  icon: 'microsoft-outlook',
  buildSubscribeUrl: (url) =>
    `https://outlook.live.com/calendar/0/addfromweb?url=${encodeURIComponent(url)}`,
};

/** Android has no built-in handler for `webcal:`. */
export const listCalendarApps = (platform) =>
  platform === 'android' ? [GOOGLE, OUTLOOK] : [APPLE, GOOGLE, OUTLOOK];
