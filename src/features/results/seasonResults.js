import { formatLevel } from '../../../server/src/domain/circuits.js';
import { formatDateRange } from '../../utils/dates';
import { joinDetails } from '../../utils/joinDetails';
import { formatFinish } from '../matches/finish';
import { getDecidedFinish } from '../matches/tournamentResults';
import { describeWinLoss, formatWinLoss, wasStarted } from '../matches/winLoss';
import { sortMatches } from '../tournaments/matchSelectors';

/** @import { Match } from '../../api/types' */
/** @import { TournamentResult } from '../matches/tournamentResults' */

export const RECENT_MATCH_COUNT = 10;

/** @param {TournamentResult[]} results */
export const listMatches = (results) => results.flatMap(({ matches }) => matches);

/**
 * Singles, unless only doubles was played.
 *
 * @param {Match[]} matches
 */
export const getMainEvent = (matches) =>
  matches.some(({ event }) => event === 'singles') ? 'singles' : 'doubles';

/**
 * @param {Match[]} matches
 * @returns {boolean[]} Whether each of the last started matches of `event` was won, oldest first.
 */
export const listRecentForm = (matches, event) =>
  sortMatches(matches.filter((match) => match.event === event && wasStarted(match)))
    .slice(-RECENT_MATCH_COUNT)
    .map(({ result }) => result.isWin);

/**
 * @param {TournamentResult} result
 * @returns {{event: Match['event'], label: string}[]} Singles first.
 */
export const listFinishes = (result, today) =>
  ['singles', 'doubles']
    .map((event) => ({ event, label: getDecidedFinish(result, event, today)?.label }))
    .filter(({ label }) => label);

/**
 * `Jan 23–25 · USTA L4 · 3–1 · Doubles 1–1`.
 *
 * @param {TournamentResult} result
 */
export function formatResultDetails({ tournament, matches }) {
  const doubles = formatWinLoss(matches, 'doubles');
  return joinDetails([
    formatDateRange(tournament.startDate, tournament.endDate),
    formatLevel(tournament),
    formatWinLoss(matches, 'singles'),
    doubles && `Doubles ${doubles}`,
  ]);
}

/**
 * The season as text for a message. It names no opponent.
 *
 * @param {TournamentResult[]} results
 */
export function formatSeasonText(results, { playerName, season, today }) {
  const formatLine = (result) => {
    const finishes = listFinishes(result, today).map(({ label, event }) =>
      formatFinish(label, event),
    );
    const summary = `${result.tournament.name} (${formatResultDetails(result)})`;
    return [summary, finishes.join(', ')].filter(Boolean).join(': ');
  };
  const title = [`${playerName}’s ${season} season`, describeWinLoss(listMatches(results))];
  return [title.filter(Boolean).join(': '), '', ...results.map(formatLine)].join('\n');
}
