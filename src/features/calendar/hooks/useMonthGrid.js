import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { selectTournaments } from '../../tournaments/selectors';
import { buildMonthGrid } from '../monthGrid';
import { selectCalendarBookings } from '../selectors';

export function useMonthGrid(month, firstWeekday) {
  const tournaments = useSelector(selectTournaments);
  const bookings = useSelector(selectCalendarBookings);
  const { timezone } = useTimeFormat();
  return useMemo(
    () => buildMonthGrid({ month, firstWeekday, tournaments, bookings, timezone }),
    [month, firstWeekday, tournaments, bookings, timezone],
  );
}
