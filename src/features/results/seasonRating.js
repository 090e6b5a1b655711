import { getDateParts } from '../../utils/dates';
import { getRatingChange } from '../college/ratingTrend';

/** @import { Rating } from '../../api/types' */

const getYear = ({ recordedOn }) => getDateParts(recordedOn).year;

/**
 * The rating at the end of `season`, and its change from the rating that the season began with.
 *
 * @param {Rating[]} ratings Of one system, oldest first.
 * @returns {{rating: Rating, change: {isBetter: boolean, amount: string} | null} | null}
 */
export function getSeasonRating(ratings, season) {
  const rating = ratings.findLast((candidate) => getYear(candidate) <= season);
  if (!rating) {
    return null;
  }
  const initialRating = ratings.findLast((candidate) => getYear(candidate) < season) ?? ratings[0];
  return { rating, change: getRatingChange([initialRating, rating]) };
}
