import { normalizeSearchText } from '../../../server/src/domain/searchText.js';
import { isActive } from '../tournaments/deadlines';
import { isSameCity } from '../venue/cityTimezone';

/** @import { Tournament } from '../../api/types' */

function isSameLocation(a, b) {
  if (a.city && b.city) {
    return isSameCity(a.city, b.city);
  }
  return ['venueName', 'address', 'name'].some(
    (field) => a[field] && normalizeSearchText(a[field]) === normalizeSearchText(b[field]),
  );
}

/**
 * The tournaments that another player still plays in the same location on overlapping dates.
 *
 * @param {Tournament[]} tournaments
 * @param {Tournament} tournament
 */
export function findSiblingTournaments(tournaments, tournament) {
  return tournaments.filter(
    (other) =>
      other.playerId !== tournament.playerId &&
      isActive(other) &&
      other.startDate <= tournament.endDate &&
      other.endDate >= tournament.startDate &&
      isSameLocation(other, tournament),
  );
}

/**
 * Null without an entry, or while a withdrawal is on time. Without a withdrawal deadline the entry
 * deadline counts, because many organizers end free withdrawal when entries close.
 *
 * @param {Tournament} tournament
 * @returns {{title: string, message: string} | null}
 */
export function getPenaltyWarning({ status, entryDeadline, withdrawalDeadline }, now) {
  const deadline = withdrawalDeadline ?? entryDeadline;
  if (status === 'planned' || !deadline || Date.parse(deadline) > now) {
    return null;
  }
  return {
    title: withdrawalDeadline ? 'The withdrawal deadline has passed' : 'Entries have closed',
    message: 'Withdrawing now may cost the entry fee or bring penalty points. Ask the organizer.',
  };
}
