import { createSelector } from '@reduxjs/toolkit';
import { listConflicts } from './conflicts';
import { selectTournaments } from './selectors';

const selectOverlappingIds = createSelector(
  [selectTournaments],
  (tournaments) =>
    new Set(
      listConflicts(tournaments)
        .filter(({ kind }) => kind === 'overlap')
        .flatMap(({ first, second }) => [first.id, second.id]),
    ),
);

/** Whether the tournament shares a day with another of the same player. */
export const selectHasOverlap = (state, tournamentId) =>
  selectOverlappingIds(state).has(tournamentId);
