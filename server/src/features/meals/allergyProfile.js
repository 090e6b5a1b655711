import { filterSafeMeals, resolveAllergies } from './allergenFilter.js';
import { findMentionedFoods } from './allergyText.js';
import { isSuitableForChildren } from './childGuidelines.js';

/** Sorts a player's allergies by how the filter treats them. */
export function buildAllergyProfile({ id, allergies, nonFoodAllergies }) {
  const markedAllergies = allergies.filter((allergy) => nonFoodAllergies.includes(allergy));
  const foodAllergies = allergies.filter((allergy) => !markedAllergies.includes(allergy));
  const { unresolvedAllergies } = resolveAllergies(foodAllergies);
  const isChecked = (allergy) => !unresolvedAllergies.includes(allergy);
  const avoidedAllergens = foodAllergies.filter(isChecked);
  return {
    playerId: id,
    unresolvedAllergies,
    avoidedAllergens,
    checkedAllergies: allergies.filter(isChecked),
    // Marking "peanuts and latex" as not a food must not let peanuts through.
    filterAllergies: [...avoidedAllergens, ...markedAllergies.flatMap(findMentionedFoods)],
  };
}

/**
 * Returns those of the player's `meals` that suit a child and pass the filter, each with the record of its check.
 * An unresolved allergy is left out of `checkedAllergies`, which makes the app hide the meal.
 */
export function checkMeals(meals, playerId, familyProfiles) {
  const profile = familyProfiles.find((candidate) => candidate.playerId === playerId);
  const siblingResults = familyProfiles
    .filter((sibling) => sibling !== profile)
    .map(({ playerId: siblingId, filterAllergies, unresolvedAllergies }) => ({
      siblingId,
      safeMeals: new Set(filterSafeMeals(meals, [...filterAllergies, ...unresolvedAllergies])),
    }));
  const suitableMeals = meals.filter(isSuitableForChildren);
  return filterSafeMeals(suitableMeals, profile.filterAllergies).map((meal) => ({
    ...meal,
    avoidedAllergens: profile.avoidedAllergens,
    checkedAllergies: profile.checkedAllergies,
    unsafeSiblingIds: siblingResults
      .filter(({ safeMeals }) => !safeMeals.has(meal))
      .map(({ siblingId }) => siblingId),
  }));
}
