import { normalizeSearchText } from '../../../server/src/domain/searchText.js';

/** @import { Tournament } from '../../api/types' */

export function compareByStartDate(first, second) {
  if (first.startDate === second.startDate) {
    return first.name.localeCompare(second.name);
  }
  return first.startDate < second.startDate ? -1 : 1;
}

/**
 * Keeps the tournaments whose name, city, venue and division contain every word of `query`.
 *
 * @param {Tournament[]} tournaments
 */
export function searchTournaments(tournaments, query) {
  const words = normalizeSearchText(query).split(' ').filter(Boolean);
  if (words.length === 0) {
    return tournaments;
  }
  return tournaments.filter(({ name, city, venueName, division }) => {
    const text = normalizeSearchText([name, city, venueName, division].join(' '));
    return words.every((word) => text.includes(word));
  });
}

/**
 * Takes `tournaments` by start date. Both periods begin with the one nearest to `today`.
 *
 * @param {Tournament[]} tournaments
 */
export function groupByPeriod(tournaments, today) {
  return {
    upcoming: tournaments.filter(({ endDate }) => endDate >= today),
    past: tournaments.filter(({ endDate }) => endDate < today).reverse(),
  };
}
