const OFFICIAL_HOSTS = [
  'playtennis.usta.com',
  'tennislink.usta.com',
  'www.usta.com',
  'www.itftennis.com',
  'www.world.tennis',
  'app.utrsports.net',
  'te.tournamentsoftware.com',
  'tc.tournamentsoftware.com',
  'www.tenniscanada.com',
  'competitions.lta.org.uk',
  'tournaments.tennis.com.au',
];

export function isOfficialUrl(url) {
  if (!/^https?:\/\/\S+$/i.test(url) || !URL.canParse(url)) {
    return false;
  }
  const { host, username } = new URL(url);
  return OFFICIAL_HOSTS.includes(host) && !username;
}

/** The link in a pasted text: an official one if there is any, else the first. */
export function findSourceUrl(text) {
  const urls = (text.match(/https?:\/\/[^\s<>"]*[^\s<>".,;:!?)\]]/gi) ?? []).filter((url) =>
    URL.canParse(url),
  );
  return urls.find(isOfficialUrl) ?? urls[0];
}
