import { createSelector } from '@reduxjs/toolkit';
import { ROUND_LABELS } from '../../../server/src/domain/matchText.js';
import { listRecords, selectCollection } from '../../store';

/** @import { Match } from '../../api/types' */

const NO_MATCHES = [];

// A match without a time was played before that day's timed ones if it has a result.
const getSortKey = ({ date, time, result }) => `${date}T${time ?? (result ? '00:00' : '24:00')}`;

const ROUNDS = Object.keys(ROUND_LABELS);

/** Orders the matches of one event as its draw does: by round, the consolation draw last. */
export const compareRounds = (first, second) =>
  first.isConsolation - second.isConsolation ||
  ROUNDS.indexOf(first.round) - ROUNDS.indexOf(second.round);

/** Orders matches by their start, and by their round where that does not decide. */
export function compareMatches(first, second) {
  const firstKey = getSortKey(first);
  const secondKey = getSortKey(second);
  if (firstKey === secondKey) {
    return compareRounds(first, second);
  }
  return firstKey < secondKey ? -1 : 1;
}

/** @type {<R extends {tournamentId: string}>(records: Record<string, R>) => Map<string, R[]>} */
export function groupByTournament(records) {
  const groups = new Map();
  for (const record of listRecords(records)) {
    groups.set(record.tournamentId, [...(groups.get(record.tournamentId) ?? []), record]);
  }
  return groups;
}

/** @type {(state: object) => Map<string, Match[]>} Each tournament's matches, by their start. */
export const selectMatchesByTournament = createSelector(
  [(state) => selectCollection(state, 'matches')],
  (matches) => {
    const groups = groupByTournament(matches);
    groups.forEach((group) => group.sort(compareMatches));
    return groups;
  },
);

/** @type {(state: object, tournamentId: string) => Match[]} */
export const selectTournamentMatches = (state, tournamentId) =>
  selectMatchesByTournament(state).get(tournamentId) ?? NO_MATCHES;
