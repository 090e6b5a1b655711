import { createSelector } from '@reduxjs/toolkit';
import { selectActivePlayer, selectCollection, STABLE_RESULT } from '../../store';
import { compareMeals, isMealChecked } from './mealRules';

export const selectPlayerMeals = createSelector(
  [(state) => selectCollection(state, 'mealSuggestions'), selectActivePlayer],
  (mealsById, player) => Object.values(mealsById).filter(({ playerId }) => playerId === player?.id),
  STABLE_RESULT,
);

export const selectCheckedMeals = createSelector(
  [selectPlayerMeals, selectActivePlayer],
  (meals, player) => meals.filter((meal) => isMealChecked(meal, player)).sort(compareMeals),
  STABLE_RESULT,
);
