// All zone arithmetic of the app and the server. It reads one generated table and never Intl, whose
// rules are as old as the runtime, so both sides give the same time whatever Node or phone runs them.
import { DAY_MS, MINUTE_MS } from './dates.js';
import { ZONE_RULES } from './generated/timezoneData.js';

const WALL_CLOCK_LENGTH = 'YYYY-MM-DDTHH:mm'.length;
const NUMERIC_ABBREVIATION = /^([+-])(\d\d)(\d\d)?$/;

// The tz database also has "EST" and "CET", which people mean as regions and not as these zones.
const LEGACY_ABBREVIATION = /^(?!UTC|GMT)[a-z]{3}$/i;

const rulesByName = new Map(
  ZONE_RULES.flatMap((rules) => rules.names.map((name) => [name.toLowerCase(), rules])),
);

// A phone can report a zone that is newer than the table. Its times then read as GMT.
function getRules(timezone) {
  return rulesByName.get(timezone?.toLowerCase()) ?? rulesByName.get('utc');
}

function findPeriodIndex({ transitions }, timestamp) {
  const index = transitions.findIndex((transition) => timestamp < transition * MINUTE_MS);
  return index === -1 ? transitions.length : index;
}

/** @param {string} text */
export function isIanaZone(text) {
  return rulesByName.has(text.toLowerCase()) && !LEGACY_ABBREVIATION.test(text);
}

/**
 * @param {string} timezone
 * @param {number} timestamp Epoch milliseconds.
 * @returns {number} Minutes east of UTC.
 */
export function getUtcOffset(timezone, timestamp) {
  const rules = getRules(timezone);
  return rules.offsets[findPeriodIndex(rules, timestamp)];
}

/**
 * @param {Date | string | number} instant A Date, an ISO string or epoch milliseconds.
 * @returns {string} `YYYY-MM-DDTHH:mm` in `timezone`.
 */
export function convertToWallClock(instant, timezone) {
  const timestamp = new Date(instant).getTime();
  const offsetMs = getUtcOffset(timezone, timestamp) * MINUTE_MS;
  return new Date(timestamp + offsetMs).toISOString().slice(0, WALL_CLOCK_LENGTH);
}

/**
 * A `wallClock` that a daylight-saving change skips moves forward; a repeated one is the earlier.
 *
 * @param {string} wallClock `YYYY-MM-DDTHH:mm`.
 * @returns {string} An ISO UTC string.
 */
export function convertToInstant(wallClock, timezone) {
  const timestampAsUtc = Date.parse(`${wallClock}Z`);
  const applyOffset = (offset) => timestampAsUtc - offset * MINUTE_MS;
  const nearbyOffsets = [-DAY_MS, DAY_MS].map((shiftMs) =>
    getUtcOffset(timezone, timestampAsUtc + shiftMs),
  );
  const offsetInEffect = nearbyOffsets.find(
    (offset) => getUtcOffset(timezone, applyOffset(offset)) === offset,
  );
  return new Date(applyOffset(offsetInEffect ?? nearbyOffsets[0])).toISOString();
}

/** @returns {string} `YYYY-MM-DD` in `timezone`. */
export function getDateInZone(instant, timezone) {
  return convertToWallClock(instant, timezone).split('T')[0];
}

/** @returns {string} Such as `PST`, `GMT` or `GMT+5:45`. */
export function getZoneAbbreviation(timezone, instant) {
  const rules = getRules(timezone);
  const abbreviation = rules.abbreviations[findPeriodIndex(rules, new Date(instant).getTime())];
  const [, sign, hours, minutes] = abbreviation.match(NUMERIC_ABBREVIATION) ?? [];
  if (sign) {
    return `GMT${sign}${Number(hours)}${minutes ? `:${minutes}` : ''}`;
  }
  return abbreviation === 'UTC' ? 'GMT' : abbreviation;
}
