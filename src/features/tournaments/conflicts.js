import { normalizeSearchText } from '../../../server/src/domain/searchText.js';
import { formatDateRange } from '../../utils/dates';
import { isSameCity } from '../venue/cityTimezone';
import { compareByStartDate } from './tournamentList';

/** @import { Tournament } from '../../api/types' */

/**
 * @typedef {object} Conflict
 * @property {string} key Changes with the shared days, so a dismissal ends when they move.
 * @property {'overlap' | 'different_cities'} kind One player's two tournaments, or siblings in two
 *   places without an adult each.
 * @property {Tournament} first The tournament that starts first.
 * @property {Tournament} second
 * @property {string} startDate The first shared day.
 * @property {string} endDate The last shared day.
 */

const MAX_COUNT_PER_KIND = 2;

const isCounted = ({ status }) => status !== 'withdrawn';

/** False when either text is empty: an unknown value differs from nothing. */
function isDifferentText(firstText, secondText) {
  return (
    Boolean(firstText && secondText) &&
    normalizeSearchText(firstText) !== normalizeSearchText(secondText)
  );
}

const hasBothCities = (first, second) => Boolean(first.city && second.city);

function isDifferentLocation(first, second) {
  return hasBothCities(first, second)
    ? first.city !== second.city && !isSameCity(first.city, second.city)
    : isDifferentText(first.address, second.address);
}

function getConflictKind(first, second) {
  if (first.playerId === second.playerId) {
    return 'overlap';
  }
  const hasAdultEach = isDifferentText(first.chaperoneName, second.chaperoneName);
  return !hasAdultEach && isDifferentLocation(first, second) ? 'different_cities' : null;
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
 * Compares each tournament only with each player's earlier one that ends last, so the result grows
 * linearly. It still covers every day that has a conflict, and every tournament in an overlap.
 *
 * @param {Tournament[]} tournaments Sorted by start date.
 * @returns {Conflict[]} By first shared day.
 */
export function listConflicts(tournaments) {
  const conflicts = [];
  const lastEndingByPlayerId = new Map();
  for (const tournament of tournaments.filter(isCounted)) {
    for (const earlier of lastEndingByPlayerId.values()) {
      conflicts.push(getConflict(earlier, tournament));
    }
    const lastEnding = lastEndingByPlayerId.get(tournament.playerId);
    if (!lastEnding || tournament.endDate > lastEnding.endDate) {
      lastEndingByPlayerId.set(tournament.playerId, tournament);
    }
  }
  return conflicts.filter(Boolean);
}

/**
 * @param {Tournament} tournament
 * @param {Tournament[]} tournaments
 * @returns {Conflict[]} The first few conflicts of each kind that `tournament` has. It replaces its
 *   stored version.
 */
export function listTournamentConflicts(tournament, tournaments) {
  if (!tournament.startDate || !tournament.endDate || !isCounted(tournament)) {
    return [];
  }
  const conflicts = tournaments
    .filter((other) => other.id !== tournament.id && isCounted(other))
    .map((other) => getConflict(...[other, tournament].sort(compareByStartDate)));
  return ['overlap', 'different_cities'].flatMap((kind) =>
    conflicts.filter((conflict) => conflict?.kind === kind).slice(0, MAX_COUNT_PER_KIND),
  );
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
  const hasCities = hasBothCities(first, second);
  const describeLocation = (tournament) =>
    `${getPlayerName(tournament)} is ${hasCities ? `in ${tournament.city}` : `at ${tournament.address}`}`;
  const hasSharedAdult = Boolean(first.chaperoneName && second.chaperoneName);
  const adultNote = hasSharedAdult ? `, both with ${first.chaperoneName}` : '';
  return {
    title: hasCities ? 'Two cities at once' : 'Two places at once',
    message: `${describeLocation(first)} and ${describeLocation(second)} on ${dates}${adultNote}.`,
  };
}
