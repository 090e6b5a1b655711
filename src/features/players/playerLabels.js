import { getAge } from '../../../server/src/domain/age.js';

/** Null for a view-only member, who receives no `birthDate`. */
export function formatAge({ birthDate }, today) {
  return birthDate ? `Age ${getAge(birthDate, today)}` : null;
}
