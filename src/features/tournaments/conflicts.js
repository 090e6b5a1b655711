import { normalizeCity } from '../../../server/src/domain/address.js';
import { formatDateRange } from '../../utils/dates';
import { compareByStartDate } from './tournamentList';

/** @import { Tournament } from '../../api/types' */

/**
 * @typedef {object} Conflict
 * @property {string} key Changes with the shared days, so a dismissal ends when they move.
 * @property {'overlap' | 'different_cities'} kind
 * @property {Tournament} first The tournament that starts first.
 * @property {Tournament} second
 * @property {string} startDate The first shared day.
 * @property {string} endDate The last shared day.
 */

const isCounted = ({ status }) => status !== 'withdrawn';

function getConflictKind(first, second) {
  if (first.playerId === second.playerId) {
    return 'overlap';
  }
  const [firstCity, secondCity] = [first.city, second.city].map(normalizeCity);
  return firstCity && secondCity && firstCity !== secondCity ? 'different_cities' : null;
}

/** `first` must not start after `second`. */
function getConflict(first, second) {
  const { startDate } = second;
  const endDate = first.endDate < second.endDate ? first.endDate : second.endDate;
  const kind = startDate <= endDate && getConflictKind(first, second);
  if (!kind) {
    return null;
  }
  const key = [...[first.id, second.id].sort(), startDate, endDate].join(' ');
  return { key, kind, first, second, startDate, endDate };
}

/**
 * @param {Tournament[]} tournaments
 * @returns {Conflict[]} Every conflict among the family's `tournaments`, by first shared day.
 */
export function listConflicts(tournaments) {
  const conflicts = [];
  let overlappingTournaments = [];
  for (const tournament of tournaments.filter(isCounted).sort(compareByStartDate)) {
    overlappingTournaments = overlappingTournaments.filter(
      ({ endDate }) => endDate >= tournament.startDate,
    );
    conflicts.push(
      ...overlappingTournaments.map((earlier) => getConflict(earlier, tournament)).filter(Boolean),
    );
    overlappingTournaments.push(tournament);
  }
  return conflicts;
}

/**
 * @param {Tournament} tournament
 * @param {Tournament[]} tournaments
 * @returns {Conflict[]} The conflicts of `tournament`, which replaces its stored version.
 */
export function listTournamentConflicts(tournament, tournaments) {
  if (!tournament.startDate || !tournament.endDate || !isCounted(tournament)) {
    return [];
  }
  return tournaments
    .filter((other) => other.id !== tournament.id && isCounted(other))
    .map((other) => getConflict(...[other, tournament].sort(compareByStartDate)))
    .filter(Boolean);
}

/** `players` is `{ [id]: player }`. */
export function describeConflict({ kind, first, second, startDate, endDate }, players) {
  const dates = formatDateRange(startDate, endDate);
  const getPlayerName = ({ playerId }) => players[playerId].name;
  if (kind === 'overlap') {
    const [firstName, secondName] = [first, second].map(({ name }) => name || 'this tournament');
    return {
      title: 'Overlapping dates',
      message: `${getPlayerName(first)} has both ${firstName} and ${secondName} on ${dates}.`,
    };
  }
  return {
    title: 'Two cities at once',
    message: `${getPlayerName(first)} is in ${first.city} and ${getPlayerName(second)} is in ${second.city} on ${dates}.`,
  };
}
