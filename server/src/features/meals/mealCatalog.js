import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { filterSafeMeals } from './allergenFilter.js';

const MEALS_BY_TIMING = parse(readFileSync(new URL('./catalog.yaml', import.meta.url), 'utf8'));
const MEAL_COUNT_PER_TIMING = 2;
const MIN_CHILD_AGE = 5;
const MIN_TEEN_AGE = 13;

function getAgeBand(age) {
  if (age < MIN_CHILD_AGE) {
    return 'young_child';
  }
  return age < MIN_TEEN_AGE ? 'child' : 'teen';
}

/** Meals that are not saved come first, in random order; then the saved ones, oldest first. */
function sortByNovelty(meals, savedTitles) {
  return meals
    .map((meal) => ({ meal, rank: savedTitles.indexOf(meal.title) + Math.random() }))
    .sort((left, right) => left.rank - right.rank)
    .map(({ meal }) => meal);
}

/**
 * Picks up to two safe meals for each timing.
 *
 * @param {{ age: number, allergies: string[], savedMeals: { title: string }[] }} player
 *   `savedMeals` are ordered oldest first.
 * @returns {{ title: string, timing: string, ingredients: string[] }[]}
 */
export function pickCatalogMeals({ age, allergies, savedMeals }) {
  const savedTitles = savedMeals.map(({ title }) => title);
  return Object.entries(MEALS_BY_TIMING).flatMap(([timing, meals]) => {
    const mealsForAge = meals.filter(({ ageBands }) => ageBands.includes(getAgeBand(age)));
    return sortByNovelty(filterSafeMeals(mealsForAge, allergies), savedTitles)
      .slice(0, MEAL_COUNT_PER_TIMING)
      .map(({ title, ingredients }) => ({ title, timing, ingredients }));
  });
}
