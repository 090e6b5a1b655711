import { createSelector } from '@reduxjs/toolkit';
import { ROUND_LABELS } from '../../../server/src/domain/matchText.js';
import { listRecords, selectCollection } from '../../store';
import { groupBy } from '../../utils/groupBy';

/** @import { Match } from '../../api/types' */

const NO_MATCHES = [];

const ROUNDS = Object.keys(ROUND_LABELS);

/** Orders the matches of one event as its draw does: by round, the consolation draw last. */
export const compareRounds = (first, second) =>
  first.isConsolation - second.isConsolation ||
  ROUNDS.indexOf(first.round) - ROUNDS.indexOf(second.round);

/**
 * A match that is to be announced comes last in its day. One that was played without a time follows
 * that day's earlier rounds of its event.
 */
function getSortTime(match, matches) {
  if (match.time || !match.result) {
    return match.time ?? '24:00';
  }
  const earlierRoundTimes = matches
    .filter(({ event, date, time }) => time && event === match.event && date === match.date)
    .filter((other) => compareRounds(other, match) < 0)
    .map(({ time }) => time);
  return earlierRoundTimes.sort().at(-1) ?? '00:00';
}

/**
 * @param {Match[]} matches Of one player.
 * @returns {Match[]} By their start, and by their round where that does not decide.
 */
export const sortMatches = (matches) =>
  matches
    .map((match) => ({ match, sortKey: `${match.date}T${getSortTime(match, matches)}` }))
    .sort((first, second) => {
      if (first.sortKey === second.sortKey) {
        return compareRounds(first.match, second.match);
      }
      return first.sortKey < second.sortKey ? -1 : 1;
    })
    .map(({ match }) => match);

/** @type {<R extends {tournamentId: string}>(records: Record<string, R>) => Map<string, R[]>} */
export const groupByTournament = (records) =>
  groupBy(listRecords(records), ({ tournamentId }) => tournamentId);

/** @type {(state: object) => Map<string, Match[]>} Each tournament's matches, by their start. */
export const selectMatchesByTournament = createSelector(
  [(state) => selectCollection(state, 'matches')],
  (matches) =>
    new Map([...groupByTournament(matches)].map(([id, group]) => [id, sortMatches(group)])),
);

/** @type {(state: object, tournamentId: string) => Match[]} */
export const selectTournamentMatches = (state, tournamentId) =>
  selectMatchesByTournament(state).get(tournamentId) ?? NO_MATCHES;
