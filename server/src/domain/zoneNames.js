// The one table of the names that people write for time zones.
import { COUNTRY_BY_ZONE } from './generated/timezoneData.js';
import { isIanaZone } from './timezones.js';

// People write "EST" all year, so an abbreviation names its region and not a fixed offset. The
// exceptions are MST and AEST, which Arizona and Queensland keep while their neighbors change.
// Abbreviations that several regions use, such as IST and AST, are left out.
export const NAMES_BY_ZONE = {
  'America/New_York': ['et', 'est', 'edt', 'eastern', 'east coast'],
  'America/Chicago': ['ct', 'cst', 'cdt', 'central'],
  'America/Denver': ['mt', 'mdt', 'mountain'],
  'America/Phoenix': ['mst', 'mountain standard', 'arizona'],
  'America/Los_Angeles': ['pt', 'pst', 'pdt', 'pacific', 'west coast'],
  'America/Anchorage': ['akst', 'akdt', 'alaska'],
  'Pacific/Honolulu': ['hst', 'hawaii'],
  UTC: ['gmt', 'utc', 'greenwich mean'],
  'Europe/London': ['bst', 'uk', 'british summer'],
  'Europe/Paris': ['cet', 'cest', 'central european', 'central european summer'],
  'Europe/Athens': ['eet', 'eest', 'eastern european', 'eastern european summer'],
  'Africa/Johannesburg': ['sast'],
  'Asia/Singapore': ['sgt'],
  'Asia/Hong_Kong': ['hkt'],
  'Asia/Seoul': ['kst'],
  'Asia/Tokyo': ['jst'],
  'Australia/Perth': ['awst'],
  'Australia/Darwin': ['acst'],
  'Australia/Adelaide': ['acdt'],
  'Australia/Brisbane': ['aest', 'australian eastern standard'],
  'Australia/Sydney': ['aedt', 'aet', 'australian eastern'],
  'Pacific/Auckland': ['nzt', 'nzst', 'nzdt'],
};

// The tz database has fixed zones for whole hours only, so any other offset names its region.
const ZONE_BY_OFFSET = {
  '-9:30': 'Pacific/Marquesas',
  '-3:30': 'America/St_Johns',
  '-2:30': 'America/St_Johns',
  '+3:30': 'Asia/Tehran',
  '+4:30': 'Asia/Kabul',
  '+5:30': 'Asia/Kolkata',
  '+5:45': 'Asia/Kathmandu',
  '+6:30': 'Asia/Yangon',
  '+8:45': 'Australia/Eucla',
  '+9:30': 'Australia/Darwin',
  '+10:30': 'Australia/Adelaide',
  '+12:45': 'Pacific/Chatham',
  '+13:45': 'Pacific/Chatham',
};

const ZONE_BY_NAME = new Map(
  Object.entries(NAMES_BY_ZONE).flatMap(([zone, names]) => names.map((name) => [name, zone])),
);

const toKey = (text) =>
  text
    .toLowerCase()
    .replace(/[().]/g, '')
    .replace(/[\s_]+/g, ' ')
    .trim();

const ZONE_BY_CITY = new Map(
  Object.keys(COUNTRY_BY_ZONE).map((zone) => [toKey(zone.split('/').pop()), zone]),
);

/** A regular expression source for the table's names, in lower case and longest first. */
export const ZONE_NAME_SOURCE = `(?:${[...ZONE_BY_NAME.keys()]
  .sort((first, second) => second.length - first.length)
  .join('|')})`;

/**
 * @param {string} text An abbreviation ("EST"), a region ("Eastern Standard Time"), the city of an
 *   IANA zone ("Chicago") or an IANA name.
 * @returns {string | undefined} The IANA name.
 */
export function findZoneByName(text) {
  const name = toKey(text).replace(/ time$/, '');
  const region = name.replace(/ (standard|daylight)$/, '');
  const ianaName = isIanaZone(text) ? text : undefined;
  return ZONE_BY_NAME.get(name) ?? ZONE_BY_NAME.get(region) ?? ZONE_BY_CITY.get(name) ?? ianaName;
}

const OFFSET = '(?:gmt|utc) ?([+−–-]) ?(\\d\\d?)(?::?(\\d\\d))?';
// The dashes in "GMT - 8:00 PM" and "GMT - 11 May" are not signs.
const NO_TIME_OR_DATE =
  '(?!:?\\d| ?[ap]\\.?m\\b| (?:jan|feb|ma[ry]|apr|ju[nl]|aug|sep|oct|nov|dec))';
const REGION_LABEL = `(?:\\) (${ZONE_NAME_SOURCE}(?: standard| daylight)?) time)?`;

/** A regular expression source for "GMT+5:30". Its groups are the arguments of `findZoneByOffset`. */
export const UTC_OFFSET_SOURCE = OFFSET + NO_TIME_OR_DATE + REGION_LABEL;

/**
 * `region` outranks the offset, because "(GMT-05:00) Eastern Time" is written in summer too.
 *
 * @type {(sign: string, hours: string, minutes?: string, region?: string) => string | undefined}
 */
export function findZoneByOffset(sign, hours, minutes = '00', region) {
  if (region) {
    return findZoneByName(region);
  }
  const isEast = sign === '+';
  if (minutes !== '00') {
    return ZONE_BY_OFFSET[`${isEast ? '+' : '-'}${Number(hours)}:${minutes}`];
  }
  // The name of a fixed zone has the opposite sign.
  const zone = `Etc/GMT${isEast ? '-' : '+'}${Number(hours)}`;
  return isIanaZone(zone) ? zone : undefined;
}
