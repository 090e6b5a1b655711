import { createSelector } from '@reduxjs/toolkit';
import { listRecords, selectCollection } from '../../store';

/** @import { Match } from '../../api/types' */

const NO_MATCHES = [];

// A match without a time was played before that day's timed ones if it has a result.
const getSortKey = ({ date, time, result }) => `${date}T${time ?? (result ? '00:00' : '24:00')}`;

/** Orders matches by their start. */
export const compareMatches = (first, second) =>
  Number(getSortKey(first) > getSortKey(second)) - Number(getSortKey(first) < getSortKey(second));

/** @type {(state: object) => Map<string, Match[]>} Each tournament's matches, by their start. */
export const selectMatchesByTournament = createSelector(
  [(state) => selectCollection(state, 'matches')],
  (matches) => {
    const groups = new Map();
    for (const match of listRecords(matches)) {
      groups.set(match.tournamentId, [...(groups.get(match.tournamentId) ?? []), match]);
    }
    groups.forEach((group) => group.sort(compareMatches));
    return groups;
  },
);

/** @type {(state: object, tournamentId: string) => Match[]} */
export const selectTournamentMatches = (state, tournamentId) =>
  selectMatchesByTournament(state).get(tournamentId) ?? NO_MATCHES;
