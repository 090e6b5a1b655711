import { COLLEGE_MIN_AGE } from '../../../server/src/domain/age.js';
import { isCalendarDate } from '../../../server/src/domain/dates.js';
import { getDateParts } from '../../utils/dates';

export const LOCKED_TEXT = `Available from age ${COLLEGE_MIN_AGE}`;

/** The first day on which `isCollegeEligible` holds. */
export function getUnlockDate(birthDate) {
  const year = getDateParts(birthDate).year + COLLEGE_MIN_AGE;
  const birthday = `${year}${birthDate.slice(4)}`;
  return isCalendarDate(birthday) ? birthday : `${year}-03-01`;
}
