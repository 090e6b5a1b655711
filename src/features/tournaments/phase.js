import { DAY_MS } from '../../../server/src/domain/dates.js';
import { isActive } from './deadlines';

/** @import { Match, Tournament } from '../../api/types' */

const countDays = (firstDate, lastDate) =>
  (Date.parse(lastDate) - Date.parse(firstDate)) / DAY_MS + 1;

/** "Day 2 of 3", for a `date` within the tournament's dates. */
export const formatDayNumber = ({ startDate, endDate }, date) =>
  `Day ${countDays(startDate, date)} of ${countDays(startDate, endDate)}`;

/**
 * A withdrawn tournament stays `before`, because its bookings are what is left to deal with.
 *
 * @param {Tournament} tournament
 * @param {string} today The phone's date.
 * @returns {'before' | 'during' | 'after'}
 */
export function getPhase({ status, startDate, endDate }, today) {
  if (status === 'withdrawn') {
    return 'before';
  }
  if (status === 'completed' || today > endDate) {
    return 'after';
  }
  return today < startDate ? 'before' : 'during';
}

/**
 * Of `tournaments` on the same days, the one that the player most likely plays.
 *
 * @type {(tournaments: Tournament[]) => Tournament | undefined}
 */
export const pickPlayedTournament = (tournaments) =>
  tournaments.find(({ status }) => status === 'entered') ?? tournaments[0];

/**
 * @param {Tournament} tournament
 * @returns {string | null} "Day 2 of 3"; null unless the tournament is being played on `today`.
 */
export function formatTournamentDay(tournament, today) {
  if (getPhase(tournament, today) !== 'during') {
    return null;
  }
  return tournament.startDate === tournament.endDate ? 'Today' : formatDayNumber(tournament, today);
}

/**
 * Whether `tournament` is over, was played, and is not marked completed yet. Rain can move a match
 * past the last day.
 *
 * @param {Tournament} tournament
 * @param {{today: string, matches: Match[]}} context
 */
export function isAwaitingCompletion(tournament, { today, matches }) {
  const isInDraw = tournament.status === 'entered' && !tournament.isAlternate;
  const isOver =
    today > tournament.endDate && matches.every(({ date, result }) => result || date < today);
  return isActive(tournament) && isOver && (isInDraw || matches.length > 0);
}
