import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectRecord } from '../../../store';
import { getBudgetId } from '../budgetRules';

export function useBudget(playerId, season) {
  const budgetId = useMemo(() => getBudgetId(playerId, season), [playerId, season]);
  return useSelector((state) => selectRecord(state, 'budgets', budgetId));
}
