import { createSelector } from '@reduxjs/toolkit';
import { isWithdrawn } from '../../../server/src/domain/calendar.js';
import { listRecords, selectAccess, selectCollection } from '../../store';
import { selectMatchesByTournament } from '../tournaments/matchSelectors';
import { selectTournaments } from '../tournaments/selectors';

/** The bookings that the family will use. Travel is not calendar data, so it needs full access. */
export const selectCalendarBookings = createSelector(
  [
    selectAccess,
    (state) => selectCollection(state, 'travelItems'),
    (state) => selectCollection(state, 'tournaments'),
  ],
  (access, travelItems, tournaments) =>
    access === 'full'
      ? listRecords(travelItems).filter(
          (booking) => !booking.isCancelled && !isWithdrawn(tournaments[booking.tournamentId]),
        )
      : [],
);

/** `{ date, tournament }` for each match that no bar covers, as in qualifying or after rain. */
export const selectOutlyingMatches = createSelector(
  [selectTournaments, selectMatchesByTournament],
  (tournaments, matchesByTournament) =>
    tournaments
      .filter((tournament) => !isWithdrawn(tournament))
      .flatMap((tournament) =>
        (matchesByTournament.get(tournament.id) ?? [])
          .filter(({ date }) => date < tournament.startDate || date > tournament.endDate)
          .map(({ date }) => ({ date, tournament })),
      ),
);
