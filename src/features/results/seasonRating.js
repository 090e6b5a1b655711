import { getYear } from '../../../server/src/domain/dates.js';
import { getRatingChange } from '../college/ratingTrend';

/** @import { Rating } from '../../api/types' */

/**
 * The rating at the end of `season`, and its change from the rating that the season began with.
 *
 * @param {Rating[]} ratings Of one system, oldest first.
 * @returns {{rating: Rating, change: {isBetter: boolean, amount: string} | null} | null}
 */
export function getSeasonRating(ratings, season) {
  const rating = ratings.findLast(({ recordedOn }) => getYear(recordedOn) <= season);
  if (!rating) {
    return null;
  }
  const initialRating =
    ratings.findLast(({ recordedOn }) => getYear(recordedOn) < season) ?? ratings[0];
  return { rating, change: getRatingChange([initialRating, rating]) };
}
