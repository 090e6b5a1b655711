// What the form offers from the family's earlier tournaments. Each list is sorted by start date.
import { normalizeSearchText } from '../../../server/src/domain/searchText.js';
import { findListedTournament } from '../../../server/src/domain/tournamentMatch.js';
import { convertToWallClock } from '../../utils/timezones';
import { buildNextYearDraft } from '../tournaments/copies';

/** @import { Tournament } from '../../api/types' */

const MAX_OFFER_COUNT = 3;
// Bounds the zone conversions. Older tournaments follow rules that may have changed.
const MAX_RECENT_COUNT = 30;

const listNewestFirst = (tournaments) => [...tournaments].reverse();

/** Keeps the first of the `items` that share a key. */
function omitDuplicates(items, getKey) {
  const keys = new Set();
  return items.filter((item) => !keys.has(getKey(item)) && keys.add(getKey(item)));
}

/**
 * The circuit and the division of the player's last tournament. The division comes from the
 * draft's circuit where it has one, since each circuit names its divisions in its own way.
 *
 * @param {Tournament[]} tournaments
 * @param {{playerId: string, circuit?: ?string}} draft
 */
export function findLastChoices(tournaments, draft) {
  const own = listNewestFirst(tournaments).filter(({ playerId }) => playerId === draft.playerId);
  const circuit = draft.circuit ?? own.find((other) => other.circuit)?.circuit ?? null;
  const isOnCircuit = (other) => !other.circuit || other.circuit === circuit;
  const division = own.find((other) => other.division && isOnCircuit(other))?.division ?? '';
  return { circuit, division };
}

/**
 * The times of day at which deadlines closed on `circuit`, the most recent first.
 *
 * @param {Tournament[]} tournaments
 * @returns {{time: string, timezone: string}[]}
 */
export function listDeadlineTimes(tournaments, circuit) {
  const times = listNewestFirst(tournaments)
    .filter((tournament) => tournament.circuit === circuit)
    .slice(0, MAX_RECENT_COUNT)
    .flatMap(({ entryDeadline, withdrawalDeadline, timezone }) =>
      [entryDeadline, withdrawalDeadline].filter(Boolean).map((deadline) => ({
        time: convertToWallClock(deadline, timezone).split('T')[1],
        timezone,
      })),
    );
  const getKey = ({ time, timezone }) => `${time} ${timezone}`;
  return omitDuplicates(times, getKey).slice(0, MAX_OFFER_COUNT);
}

/**
 * The last tournament at each venue that has a word of its name or city starting with `query`.
 *
 * @param {Tournament[]} tournaments
 */
export function searchVenues(tournaments, query) {
  const prefix = normalizeSearchText(query);
  if (!prefix) {
    return [];
  }
  const getText = ({ venueName, city }) => normalizeSearchText(`${venueName} ${city}`);
  const atVenues = listNewestFirst(tournaments).filter(({ venueName }) => venueName);
  const matches = atVenues.filter((tournament) => ` ${getText(tournament)}`.includes(` ${prefix}`));
  // A tournament that was saved with the venue's name alone must not hide its address.
  const withAddressFirst = [...matches.filter(({ address }) => address), ...matches];
  return omitDuplicates(withAddressFirst, getText).slice(0, MAX_OFFER_COUNT);
}

/**
 * The next editions of a player's past tournaments that are still ahead and not on the list yet.
 *
 * @param {Tournament[]} tournaments
 * @param {{playerId: string, today: string}} options
 * @returns {{id: string, draft: Partial<Tournament>}[]} `id` is that of the past tournament.
 */
export function listNextEditions(tournaments, { playerId, today }) {
  const own = tournaments.filter((tournament) => tournament.playerId === playerId);
  const upcoming = own.filter(({ endDate }) => endDate >= today);
  // An edition can move by some weeks, so any upcoming tournament of that name counts.
  const isListed = ({ name }) => Boolean(findListedTournament(upcoming, { name }, today));
  return own
    .filter(({ endDate }) => endDate < today)
    .map((tournament) => ({ id: tournament.id, draft: buildNextYearDraft(tournament) }))
    .filter(({ draft }) => draft.endDate >= today && !isListed(draft));
}
