import { isDeepStrictEqual } from 'node:util';
import { updateRow } from '../records/recordQueries.js';
import { checkMeals } from './allergyProfile.js';
import { deleteMeals, listAllergyProfiles, listMeals } from './mealQueries.js';
import { mealResource } from './mealResource.js';

function hasAllergyChange({ record, previous }) {
  return ['allergies', 'nonFoodAllergies'].some(
    (field) => !isDeepStrictEqual(record[field], previous?.[field] ?? []),
  );
}

async function recheckPlayerMeals(write, playerId, familyProfiles) {
  const meals = await listMeals(write, playerId);
  const safeMealsById = new Map(
    checkMeals(meals, playerId, familyProfiles).map((meal) => [meal.id, meal]),
  );
  const unsafeMeals = meals.filter(({ id }) => !safeMealsById.has(id));
  await deleteMeals(write, unsafeMeals);
  for (const meal of meals) {
    const checkedMeal = safeMealsById.get(meal.id);
    if (checkedMeal && !isDeepStrictEqual(checkedMeal, meal)) {
      await updateRow(write, mealResource, checkedMeal);
    }
  }
}

/** The players' `afterSave` hook. It covers the whole family, because meals note siblings. */
export async function recheckMeals(write, playerChanges) {
  if (!playerChanges.some(hasAllergyChange)) {
    return;
  }
  const familyProfiles = await listAllergyProfiles(write);
  for (const { playerId } of familyProfiles) {
    await recheckPlayerMeals(write, playerId, familyProfiles);
  }
}
