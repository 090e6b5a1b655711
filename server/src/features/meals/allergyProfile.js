import { getMealContents, isFreeOf, resolveAllergies } from './allergenFilter.js';
import { findMentionedFoods } from './allergyText.js';
import { isSuitableForChildren } from './childGuidelines.js';

/** @import { Player, Schemas } from '../../domain/types.js' */

/**
 * Sorts a player's allergies by how the filter treats them.
 *
 * @param {Pick<Player, 'id' | 'allergies' | 'nonFoodAllergies'>} player
 */
export function buildAllergyProfile({ id, allergies, nonFoodAllergies }) {
  const markedAllergies = allergies.filter((allergy) => nonFoodAllergies.includes(allergy));
  const foodAllergies = allergies.filter((allergy) => !markedAllergies.includes(allergy));
  const { unresolvedAllergies } = resolveAllergies(foodAllergies);
  const isChecked = (allergy) => !unresolvedAllergies.includes(allergy);
  const avoidedAllergens = foodAllergies.filter(isChecked);
  // Marking "peanuts and latex" as not a food must not let peanuts through.
  const filterAllergies = [...avoidedAllergens, ...markedAllergies.flatMap(findMentionedFoods)];
  return {
    playerId: id,
    unresolvedAllergies,
    avoidedAllergens,
    checkedAllergies: allergies.filter(isChecked),
    filterAllergies,
    avoidedFoods: resolveAllergies(filterAllergies).avoidedFoods,
  };
}

/**
 * Returns `meal` with the record of its check, or null unless it suits a child and is safe for its
 * player. An unresolved allergy is left out of `checkedAllergies`, which makes the app hide the meal.
 *
 * @param {Pick<Schemas['MealSuggestion'], 'playerId' | 'title' | 'ingredients'>} meal
 * @param {ReturnType<typeof buildAllergyProfile>[]} familyProfiles
 */
export function checkMeal(meal, familyProfiles) {
  const profile = familyProfiles.find(({ playerId }) => playerId === meal.playerId);
  const contents = getMealContents(meal);
  if (!isFreeOf(contents, profile.avoidedFoods) || !isSuitableForChildren(meal)) {
    return null;
  }
  const isSafeFor = ({ avoidedFoods, unresolvedAllergies }) =>
    unresolvedAllergies.length === 0 && isFreeOf(contents, avoidedFoods);
  return {
    ...meal,
    avoidedAllergens: profile.avoidedAllergens,
    checkedAllergies: profile.checkedAllergies,
    unsafeSiblingIds: familyProfiles
      .filter((sibling) => sibling !== profile && !isSafeFor(sibling))
      .map(({ playerId }) => playerId),
  };
}
