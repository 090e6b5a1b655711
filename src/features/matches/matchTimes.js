import { addDays, MINUTE_MS } from '../../../server/src/domain/dates.js';
import { getVenueTimezone } from '../../../server/src/domain/tournament.js';
import { convertToWallClock } from '../../utils/timezones';
import { wasStarted } from './winLoss';

/** @import { Match, Tournament } from '../../api/types' */

const DELAY_MINUTES = [30, 60];
const ROUNDING_MS = 5 * MINUTE_MS;

// Reads the venue's wall clock as UTC, which has no daylight saving to skip or repeat an hour.
const getWallClockMs = ({ date, time }) => Date.parse(`${date}T${time}Z`);

function buildStartPatch(match, wallClockMs) {
  const [date, time] = convertToWallClock(wallClockMs, 'UTC').split('T');
  return date === match.date ? { time } : { date, time };
}

/**
 * The delays to offer. They count from now when the shortest would still start in the past.
 *
 * @param {Match} match A timed match.
 * @param {{tournament: Tournament, now: number}} context `now` is in epoch milliseconds.
 * @returns {{minuteCount: number, isFromNow: boolean, patch: Partial<Match>}[]}
 */
export function listDelays(match, { tournament, now }) {
  const startMs = getWallClockMs(match);
  const nowMs = Date.parse(`${convertToWallClock(now, getVenueTimezone(tournament))}Z`);
  const isFromNow = startMs + DELAY_MINUTES[0] * MINUTE_MS <= nowMs;
  const baseMs = isFromNow ? Math.floor(nowMs / ROUNDING_MS) * ROUNDING_MS : startMs;
  return DELAY_MINUTES.map((minuteCount) => ({
    minuteCount,
    isFromNow,
    patch: buildStartPatch(match, baseMs + minuteCount * MINUTE_MS),
  }));
}

/**
 * The first day on which `match` can still be played, and the day after it while the tournament
 * lasts. Empty once both the match's date and the tournament are past.
 *
 * @param {Match} match
 * @param {Tournament} tournament
 * @param {string} today The phone's date.
 */
export function listRescheduleDates(match, { endDate }, today) {
  const firstDate = match.date > today ? match.date : today;
  return [firstDate, addDays(firstDate, 1)].filter(
    (date) => date === match.date || date <= endDate,
  );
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
