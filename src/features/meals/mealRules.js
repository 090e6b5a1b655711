import { capitalize } from '../../../server/src/domain/capitalize.js';
import { ENUMS } from '../../api/generated/constants';

/** @import { MealSuggestion, Player } from '../../api/types' */

const TIMINGS = ENUMS.MealSuggestion.timing;

export const TIMING_DISPLAYS = {
  pre_match: {
    label: 'Before',
    title: 'Before the match',
    advice: 'A familiar meal, 3 to 4 hours ahead.',
    icon: 'rice',
  },
  between_matches: {
    label: 'Between',
    title: 'Between matches',
    advice: 'A snack if the gap is over an hour. Otherwise, water.',
    icon: 'food-apple-outline',
  },
  post_match: {
    label: 'After',
    title: 'After the match',
    advice: 'A snack within 30 minutes, a meal within 2 hours.',
    icon: 'silverware-fork-knife',
  },
};

/** @param {Player} player */
export const isMarkedNonFood = (player, allergy) => player.nonFoodAllergies.includes(allergy);

/**
 * `player` includes pending edits, so a new allergy hides a meal before the server knows it.
 *
 * @param {MealSuggestion} meal
 * @param {Player} player
 */
export function isMealChecked(meal, player) {
  return player.allergies.every((allergy) =>
    isMarkedNonFood(player, allergy)
      ? meal.checkedAllergies.includes(allergy)
      : meal.avoidedAllergens.includes(allergy),
  );
}

function compareMeals(left, right) {
  return (
    Date.parse(right.createdAt) - Date.parse(left.createdAt) ||
    left.title.localeCompare(right.title)
  );
}

/**
 * Returns a list section for each timing that has meals, in match-day order and newest meal first.
 *
 * @param {MealSuggestion[]} meals
 */
export function groupMealsByTiming(meals) {
  return TIMINGS.map((timing) => ({
    key: timing,
    data: meals.filter((meal) => meal.timing === timing).sort(compareMeals),
  })).filter(({ data }) => data.length > 0);
}

/**
 * The server reports an unresolved allergy by refusing a request with `error`, and by leaving it
 * out of `checkedAllergies` in `syncedMeals`, the meals that it rechecked after the player's edits.
 *
 * @param {Player} player
 * @param {MealSuggestion[]} syncedMeals
 * @param {import('../../api/ApiError').ApiError | null} error
 */
export function findUnresolvedAllergies(player, syncedMeals, error) {
  const refusals = error?.code === 'unresolved_allergies' ? error.problem.errors : [];
  return player.allergies.filter(
    (allergy) =>
      !isMarkedNonFood(player, allergy) &&
      (refusals.some(({ detail }) => detail === allergy) ||
        syncedMeals.some(({ checkedAllergies }) => !checkedAllergies.includes(allergy))),
  );
}

/** The API also accepts allergen keys such as `tree_nut`. */
export const formatAllergy = (allergy) => allergy.replace(/_/g, ' ');

/** Shortens "peanut allergy (severe)" to "Avoids peanut". */
function formatAvoidance(allergy) {
  const name = allergy.replace(/\s+(allergy\b|\(.*?\))/gi, '');
  return `Avoids ${formatAllergy(name)}`;
}

const MAX_AVOIDANCE_LABEL_COUNT = 2;

/** A meal's badges. More allergies than fit on a line share one, since the screen lists them. */
export const listAvoidanceLabels = (allergies) =>
  allergies.length > MAX_AVOIDANCE_LABEL_COUNT
    ? [`Avoids all ${allergies.length} allergens`]
    : [...new Set(allergies.map(formatAvoidance))];

export const formatIngredients = (ingredients) => capitalize(ingredients.join(', '));
