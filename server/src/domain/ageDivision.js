import { getAge } from './age.js';
import { addDays, getYear } from './dates.js';

/** @import { Tournament } from './types.js' */

const USTA_AGE_GROUPS = [10, 12, 14, 16, 18];
const ITF_MIN_AGE = 13;
const ITF_MAX_AGE = 18;

/** A player leaves `ageGroup` on the first day of the month of the birthday that exceeds it. */
function getUstaLastDate(birthDate, ageGroup) {
  const birthMonth = birthDate.slice(5, 7);
  return addDays(`${getYear(birthDate) + ageGroup + 1}-${birthMonth}-01`, -1);
}

/**
 * The youngest USTA age group that is open to a player on `date`. Null after the 18s.
 *
 * @param {string} birthDate
 * @param {string} date
 * @returns {{ageGroup: number, lastDate: string} | null}
 */
export function getUstaDivision(birthDate, date) {
  const divisions = USTA_AGE_GROUPS.map((ageGroup) => ({
    ageGroup,
    lastDate: getUstaLastDate(birthDate, ageGroup),
  }));
  return divisions.find(({ lastDate }) => date <= lastDate) ?? null;
}

function findUstaProblem({ division, startDate }, birthDate) {
  const numbers = (division.match(/\d+/g) ?? []).map(Number);
  // "Girls 12–16" is open to a player while its oldest group is.
  const ageGroup = USTA_AGE_GROUPS.findLast((group) => numbers.includes(group));
  const lastDate = ageGroup && getUstaLastDate(birthDate, ageGroup);
  return lastDate && startDate > lastDate ? { code: 'usta_too_old', ageGroup, lastDate } : null;
}

function findItfProblem({ startDate }, birthDate) {
  if (getAge(birthDate, startDate) < ITF_MIN_AGE) {
    return { code: 'itf_too_young' };
  }
  const lastDate = `${getYear(birthDate) + ITF_MAX_AGE}-12-31`;
  return startDate > lastDate ? { code: 'itf_too_old', lastDate } : null;
}

/**
 * Why a player's age does not fit a tournament on its start date, or null.
 *
 * @param {Pick<Tournament, 'circuit' | 'division' | 'startDate'>} tournament
 * @param {string} birthDate
 * @returns {{code: 'usta_too_old' | 'itf_too_young' | 'itf_too_old', ageGroup?: number,
 *   lastDate?: string} | null}
 */
export function findAgeProblem(tournament, birthDate) {
  switch (tournament.circuit) {
    case 'usta':
      return findUstaProblem(tournament, birthDate);
    case 'itf':
      return findItfProblem(tournament, birthDate);
    default:
      return null;
  }
}
