import { isDeepStrictEqual } from 'node:util';
import { updateRow } from '../records/recordQueries.js';
import { writeFamily } from '../sync/familyWrite.js';
import { checkMeals } from './allergyProfile.js';
import { FILTER_VERSION } from './filterVersion.js';
import {
  deleteMeals,
  listAllergyProfiles,
  listMeals,
  listOutdatedFamilyIds,
} from './mealQueries.js';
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

/** Covers the whole family, because meals note siblings. */
async function recheckFamilyMeals(write) {
  const familyProfiles = await listAllergyProfiles(write);
  for (const { playerId } of familyProfiles) {
    await recheckPlayerMeals(write, playerId, familyProfiles);
  }
  await write
    .trx('families')
    .where({ id: write.family.id })
    .update({ mealFilterVersion: FILTER_VERSION });
}

/** The players' `afterSave` hook. */
export async function recheckMeals(write, playerChanges) {
  if (playerChanges.some(hasAllergyChange)) {
    await recheckFamilyMeals(write);
  }
}

/** Rechecks each family whose meals this version of the filter has not checked. */
export async function recheckOutdatedMeals(dependencies, signal) {
  for (const familyId of await listOutdatedFamilyIds(dependencies.db, FILTER_VERSION)) {
    if (signal?.aborted) {
      return;
    }
    await writeFamily(dependencies, familyId, recheckFamilyMeals);
  }
}
