import { convertToWallClock } from '../../utils/timezones';

/** @import { Match } from '../../api/types' */

const MINUTE_MS = 60_000;

// Reads the venue's wall clock as UTC, which has no daylight saving to skip or repeat an hour.
const getWallClockMs = ({ date, time }) => Date.parse(`${date}T${time}Z`);

/**
 * @param {Match} match A timed match.
 * @returns {{time: string, date?: string}} The changed fields; `date` only past midnight.
 */
export function buildDelayPatch(match, minuteCount) {
  const delayedMs = getWallClockMs(match) + minuteCount * MINUTE_MS;
  const [date, time] = convertToWallClock(delayedMs, 'UTC').split('T');
  return date === match.date ? { time } : { date, time };
}

/**
 * The minutes from the start of the same day's previous match to the start of `match`.
 *
 * @param {Match} match
 * @param {Match[]} matches The matches of its tournament, by start.
 * @returns {number | null} Null unless both have a time.
 */
export function getGapMinutes(match, matches) {
  const previous = matches.findLast(
    ({ date, time, result }) =>
      date === match.date && time && time < match.time && result?.ending !== 'walkover',
  );
  return match.time && previous
    ? (getWallClockMs(match) - getWallClockMs(previous)) / MINUTE_MS
    : null;
}
