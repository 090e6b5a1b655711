import moment from 'moment-timezone/moment-timezone';
import timezoneData from './generated/timezoneData.json';

moment.tz.load(timezoneData.bundle);

const MINUTE_MS = 60_000;
const WALL_CLOCK_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

// A phone can report a zone that is newer than the bundled data. Its times then read as GMT.
function getZone(timezone) {
  return moment.tz.zone(timezone) ?? moment.tz.zone('UTC');
}

/**
 * @param {string | number} instant An ISO string or epoch milliseconds.
 * @returns {string} `YYYY-MM-DDTHH:mm` in `timezone`.
 */
export function convertToWallClock(instant, timezone) {
  const timestamp = new Date(instant).getTime();
  const offsetMs = getZone(timezone).utcOffset(timestamp) * MINUTE_MS;
  return new Date(timestamp - offsetMs).toISOString().slice(0, WALL_CLOCK_LENGTH);
}

/**
 * A `wallClock` that a daylight-saving change skips moves forward; a repeated one is the earlier.
 *
 * @returns {string} An ISO UTC string.
 */
export function convertToInstant(wallClock, timezone) {
  return moment.tz(wallClock, getZone(timezone).name).toISOString();
}

/** @returns {string} `YYYY-MM-DD` in `timezone`. */
export function getDateInZone(instant, timezone) {
  return convertToWallClock(instant, timezone).split('T')[0];
}

/** @returns {string} Such as `PST`, `GMT` or `GMT+5:45`. */
export function getZoneAbbreviation(timezone, instant) {
  const abbreviation = getZone(timezone).abbr(new Date(instant).getTime());
  const [, sign, hours, minutes] = abbreviation.match(/^([+-])(\d\d)(\d\d)?$/) ?? [];
  if (sign) {
    return `GMT${sign}${Number(hours)}${minutes ? `:${minutes}` : ''}`;
  }
  return abbreviation === 'UTC' ? 'GMT' : abbreviation;
}
