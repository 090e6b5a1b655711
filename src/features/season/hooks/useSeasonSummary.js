import { useDeferredValue, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectExpenseRecords, selectFamilyCurrency } from '../../expenses/selectors';
import { summarizeSeason } from '../seasonSummary';

export function useSeasonSummary({ season, playerId }) {
  // The form that saves an expense closes first, and the totals behind it follow.
  const records = useDeferredValue(useSelector(selectExpenseRecords));
  const familyCurrency = useSelector(selectFamilyCurrency);
  return useMemo(
    () => summarizeSeason(records, { season, playerId }, familyCurrency),
    [records, season, playerId, familyCurrency],
  );
}
