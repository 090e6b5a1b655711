import { getAge } from '../../../server/src/domain/age.js';
import { getUstaDivision } from '../../../server/src/domain/ageDivision.js';
import { formatDate } from '../../utils/dates';

/** @import { Player } from '../../api/types' */

/**
 * Null for a view-only member, who receives no `birthDate`.
 *
 * @param {Player} player
 */
export function formatAge({ birthDate }, today) {
  return birthDate ? `Age ${getAge(birthDate, today)}` : null;
}

/** `14s through May 31`, or null after the 18s. */
export function formatDivision(birthDate, today) {
  const division = getUstaDivision(birthDate, today);
  return division && `${division.ageGroup}s through ${formatDate(division.lastDate)}`;
}
