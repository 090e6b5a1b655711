import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { selectTournaments } from '../../tournaments/selectors';
import { buildMonthGrid, groupDeadlinesByDate } from '../monthGrid';

export function useMonthGrid(month, firstWeekday) {
  const tournaments = useSelector(selectTournaments);
  const { timezone } = useTimeFormat();
  // Converting every deadline is the costly step, so a change of month does not repeat it.
  const deadlinesByDate = useMemo(
    () => groupDeadlinesByDate(tournaments, timezone),
    [tournaments, timezone],
  );
  return useMemo(
    () => buildMonthGrid({ month, firstWeekday, tournaments, deadlinesByDate }),
    [month, firstWeekday, tournaments, deadlinesByDate],
  );
}
