import { convertToWallClock } from '../../utils/timezones';
import { wasStarted } from './winLoss';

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
 * The time from the start of the same day's previous match to the start of `match`.
 *
 * @param {Match} match
 * @param {Match[]} matches The matches of its tournament, by start.
 * @returns {{times: [string, string], minuteCount: number} | null} Null unless both have a time.
 */
export function getGap(match, matches) {
  const previous = matches
    .filter((other) => !other.result || wasStarted(other))
    .findLast(({ date, time }) => date === match.date && time && time < match.time);
  if (!match.time || !previous) {
    return null;
  }
  const minuteCount = (getWallClockMs(match) - getWallClockMs(previous)) / MINUTE_MS;
  return { times: [previous.time, match.time], minuteCount };
}
