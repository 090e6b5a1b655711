import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { sumByCurrency } from '../../../../server/src/domain/season.js';
import { filterExpenses } from '../expenseFilter';
import { selectExpenseRecords, selectFamilyCurrency } from '../selectors';

/** Returns the matching `expenses`, newest first, and their `totals` per currency. */
export function useFilteredExpenses({ playerId, tournamentId, season, month, category }) {
  const records = useSelector(selectExpenseRecords);
  const familyCurrency = useSelector(selectFamilyCurrency);
  return useMemo(() => {
    const expenses = filterExpenses(records, { playerId, tournamentId, season, month, category });
    return { expenses, totals: sumByCurrency(expenses, familyCurrency), familyCurrency };
  }, [records, familyCurrency, playerId, tournamentId, season, month, category]);
}
