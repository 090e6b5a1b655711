import { selectCollection } from '../../store';

export const selectBudget = (state, playerId, season) =>
  Object.values(selectCollection(state, 'budgets')).find(
    (budget) => budget.playerId === playerId && budget.season === season,
  );
