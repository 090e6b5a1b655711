import { createFieldError, validateRequired } from './fieldErrors.js';

/** @import { Rating } from './types.js' */

export const BLUE_CHIP = 'blue_chip';

const RANKING = { min: 1, max: 999_999, decimalCount: 0, isHigherBetter: false };

export const RATING_SYSTEMS = {
  utr: { min: 1, max: 16.5, decimalCount: 2, isHigherBetter: true },
  wtn: { min: 1, max: 40.99, decimalCount: 2, isHigherBetter: false },
  usta_ranking: RANKING,
  itf_ranking: RANKING,
  tennis_recruiting: { min: 1, max: 5, decimalCount: 0, isHigherBetter: true },
};

const DECIMAL_PATTERN = /^\d+([.,]\d{1,2})?$/;
const INTEGER_PATTERN = /^#?(\d+|\d{1,3}([,. ]\d{3})+)$/;

function parseNumber(text, decimalCount) {
  if (decimalCount > 0) {
    return DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN;
  }
  return INTEGER_PATTERN.test(text) ? Number(text.replace(/\D/g, '')) : NaN;
}

/**
 * The stored form of a typed value ("6,4" is "6.40", "#1,204" is "1204"), or null if invalid.
 *
 * @param {Rating['system']} system
 * @param {string} value
 */
export function normalizeRatingValue(system, value) {
  if (system === 'tennis_recruiting' && value === BLUE_CHIP) {
    return value;
  }
  const { min, max, decimalCount } = RATING_SYSTEMS[system];
  const number = parseNumber(value.trim(), decimalCount);
  return number >= min && number <= max ? number.toFixed(decimalCount) : null;
}

/** @param {Rating} rating */
export function validateRating(rating) {
  const { system, value } = rating;
  const errors = validateRequired(rating, ['system', 'value', 'recordedOn']);
  if (system && value?.trim() && normalizeRatingValue(system, value) === null) {
    const { min, max, decimalCount } = RATING_SYSTEMS[system];
    const detail = `value (${value}) must be from ${min} to ${max} with at most ${decimalCount} decimals for system ${system}`;
    errors.push(createFieldError('value', 'out_of_range', detail));
  }
  return errors;
}
