import { createSelector } from '@reduxjs/toolkit';
import { selectActivePlayerId, selectCollection, STABLE_RESULT } from '../../store';
import { compareByStartDate } from './tournamentList';

/** The whole family's tournaments, by start date. */
export const selectTournaments = createSelector(
  [(state) => selectCollection(state, 'tournaments')],
  (tournaments) => Object.values(tournaments).sort(compareByStartDate),
);

export const selectActivePlayerTournaments = createSelector(
  [selectTournaments, selectActivePlayerId],
  (tournaments, playerId) => tournaments.filter((tournament) => tournament.playerId === playerId),
  STABLE_RESULT,
);
