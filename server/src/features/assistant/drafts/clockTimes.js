import { isIanaZone } from '../../../domain/timezones.js';
import {
  findZoneByName,
  findZoneByOffset,
  UTC_OFFSET_SOURCE,
  ZONE_NAME_SOURCE,
} from '../../../domain/zoneNames.js';

const CLOCK_TIME = /(?<![\d:.])(\d\d?)(?:[:.h](\d\d)(?::\d\d)?)? ?(?:([ap])\.?(m\.?)?(?![a-z]))?/gi;
const NAMED_TIME = /\b(?:(noon)|midnight)\b/gi;

const ZONE_NAME = `(?<name>${ZONE_NAME_SOURCE}(?: standard| daylight)?)(?<timeWord> time)?\\b`;
const LEADING_ZONE_NAME = new RegExp(`^[ ,([]*${ZONE_NAME}(?<nextWord> [a-z])?`, 'i');
const LEADING_UTC_OFFSET = new RegExp(`^[ ,([]*${UTC_OFFSET_SOURCE}`, 'i');
const LEADING_IANA_NAME = /^[ ,([]*([A-Z][a-z]+(?:\/[A-Z][\w-]+)+)/;
const ALL_TIMES = '\\ball times (?:are |shown |listed |in )*';
const ALL_TIMES_OFFSET = new RegExp(`${ALL_TIMES}${UTC_OFFSET_SOURCE}`, 'i');
const ALL_TIMES_NAME = new RegExp(`${ALL_TIMES}${ZONE_NAME}`, 'i');
const ABBREVIATION = /^[A-Z]{2,4}$/;
const MAX_ZONE_TEXT_LENGTH = 50;

function findLeadingZone(text) {
  const offsetMatch = LEADING_UTC_OFFSET.exec(text);
  if (offsetMatch) {
    return findZoneByOffset(...offsetMatch.slice(1));
  }
  const ianaName = LEADING_IANA_NAME.exec(text)?.[1];
  if (ianaName && isIanaZone(ianaName)) {
    return ianaName;
  }
  const { name, timeWord, nextWord } = LEADING_ZONE_NAME.exec(text)?.groups ?? {};
  // "7:15 AM Alaska Airlines" states no zone.
  const isZone = name && (timeWord || !nextWord || ABBREVIATION.test(name));
  return isZone ? findZoneByName(name) : undefined;
}

function readClockTime([, hour, minute, meridiem, meridiemEnd]) {
  // Without minutes, only "7pm" is a time: "7" and "Seat 12A" are not.
  if (!minute && !meridiemEnd) {
    return null;
  }
  const isAfternoon = meridiem?.toLowerCase() === 'p';
  const clockHour = meridiem ? (hour % 12) + (isAfternoon ? 12 : 0) : hour;
  return `${String(clockHour).padStart(2, '0')}:${minute ?? '00'}`;
}

const readNamedTime = ([, noon]) => (noon ? '12:00' : '00:00');

/**
 * Lists each time of day in `text`, with the zone that is written after it.
 *
 * @param {string} text
 * @returns {{time: string, zone?: string, line: string}[]} `time` is `HH:mm`.
 */
export function listClockTimes(text) {
  return text.split('\n').flatMap((line) => {
    const listMatches = (pattern, readTime) =>
      [...line.matchAll(pattern)].map((match) => {
        const end = match.index + match[0].length;
        const time = readTime(match);
        return (
          time && { time, line, zone: findLeadingZone(line.slice(end, end + MAX_ZONE_TEXT_LENGTH)) }
        );
      });
    return [
      ...listMatches(CLOCK_TIME, readClockTime),
      ...listMatches(NAMED_TIME, readNamedTime),
    ].filter(Boolean);
  });
}

/** The zone of a note such as "All times are in Eastern Time", or undefined. */
export function findZoneOfAllTimes(text) {
  const offsetMatch = ALL_TIMES_OFFSET.exec(text);
  if (offsetMatch) {
    return findZoneByOffset(...offsetMatch.slice(1));
  }
  const name = ALL_TIMES_NAME.exec(text)?.groups.name;
  return name && findZoneByName(name);
}
