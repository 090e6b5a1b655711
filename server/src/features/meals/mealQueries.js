import { getRecord } from '../../records/recordQueries.js';
import { buildAllergyProfile } from './allergyProfile.js';
import { mealResource } from './mealResource.js';

const PLAYER_COLUMNS = {
  collection: 'players',
  fields: ['id', 'birthDate', 'allergies', 'nonFoodAllergies'],
};

export function getPlayer(trx, familyId, playerId) {
  return getRecord(trx, PLAYER_COLUMNS, familyId, playerId);
}

export async function listAllergyProfiles({ trx, family }) {
  const players = await trx('players')
    .where({ familyId: family.id })
    .orderBy('createdAt')
    .select('id', 'allergies', 'nonFoodAllergies');
  return players.map(buildAllergyProfile);
}

export function listMeals({ trx, family }) {
  return trx('mealSuggestions').where({ familyId: family.id }).select(mealResource.fields);
}

/** Oldest first. */
export function listPlayerMeals(db, playerId) {
  return db('mealSuggestions')
    .where({ playerId })
    .orderBy('createdAt')
    .select('id', 'timing', 'title');
}

/** An upsert of existing rows, which updates any number of them in one statement. */
export async function updateMeals({ trx, family }, meals) {
  if (meals.length > 0) {
    const rows = meals.map((meal) => ({ ...meal, familyId: family.id }));
    await trx('mealSuggestions').insert(rows).onConflict('id').merge();
  }
}

export async function deleteMeals({ trx, family }, meals) {
  const ids = meals.map(({ id }) => id);
  await trx('mealSuggestions').where({ familyId: family.id }).whereIn('id', ids).delete();
}

export function listOutdatedFamilyIds(db, filterVersion) {
  return db('families')
    .whereNot({ mealFilterVersion: filterVersion })
    .whereIn('id', db('mealSuggestions').select('familyId'))
    .pluck('id');
}
