import { createFieldError, validateRequired } from './fieldErrors.js';

/** @import { Player, PlayerPatch } from './types.js' */

export const MAX_PLAYER_COUNT = 12;
export const MAX_ALLERGY_COUNT = 50;

/**
 * @param {Player} player
 * @param {string} today A `YYYY-MM-DD` date.
 */
export function validatePlayer(player, today) {
  const errors = validateRequired(player, ['name', 'birthDate']);
  if (player.birthDate > today) {
    const detail = `birthDate (${player.birthDate}) must not be after today (${today})`;
    errors.push(createFieldError('birthDate', 'in_future', detail));
  }
  if (player.allergies?.length > MAX_ALLERGY_COUNT) {
    const detail = `allergies must not have more than ${MAX_ALLERGY_COUNT} items`;
    errors.push(createFieldError('allergies', 'too_long', detail));
  }
  return errors;
}

/**
 * Allergies change by additions and removals, so that concurrent edits are both preserved.
 *
 * @param {Player} player
 * @param {PlayerPatch} patch
 * @returns {Player}
 */
export function applyPlayerPatch(player, { addAllergies, removeAllergies, ...fields }) {
  if (!addAllergies && !removeAllergies) {
    return { ...player, ...fields };
  }
  const retained = (player.allergies ?? []).filter((item) => !removeAllergies?.includes(item));
  return { ...player, ...fields, allergies: [...new Set([...retained, ...(addAllergies ?? [])])] };
}
