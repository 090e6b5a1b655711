import { answerMealRequest } from './mealScript.js';

/** Maps a tool name to a function from `{ text, messages }` to a completion. */
export const SCRIPTS = {
  suggest_meals: answerMealRequest,
};
