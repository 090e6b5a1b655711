import { createSelector } from '@reduxjs/toolkit';
import { selectCollection, selectRecord, STABLE_RESULT } from '../../store';
import { isMealChecked } from './mealRules';

export const selectPlayerMeals = createSelector(
  [(state) => selectCollection(state, 'mealSuggestions'), (state, playerId) => playerId],
  (mealsById, playerId) => Object.values(mealsById).filter((meal) => meal.playerId === playerId),
  STABLE_RESULT,
);

export const selectCheckedMeals = createSelector(
  [selectPlayerMeals, (state, playerId) => selectRecord(state, 'players', playerId)],
  (meals, player) => (player ? meals.filter((meal) => isMealChecked(meal, player)) : []),
  STABLE_RESULT,
);
