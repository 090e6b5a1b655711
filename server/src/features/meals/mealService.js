import { randomUUID } from 'node:crypto';
import { getAge } from '../../domain/age.js';
import { getDateInZone } from '../../domain/timezones.js';
import { createFieldError } from '../../domain/fieldErrors.js';
import { Problem } from '../../problem.js';
import { createRecords } from '../../records/recordService.js';
import { writeAsUser } from '../../sync/familyWrite.js';
import { buildAllergyProfile, checkMeal } from './allergyProfile.js';
import { pickCatalogMeals } from './mealCatalog.js';
import { requestMeals } from './mealPrompt.js';
import { deleteMeals, getPlayer, listAllergyProfiles, listPlayerMeals } from './mealQueries.js';
import { mealResource } from './mealResource.js';

function assertResolved({ unresolvedAllergies }) {
  if (unresolvedAllergies.length > 0) {
    const errors = unresolvedAllergies.map((allergy) =>
      createFieldError('allergies', 'unresolved', allergy),
    );
    const detail = `${errors.length} of the player's allergies cannot be resolved to foods`;
    throw new Problem(422, 'unresolved_allergies', detail, { errors });
  }
}

function getMealKey({ timing, title }) {
  return `${timing} ${title.trim().toLowerCase()}`;
}

/**
 * Saves the proposals that pass the filter for the allergies as they are under the write's lock.
 * A meal replaces a saved one of the same timing and title.
 */
export async function saveSafeMeals(write, playerId, proposals) {
  const player = await getPlayer(write.trx, write.family.id, playerId);
  assertResolved(buildAllergyProfile(player));
  const familyProfiles = await listAllergyProfiles(write);
  const safeMeals = proposals
    .map((proposal) => checkMeal({ ...proposal, playerId }, familyProfiles))
    .filter(Boolean);
  const mealsByKey = new Map(safeMeals.map((meal) => [getMealKey(meal), meal]));

  const savedMeals = await listPlayerMeals(write.trx, playerId);
  const replacedMeals = savedMeals.filter((meal) => mealsByKey.has(getMealKey(meal)));
  await deleteMeals(write, replacedMeals);
  const inputs = [...mealsByKey.values()].map((meal) => ({ ...meal, id: randomUUID() }));
  return createRecords(write, mealResource, inputs);
}

/** Returns null when the model is not configured, not permitted, over its quota or failing. */
async function requestModelMeals({ ai, aiGate, logger }, auth, input) {
  if (!ai || !auth.hasAiConsent) {
    return null;
  }
  try {
    return await aiGate.runAiRequest(auth, ({ signal }) => requestMeals(ai, { ...input, signal }));
  } catch (error) {
    if (!(error instanceof Problem)) {
      throw error;
    }
    logger.warn({ err: error }, 'meal request to the model failed; using the catalog');
    return null;
  }
}

/** Saves and returns meals from the model, or from the catalog when the model cannot answer. */
export async function suggestMeals(dependencies, auth, playerId) {
  const { db, clock } = dependencies;
  const player = await getPlayer(db, auth.family.id, playerId);
  const profile = buildAllergyProfile(player);
  assertResolved(profile);

  const age = getAge(player.birthDate, getDateInZone(clock.now(), auth.family.timezone));
  const input = { age, allergies: profile.filterAllergies };
  const proposals =
    (await requestModelMeals(dependencies, auth, input)) ??
    pickCatalogMeals({ ...input, savedMeals: await listPlayerMeals(db, playerId) });
  const { result } = await writeAsUser(dependencies, auth, { permission: 'full' }, (write) =>
    saveSafeMeals(write, playerId, proposals),
  );
  return result;
}
