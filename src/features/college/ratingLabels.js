import { BLUE_CHIP, RATING_SYSTEMS } from '../../../server/src/domain/ratings.js';
import { formatCount } from '../../utils/formatCount';

export const SYSTEM_LABELS = {
  utr: 'UTR',
  wtn: 'WTN',
  usta_ranking: 'USTA ranking',
  itf_ranking: 'ITF ranking',
  tennis_recruiting: 'TennisRecruiting',
};

export const toSystemOption = (system) => ({ value: system, label: SYSTEM_LABELS[system] });

/** `6.42`, `#1,204`, `3 stars` or `Blue Chip`. */
export function formatRatingValue({ system, value }) {
  if (system === 'tennis_recruiting') {
    return value === BLUE_CHIP ? 'Blue Chip' : formatCount(Number(value), 'stars');
  }
  return RATING_SYSTEMS[system].decimalCount === 0 ? `#${Number(value).toLocaleString()}` : value;
}
