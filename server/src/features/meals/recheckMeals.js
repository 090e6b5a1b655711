import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { writeFamily } from '../../sync/familyWrite.js';
import { checkMeal } from './allergyProfile.js';
import { FILTER_VERSION } from './filterVersion.js';
import {
  deleteMeals,
  listAllergyProfiles,
  listMeals,
  listOutdatedFamilyIds,
  updateMeals,
} from './mealQueries.js';

function hasAllergyChange({ record, previous }) {
  return ['allergies', 'nonFoodAllergies'].some(
    (field) => !isDeepStrictEqual(record[field], previous?.[field] ?? []),
  );
}

/** Yields to the event loop after each meal, so that other families' requests go on. */
async function listSafeMeals(meals, familyProfiles) {
  const checkedMeals = [];
  for (const meal of meals) {
    checkedMeals.push(checkMeal(meal, familyProfiles));
    await setImmediate();
  }
  return checkedMeals.filter(Boolean);
}

/** Covers the whole family, because meals note siblings. */
async function recheckFamilyMeals(write) {
  const familyProfiles = await listAllergyProfiles(write);
  const meals = await listMeals(write);
  const safeMeals = await listSafeMeals(meals, familyProfiles);

  const safeMealIds = new Set(safeMeals.map(({ id }) => id));
  const unsafeMeals = meals.filter(({ id }) => !safeMealIds.has(id));
  await deleteMeals(write, unsafeMeals);

  const savedMealsById = new Map(meals.map((meal) => [meal.id, meal]));
  const changedMeals = safeMeals.filter(
    (meal) => !isDeepStrictEqual(meal, savedMealsById.get(meal.id)),
  );
  await updateMeals(write, changedMeals);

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
