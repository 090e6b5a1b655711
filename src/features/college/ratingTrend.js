import { DAY_MS } from '../../../server/src/domain/dates.js';
import { BLUE_CHIP, RATING_SYSTEMS } from '../../../server/src/domain/ratings.js';
import { formatDate, formatShortMonth } from '../../utils/dates';
import { formatNumber } from '../../utils/formatCount';
import { formatRatingValue, SYSTEM_LABELS } from './ratingLabels';

/** @import { Rating } from '../../api/types' */

// Every `ratings` parameter in this file is a non-empty array of one system, oldest first.

const MIN_MONTH_AXIS_DAYS = 120;

/** A number that is higher for a better rating, in every system. */
function getScore({ system, value }) {
  const { max, isHigherBetter } = RATING_SYSTEMS[system];
  const number = value === BLUE_CHIP ? max + 1 : Number(value);
  return isHigherBetter ? number : -number;
}

const getTime = ({ recordedOn }) => Date.parse(recordedOn);

/** Maps `values` linearly onto 0 to 1. Equal values map to the middle. */
function normalizeRange(values) {
  const min = Math.min(...values);
  const range = Math.max(...values) - min;
  return values.map((value) => (range === 0 ? 0.5 : (value - min) / range));
}

/**
 * Coordinates from 0 to 1: `x` is proportional to the date, and `y` is 0 for the best rating.
 *
 * @param {Rating[]} ratings
 */
export function getChartPoints(ratings) {
  const heights = normalizeRange(ratings.map(getScore));
  return normalizeRange(ratings.map(getTime)).map((x, index) => ({ x, y: 1 - heights[index] }));
}

/**
 * The change from the first rating to the last, or null when they are equal.
 *
 * @param {Rating[]} ratings
 */
export function getRatingChange(ratings) {
  const difference = getScore(ratings.at(-1)) - getScore(ratings[0]);
  if (difference === 0) {
    return null;
  }
  const { decimalCount } = RATING_SYSTEMS[ratings[0].system];
  const distance = Math.abs(difference);
  const amount = decimalCount > 0 ? distance.toFixed(decimalCount) : formatNumber(distance);
  return { isBetter: difference > 0, amount };
}

/**
 * The labels of the date axis, evenly spaced from the first rating to the last.
 *
 * @param {Rating[]} ratings
 */
export function getAxisLabels(ratings) {
  const [first, last] = [ratings[0], ratings.at(-1)];
  if (getTime(last) - getTime(first) < MIN_MONTH_AXIS_DAYS * DAY_MS) {
    return [formatDate(first.recordedOn), formatDate(last.recordedOn)];
  }
  const middleDate = new Date((getTime(first) + getTime(last)) / 2).toISOString().slice(0, 10);
  return [first.recordedOn, middleDate, last.recordedOn].map(formatShortMonth);
}

const describePoint = (rating) =>
  `${formatRatingValue(rating)} on ${formatDate(rating.recordedOn)}`;

/**
 * What the chart shows, for a screen reader.
 *
 * @param {Rating[]} ratings
 */
export function describeTrend(ratings) {
  const change = getRatingChange(ratings);
  const best = ratings.reduce((a, b) => (getScore(b) >= getScore(a) ? b : a));
  return [
    `${SYSTEM_LABELS[best.system]} trend, ${ratings.length} ratings.`,
    `From ${describePoint(ratings[0])} to ${describePoint(ratings.at(-1))}.`,
    change ? `${change.isBetter ? 'Better' : 'Worse'} by ${change.amount}.` : 'No change.',
    `Best: ${describePoint(best)}.`,
  ].join(' ');
}
