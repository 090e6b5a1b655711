import { ENUMS } from '../../api/generated/constants';

const TIMINGS = ENUMS.MealSuggestion.timing;

export const isMarkedNonFood = (player, allergy) => player.nonFoodAllergies.includes(allergy);

/** `player` includes pending edits, so a new allergy hides a meal before the server knows it. */
export function isMealChecked(meal, player) {
  return player.allergies.every((allergy) =>
    isMarkedNonFood(player, allergy)
      ? meal.checkedAllergies.includes(allergy)
      : meal.avoidedAllergens.includes(allergy),
  );
}

/** Newest suggestions first, and those of one request in match-day order. */
export function compareMeals(left, right) {
  return (
    Date.parse(right.createdAt) - Date.parse(left.createdAt) ||
    TIMINGS.indexOf(left.timing) - TIMINGS.indexOf(right.timing) ||
    left.title.localeCompare(right.title)
  );
}

/**
 * The server reports an unresolved allergy by refusing a request with `error`, and by leaving it
 * out of `checkedAllergies` in `syncedMeals`, the meals that it rechecked after the player's edits.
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
export function formatAvoidance(allergy) {
  const name = allergy.replace(/\s+(allergy\b|\(.*?\))/gi, '');
  return `Avoids ${formatAllergy(name)}`;
}

export function formatIngredients(ingredients) {
  const text = ingredients.join(', ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}
