import { getYear } from './dates.js';

export const COLLEGE_MIN_AGE = 13;

/** Whole years between two `YYYY-MM-DD` dates. 29 February counts on 1 March in common years. */
export function getAge(birthDate, today) {
  const yearDifference = getYear(today) - getYear(birthDate);
  const hasHadBirthday = today.slice(5) >= birthDate.slice(5);
  return hasHadBirthday ? yearDifference : yearDifference - 1;
}

export function isCollegeEligible(birthDate, today) {
  return getAge(birthDate, today) >= COLLEGE_MIN_AGE;
}
