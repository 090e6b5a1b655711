import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { selectCollection } from '../../../store';
import { useNow, useToday } from '../../../utils/clock';
import { groupByTournament, selectMatchesByTournament } from '../matchSelectors';
import { findNextItem } from '../nextItem';

const selectBookingsByTournament = createSelector(
  [(state) => selectCollection(state, 'travelItems')],
  groupByTournament,
);

/**
 * Re-renders the caller once a minute.
 *
 * @param {import('../../../api/types').Tournament[]} tournaments One player's.
 */
export function useNextItem(tournaments) {
  return findNextItem(tournaments, {
    matchesByTournament: useSelector(selectMatchesByTournament),
    bookingsByTournament: useSelector(selectBookingsByTournament),
    now: useNow(),
    today: useToday(),
  });
}
