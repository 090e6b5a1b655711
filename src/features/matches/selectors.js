import { createSelector } from '@reduxjs/toolkit';
import { selectMatchesByTournament } from '../tournaments/matchSelectors';
import { selectTournaments } from '../tournaments/selectors';

/** @type {(state: object, playerId: string) => import('../../api/types').Match[]} Oldest first. */
export const selectPlayerMatches = createSelector(
  [selectTournaments, selectMatchesByTournament, (_state, playerId) => playerId],
  (tournaments, matchesByTournament, playerId) =>
    tournaments
      .filter((tournament) => tournament.playerId === playerId)
      .flatMap(({ id }) => matchesByTournament.get(id) ?? []),
);
