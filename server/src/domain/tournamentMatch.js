/** @import { Tournament } from './types.js' */

const normalizeName = (name) =>
  name
    .toLowerCase()
    .replace(/\b(the|20\d\d)\b/g, '')
    .replace(/[\s.,:'’"()-]+/g, '');

/**
 * Returns the tournament that `draft` describes. Last year's edition does not count.
 *
 * @param {Tournament[]} tournaments
 * @param {Partial<Tournament>} draft
 * @param {string} today A `YYYY-MM-DD` date.
 */
export function findListedTournament(tournaments, draft, today) {
  const draftName = normalizeName(draft.name);
  return tournaments.find((tournament) => {
    const isSameEvent =
      normalizeName(tournament.name) === draftName ||
      (Boolean(draft.sourceUrl) && tournament.sourceUrl === draft.sourceUrl);
    const isSameEdition = draft.startDate
      ? tournament.startDate <= (draft.endDate ?? draft.startDate) &&
        tournament.endDate >= draft.startDate
      : tournament.endDate >= today;
    return isSameEvent && isSameEdition;
  });
}
