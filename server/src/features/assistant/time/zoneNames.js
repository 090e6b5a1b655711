const ZONES_BY_NAME = [
  ['e[sd]?t|eastern|east coast', 'America/New_York'],
  ['c[sd]?t|central', 'America/Chicago'],
  ['m[sd]?t|mountain', 'America/Denver'],
  ['p[sd]?t|pacific|west coast', 'America/Los_Angeles'],
  ['gmt|utc', 'UTC'],
  ['bst|uk', 'Europe/London'],
  ['ces?t', 'Europe/Paris'],
  ['aest', 'Australia/Brisbane'],
  ['aedt', 'Australia/Sydney'],
];

const IANA_ZONES = Intl.supportedValuesOf('timeZone');

/** A regular expression source for the names and abbreviations of common zones. */
export const ZONE_NAME = `(?:${ZONES_BY_NAME.map(([source]) => source).join('|')})`;

/** Returns the IANA zone for an abbreviation, a region or a city, or undefined. */
export function findZone(name) {
  const entry = ZONES_BY_NAME.find(([source]) => new RegExp(`^(?:${source})$`, 'i').test(name));
  const suffix = `/${name.toLowerCase().replace(' ', '_')}`;
  return entry?.[1] ?? IANA_ZONES.find((zone) => zone.toLowerCase().endsWith(suffix));
}
