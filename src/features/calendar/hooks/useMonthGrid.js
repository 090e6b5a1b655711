import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { selectTournaments } from '../../tournaments/selectors';
import { buildMonthGrid } from '../monthGrid';
import { selectCalendarBookings, selectOutlyingMatches } from '../selectors';

export function useMonthGrid(month, firstWeekday) {
  const tournaments = useSelector(selectTournaments);
  const outlyingMatches = useSelector(selectOutlyingMatches);
  const bookings = useSelector(selectCalendarBookings);
  const { timezone } = useTimeFormat();
  return useMemo(
    () => buildMonthGrid({ month, firstWeekday, tournaments, outlyingMatches, bookings, timezone }),
    [month, firstWeekday, tournaments, outlyingMatches, bookings, timezone],
  );
}
