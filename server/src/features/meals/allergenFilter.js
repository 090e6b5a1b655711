import { getAvoidedFoods } from './allergyText.js';
import { getPossibleContents, getTitleContents } from './foodText.js';

/**
 * @param {string[]} allergies Allergen keys or free text.
 * @returns {{ avoidedFoods: string[], unresolvedAllergies: string[] }} The base foods that the
 *   allergies rule out, and the allergies that are not fully understood.
 */
export function resolveAllergies(allergies) {
  const resolutions = allergies.map(getAvoidedFoods);
  return {
    avoidedFoods: [...new Set(resolutions.flatMap((foods) => foods ?? []))],
    unresolvedAllergies: allergies.filter((allergy, index) => resolutions[index] === null),
  };
}

function isSafeMeal({ title, ingredients }, avoidedFoods) {
  return (
    ingredients.length > 0 &&
    [getTitleContents(title), ...ingredients.map(getPossibleContents)].every((contents) =>
      avoidedFoods.every((food) => !contents.has(food)),
    )
  );
}

/**
 * Returns the meals that are safe for all of `allergies`. Fails closed: an unresolved allergy
 * drops every meal, and an ingredient outside the vocabulary drops its meal.
 *
 * @template {{ title: string, ingredients: string[] }} Meal
 * @param {Meal[]} meals
 * @param {string[]} allergies Allergen keys or free text.
 * @returns {Meal[]}
 */
export function filterSafeMeals(meals, allergies) {
  if (allergies.length === 0) {
    return meals;
  }
  const { avoidedFoods, unresolvedAllergies } = resolveAllergies(allergies);
  if (unresolvedAllergies.length > 0) {
    return [];
  }
  return meals.filter((meal) => isSafeMeal(meal, avoidedFoods));
}
