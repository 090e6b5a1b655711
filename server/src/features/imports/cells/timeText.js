import { findZoneByName } from '../../../domain/zoneNames.js';

const TIME_FORMATS = [
  /[ @](?:12(?::00)? ?)?(?<word>noon|midnight)/,
  /[ @-](?<hour>\d\d?)(?:[:.](?<minute>\d\d))?(?::(?<second>\d\d))? ?(?<meridiem>[ap])\.?m\.?/,
  /[ @-](?<hour>\d\d?):(?<minute>\d\d)(?::(?<second>\d\d(?:\.\d+)?))?/,
  /(?<!-) (?<hour>\d\d?)\.(?<minute>\d\d)(?![.\d])/, // "14.00", but not "10.05 - 12.05"
];
const ISO_SEPARATOR = /(\d)t(\d)/;
const PREPOSITION = /(\bat|\bby|[@-]) *$/;
const UTC_OFFSET = /^(?:utc|gmt)? ?([+-]) ?(0?\d|1[0-4])(?::?([0-5]\d))?$/;
const ZONE_WORD = /^[a-z]{2,5}( time)?$/;

/** @returns {{zone?: string, unknownZone?: string} | null} Null when `text` is not a zone. */
function parseZone(text) {
  const [, sign, hours, minutes = '00'] = UTC_OFFSET.exec(text) ?? [];
  const zone = sign ? `UTC${sign}${hours}:${minutes}` : findZoneByName(text === 'z' ? 'utc' : text);
  if (zone || !text) {
    return { zone };
  }
  return ZONE_WORD.test(text) ? { unknownZone: text.toUpperCase() } : null;
}

function createTime({ word, hour = word === 'noon' ? 12 : 0, minute = 0, second = 0, meridiem }) {
  const isValid = hour <= (meridiem ? 12 : 23) && minute < 60 && second < 60;
  const time = {
    hour: meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : Number(hour),
    minute: Number(minute),
    second: Math.floor(second),
    millisecond: Math.min(999, Math.round((second % 1) * 1000)),
  };
  return isValid ? time : null;
}

/** Splits lower-case text such as "may 12 by 14:00gmt" into its parts, or returns null. */
export function splitTimeText(text) {
  const spacedText = text.replace(ISO_SEPARATOR, '$1 $2');
  const match = TIME_FORMATS.map((format) => format.exec(spacedText)).find(Boolean);
  const time = match && createTime(match.groups);
  if (!time) {
    return null;
  }
  const zoneText = spacedText.slice(match.index + match[0].length).replace(/[()]/g, '');
  const zone = parseZone(zoneText.trim());
  const dateText = spacedText.slice(0, match.index).replace(PREPOSITION, '');
  // The word can mean either end of the day.
  const isMidnight = match.groups.word === 'midnight';
  return zone && { dateText, ...zone, ...(isMidnight ? { isMidnight } : { time }) };
}
