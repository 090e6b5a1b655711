import { getAvoidedFoods } from './allergyText.js';
import { getPossibleContents, getTitleContents } from './foodText.js';
import { BASE_FOODS } from './vocabulary.js';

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

/**
 * @param {{ title: string, ingredients: string[] }} meal
 * @returns {Set<string>} The base foods that the meal may contain; all, if it has no ingredients.
 */
export function getMealContents({ title, ingredients }) {
  if (ingredients.length === 0) {
    return new Set(BASE_FOODS);
  }
  const contentsList = [getTitleContents(title), ...ingredients.map(getPossibleContents)];
  return new Set(contentsList.flatMap((contents) => [...contents]));
}

export function isFreeOf(contents, avoidedFoods) {
  return avoidedFoods.every((food) => !contents.has(food));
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
  const { avoidedFoods, unresolvedAllergies } = resolveAllergies(allergies);
  if (unresolvedAllergies.length > 0) {
    return [];
  }
  return meals.filter((meal) => isFreeOf(getMealContents(meal), avoidedFoods));
}
