import { createSelector } from '@reduxjs/toolkit';
import { selectCollection, STABLE_RESULT } from '../../store';

export const selectPlayerMeals = createSelector(
  [(state) => selectCollection(state, 'mealSuggestions'), (state, playerId) => playerId],
  (mealsById, playerId) => Object.values(mealsById).filter((meal) => meal.playerId === playerId),
  STABLE_RESULT,
);
