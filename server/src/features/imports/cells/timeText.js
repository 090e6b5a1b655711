import { findZoneByName } from '../../../domain/zoneNames.js';

const TIME_SUFFIX =
  /(?:(?<=\d)t|\s+(?:(?:at|by|@|-)\s*)?)(?:(?<noon>(?:12 )?noon)|(?<hour>\d\d?)(?=:|\s?[ap]\.?m)(?::(?<minute>[0-5]\d)(?::(?<second>[0-5]\d)(?:\.(?<fraction>\d{1,3}))?)?)?\s?(?:(?<meridiem>[ap])\.?m\.?)?)\s*\(?(?<zoneText>[^()]*)\)?$/;
const UTC_OFFSET = /^(?:utc|gmt)?([+-]\d\d?)(?::?(\d\d))?$/;

function parseZoneSuffix(text) {
  if (text === 'z') {
    return 'UTC';
  }
  const offset = UTC_OFFSET.exec(text);
  return offset ? `UTC${offset[1]}:${offset[2] ?? '00'}` : findZoneByName(text);
}

function createTime({ noon, hour, minute = 0, second = 0, fraction = '', meridiem }) {
  const clockHour = noon ? 12 : Number(hour);
  if (clockHour > (meridiem ? 12 : 23)) {
    return null;
  }
  return {
    hour: meridiem ? (clockHour % 12) + (meridiem === 'p' ? 12 : 0) : clockHour,
    minute: Number(minute),
    second: Number(second),
    millisecond: Number(fraction.padEnd(3, '0')),
  };
}

/**
 * Splits a trailing time and zone ("by 14:00gmt", "11:59 a.m. eastern") off lower-case text.
 * An invalid time or an unknown zone stays in `remainingText`, which then fails as a date.
 */
export function splitTimeText(text) {
  const match = TIME_SUFFIX.exec(text);
  const time = match && createTime(match.groups);
  const zoneText = match?.groups.zoneText.trim();
  const zone = zoneText ? parseZoneSuffix(zoneText) : undefined;
  if (!time || (zoneText && !zone)) {
    return { remainingText: text };
  }
  return { remainingText: text.slice(0, match.index), time, zone };
}
