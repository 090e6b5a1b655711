import * as yup from 'yup';
import { createFieldError } from '../../../server/src/domain/fieldErrors.js';
import {
  BLUE_CHIP,
  normalizeRatingValue,
  RATING_SYSTEMS,
  validateRating,
} from '../../../server/src/domain/ratings.js';
import { buildRecordSchema } from '../../forms/buildRecordSchema';
import { describeFormError } from '../../forms/describeFieldErrorCode';
import { LOCKED_TEXT } from './ageGate';
import { formatRatingValue } from './ratingLabels';

export const STAR_OPTIONS = ['1', '2', '3', '4', '5', BLUE_CHIP].map((value) => ({
  value,
  label: formatRatingValue({ system: 'tennis_recruiting', value }),
}));

/** `a number from 1.00 to 16.50` or `a whole number from 1 to 999,999`. */
function describeRange(system) {
  const { min, max, decimalCount } = RATING_SYSTEMS[system];
  return decimalCount > 0
    ? `a number from ${min.toFixed(decimalCount)} to ${max.toFixed(decimalCount)}`
    : `a whole number from ${min} to ${max.toLocaleString()}`;
}

export function getValueHint(system) {
  const direction = RATING_SYSTEMS[system].isHigherBetter ? 'Higher' : 'Lower';
  return `${direction} is better. Enter ${describeRange(system)}.`;
}

function describeValueError(system) {
  if (system === 'tennis_recruiting') {
    return 'Choose the stars or Blue Chip';
  }
  const hasDecimals = RATING_SYSTEMS[system].decimalCount > 0;
  return `Enter ${describeRange(system)}${hasDecimals ? ', with up to two decimals' : ''}`;
}

export function describeRatingError({ field, code }) {
  if (code === 'under_age') {
    return { name: 'system', message: LOCKED_TEXT };
  }
  if (code === 'duplicate_date') {
    return { name: field, message: 'This day already has a rating. Edit it or pick another day.' };
  }
  return describeFormError({ field, code });
}

export function toRatingValues({ system, value = '', recordedOn }) {
  return { system, value, recordedOn };
}

export function toRatingFields({ system, value, recordedOn }) {
  return { system, value: normalizeRatingValue(system, value) ?? value, recordedOn };
}

// A rating has no time of day, so of two on one date neither could be shown as the latest.
function validateUniqueDate({ system, recordedOn }, otherRatings) {
  const isDuplicate = otherRatings.some(
    (rating) => rating.system === system && rating.recordedOn === recordedOn,
  );
  const detail = `recordedOn (${recordedOn}) already has a rating of system ${system}`;
  return isDuplicate ? [createFieldError('recordedOn', 'duplicate_date', detail)] : [];
}

/** `otherRatings` are the player's ratings without the one that the form edits. */
export function buildRatingSchema(otherRatings) {
  const validate = (values) => [
    ...validateRating(values),
    ...validateUniqueDate(values, otherRatings),
  ];
  return yup.lazy(({ system }) =>
    buildRecordSchema(validate, (error) =>
      error.field === 'value'
        ? { name: 'value', message: describeValueError(system) }
        : describeRatingError(error),
    ),
  );
}
