import { createSelector } from '@reduxjs/toolkit';
import { getTournamentSeason } from '../../../server/src/domain/season.js';
import { selectTournamentResults } from '../matches/tournamentResults';

/** The active player's results, newest first. Like its costs, a tournament counts where it starts. */
export const selectSeasonResults = createSelector(
  [selectTournamentResults, (_state, season) => season],
  (results, season) =>
    results.filter(({ tournament }) => getTournamentSeason(tournament) === season).reverse(),
);
