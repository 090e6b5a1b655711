import { createSelector } from '@reduxjs/toolkit';
import { isWithdrawn } from '../../../server/src/domain/calendar.js';
import { listRecords, selectAccess, selectCollection } from '../../store';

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
