import { findListedTournament } from '../../../server/src/domain/tournamentMatch.js';
import { getSmallestUnitCents } from '../../utils/currencies';

/** @import { Expense } from '../../api/types' */

/**
 * Returns `shareCount` amounts that add up to `cents`, in whole cents or yen. The remainder goes to
 * the first shares.
 */
export function splitCents(cents, shareCount, currency) {
  const smallestUnitCents = getSmallestUnitCents(currency);
  const unitCents = cents % smallestUnitCents === 0 ? smallestUnitCents : 1;
  const unitCount = cents / unitCents;
  const baseUnitCount = Math.floor(unitCount / shareCount);
  const remainder = unitCount % shareCount;
  return Array.from(
    { length: shareCount },
    (_, index) => (baseUnitCount + (index < remainder ? 1 : 0)) * unitCents,
  );
}

function findSiblingTournamentId(tournament, siblingId, tournaments) {
  const candidates = Object.values(tournaments).filter(({ playerId }) => playerId === siblingId);
  return findListedTournament(candidates, tournament)?.id ?? null;
}

/**
 * Returns `{ playerId, tournamentId, amountCents }` for the expense's own player and then each of
 * `siblingIds`. A sibling's share goes on their own entry in the same tournament, if they have one.
 *
 * @param {Expense} expense
 */
export function buildShares(expense, siblingIds, tournaments) {
  const { playerId, tournamentId, amountCents, currency } = expense;
  const tournament = tournaments[tournamentId];
  const [ownCents, ...siblingCents] = splitCents(amountCents, siblingIds.length + 1, currency);
  return [
    { playerId, tournamentId, amountCents: ownCents },
    ...siblingIds.map((siblingId, index) => ({
      playerId: siblingId,
      tournamentId: tournament ? findSiblingTournamentId(tournament, siblingId, tournaments) : null,
      amountCents: siblingCents[index],
    })),
  ];
}
