import moment from 'moment';
import { v5 as deriveId } from 'uuid';
import { formatFullDate, getDateParts } from '../../utils/dates';
import { STEPS } from './stepCatalog';

const FINAL_GRADE = 12;
const LOWEST_OFFERED_GRADE = 6;
const SCHOOL_YEAR_START = '08-01';
const NEXT_STEP_COUNT = 3;

export const GRADES = [...new Set(STEPS.map(({ grade }) => grade))];

/** Derived, so that two phones that check the same step offline write one record. */
export const getStepId = (playerId, stepKey) => deriveId(stepKey, playerId);

export const getStepTitle = (stepKey) => STEPS.find(({ key }) => key === stepKey)?.title;

export const formatStepProgress = (doneKeys) => `${doneKeys.length} of ${STEPS.length}`;

/** The year in which the school year of `today` ends, and its seniors graduate. */
const getSeniorYear = (today) =>
  getDateParts(today).year + (today.slice(5) >= SCHOOL_YEAR_START ? 1 : 0);

/**
 * The next steps that are not done: those of the player's grade, then earlier ones to catch up on,
 * then later ones. Without a `graduationYear` the grade is unknown, and they are in catalog order.
 */
export function listNextSteps(doneKeys, { graduationYear, today }) {
  const grade = graduationYear && FINAL_GRADE - (graduationYear - getSeniorYear(today));
  const openSteps = STEPS.filter(({ key }) => !doneKeys.includes(key));
  return [
    ...openSteps.filter((step) => step.grade === grade),
    ...openSteps.filter((step) => step.grade !== grade),
  ].slice(0, NEXT_STEP_COUNT);
}

const getGradeEndYear = (grade, graduationYear) => graduationYear - (FINAL_GRADE - grade);

/** `2026–27`, or null without a `graduationYear`. */
export function formatSchoolYear(grade, graduationYear) {
  if (!graduationYear) {
    return null;
  }
  const endYear = getGradeEndYear(grade, graduationYear);
  return `${endYear - 1}–${String(endYear).slice(2)}`;
}

/** `From Jun 15, 2028`; `From Jun 15` without a `graduationYear`; null without `opensOn`. */
export function formatOpeningDate({ grade, opensOn }, graduationYear) {
  if (!opensOn) {
    return null;
  }
  if (!graduationYear) {
    return `From ${moment.utc(opensOn, 'MM-DD').format('MMM D')}`;
  }
  const endYear = getGradeEndYear(grade, graduationYear);
  const year = opensOn >= SCHOOL_YEAR_START ? endYear - 1 : endYear;
  return `From ${formatFullDate(`${year}-${opensOn}`)}`;
}

/** `Grade 9`, `Grade 9 · 2026–27` or `Grade 10 · From Jun 15, 2028`. */
export function formatStepTiming(step, graduationYear) {
  const dateText =
    formatOpeningDate(step, graduationYear) ?? formatSchoolYear(step.grade, graduationYear);
  return dateText ? `Grade ${step.grade} · ${dateText}` : `Grade ${step.grade}`;
}

/** One option for each grade that the player can be in on `today`, seniors first. */
export function listGraduationYearOptions(today) {
  const seniorYear = getSeniorYear(today);
  return Array.from({ length: FINAL_GRADE - LOWEST_OFFERED_GRADE + 1 }, (_, index) => ({
    value: seniorYear + index,
    label: `Class of ${seniorYear + index}`,
    description: `Grade ${FINAL_GRADE - index} in ${formatSchoolYear(FINAL_GRADE, seniorYear)}`,
  }));
}
