import { isCollegeEligible } from '../../../../server/src/domain/age.js';
import { useFamilyToday } from '../../../hooks/useFamilyToday';

/** False for a view-only member, who receives no `birthDate`. */
export function useIsCollegeLocked(player) {
  const today = useFamilyToday();
  return Boolean(player?.birthDate) && !isCollegeEligible(player.birthDate, today);
}
