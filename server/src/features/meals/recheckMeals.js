import { isDeepStrictEqual } from 'node:util';
import { writeFamily } from '../../sync/familyWrite.js';
import { checkMeals } from './allergyProfile.js';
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

/** Covers the whole family, because meals note siblings. */
async function recheckFamilyMeals(write) {
  const familyProfiles = await listAllergyProfiles(write);
  const meals = await listMeals(write);
  const safeMeals = familyProfiles.flatMap(({ playerId }) => {
    const playerMeals = meals.filter((meal) => meal.playerId === playerId);
    return checkMeals(playerMeals, playerId, familyProfiles);
  });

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
