import { getAge } from '../../../server/src/domain/age.js';

/** @import { Player } from '../../api/types' */

/**
 * Null for a view-only member, who receives no `birthDate`.
 *
 * @param {Player} player
 */
export function formatAge({ birthDate }, today) {
  return birthDate ? `Age ${getAge(birthDate, today)}` : null;
}
