import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectExpenseRecords, selectFamilyCurrency } from '../../expenses/selectors';
import { summarizeSeason } from '../seasonSummary';

export function useSeasonSummary({ season, playerId }) {
  const records = useSelector(selectExpenseRecords);
  const familyCurrency = useSelector(selectFamilyCurrency);
  return useMemo(
    () => summarizeSeason(records, { season, playerId }, familyCurrency),
    [records, season, playerId, familyCurrency],
  );
}
