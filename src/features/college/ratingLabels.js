import { BLUE_CHIP, RATING_SYSTEMS } from '../../../server/src/domain/ratings.js';
import { formatNumber } from '../../utils/formatCount';
import { formatCount } from '../../utils/formatCount';

/** @import { Rating } from '../../api/types' */

const BLUE_CHIP_LABEL = 'Blue Chip';

export const SYSTEM_LABELS = {
  utr: 'UTR',
  wtn: 'WTN',
  usta_ranking: 'USTA ranking',
  itf_ranking: 'ITF ranking',
  tennis_recruiting: 'TennisRecruiting',
};

export const toSystemOption = (system) => ({ value: system, label: SYSTEM_LABELS[system] });

/** A value without its system's unit. */
export const formatStoredValue = (value) => (value === BLUE_CHIP ? BLUE_CHIP_LABEL : value);

/**
 * `6.42`, `#1,204`, `3 stars` or `Blue Chip`.
 *
 * @param {Rating} rating
 */
export function formatRatingValue({ system, value }) {
  if (system === 'tennis_recruiting') {
    return value === BLUE_CHIP ? BLUE_CHIP_LABEL : formatCount(Number(value), 'stars');
  }
  return RATING_SYSTEMS[system].decimalCount === 0 ? `#${formatNumber(Number(value))}` : value;
}

/** `UTR 6.42` or `USTA ranking #1,204`. */
export const formatRating = (rating) =>
  `${SYSTEM_LABELS[rating.system]} ${formatRatingValue(rating)}`;
