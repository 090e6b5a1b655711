const APPLE = {
  name: 'Apple Calendar',
  icon: 'apple',
  buildSubscribeUrl: (url) => url.replace(/^https?:/, 'webcal:'),
};

const OUTLOOK = {
  name: 'Outlook',
  icon: 'microsoft-outlook',
  buildSubscribeUrl: (url) =>
    `https://outlook.live.com/calendar/0/addfromweb?url=${encodeURIComponent(url)}`,
};

/** The apps that can subscribe from a phone. Android has no built-in handler for `webcal:`. */
export const listCalendarApps = (platform) =>
  platform === 'android' ? [OUTLOOK] : [APPLE, OUTLOOK];
