import { createSelector } from '@reduxjs/toolkit';
import { selectMatchesByTournament } from '../tournaments/matchSelectors';
import { getPhase } from '../tournaments/phase';
import { selectActivePlayerTournaments } from '../tournaments/selectors';
import { getFinish } from './finish';

/** @import { Match, Tournament } from '../../api/types' */

/**
 * @typedef {object} TournamentResult
 * @property {Tournament} tournament
 * @property {Match[]} matches Those with a result, oldest first. Never empty.
 */

/** @type {(state: object) => TournamentResult[]} The active player's, oldest first. */
export const selectTournamentResults = createSelector(
  [selectActivePlayerTournaments, selectMatchesByTournament],
  (tournaments, matchesByTournament) =>
    tournaments
      .map((tournament) => ({
        tournament,
        matches: (matchesByTournament.get(tournament.id) ?? []).filter(({ result }) => result),
      }))
      .filter(({ matches }) => matches.length > 0),
);

/**
 * The finish in `event`, or null while the player is still in that draw.
 *
 * @param {TournamentResult} result
 * @param {Match['event']} event
 */
export function getDecidedFinish({ tournament, matches }, event, today) {
  const hasLeftDraw = matches.some(
    (match) =>
      match.event === event &&
      match.round !== 'round_robin' &&
      (!match.result.isWin || match.round === 'final'),
  );
  const isOver = tournament.status === 'withdrawn' || getPhase(tournament, today) === 'after';
  return hasLeftDraw || isOver ? getFinish(matches, event) : null;
}
