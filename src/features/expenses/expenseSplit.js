import { findListedTournament } from '../../../server/src/domain/tournamentMatch.js';
import { getSmallestUnitCents } from '../../utils/currencies';

/** @import { Tournament } from '../../api/types' */

/** The currency's smallest unit, or one hundredth when an amount is not a whole number of them. */
export function getUnitCents(amounts, currency) {
  const smallestUnitCents = getSmallestUnitCents(currency);
  return amounts.every((cents) => cents % smallestUnitCents === 0) ? smallestUnitCents : 1;
}

/**
 * Returns `shareCount` amounts that add up to `cents`, in whole cents or yen. The remainder goes to
 * the first shares.
 */
export function splitCents(cents, shareCount, currency) {
  const unitCents = getUnitCents([cents], currency);
  const unitCount = cents / unitCents;
  const baseUnitCount = Math.floor(unitCount / shareCount);
  const remainder = unitCount % shareCount;
  return Array.from(
    { length: shareCount },
    (_, index) => (baseUnitCount + (index < remainder ? 1 : 0)) * unitCents,
  );
}

/** Divides `refundCents` in proportion to `amounts`, so that no part exceeds its amount. */
export function splitRefund(refundCents, amounts, currency) {
  const unitCents = getUnitCents([refundCents, ...amounts], currency);
  let remainingRefund = refundCents;
  let remainingAmount = amounts.reduce((sum, cents) => sum + cents, 0);
  return amounts.map((cents) => {
    const part = Math.round((remainingRefund / unitCents) * (cents / remainingAmount)) * unitCents;
    remainingRefund -= part;
    remainingAmount -= cents;
    return part;
  });
}

function findSiblingTournamentId(tournament, siblingId, tournaments) {
  const candidates = Object.values(tournaments).filter(({ playerId }) => playerId === siblingId);
  return tournament && findListedTournament(candidates, tournament)?.id;
}

/**
 * Returns `{ playerId, tournamentId }` for the form's own player and then each sibling. A sibling's
 * share goes on the tournament chosen for it, or else on their own entry in the same tournament.
 * A tournament that has been deleted reads as none.
 *
 * @param {import('./expenseForm').ExpenseValues} values
 * @param {Record<string, Tournament>} tournaments
 */
export function listShareTargets(values, tournaments) {
  const { playerId, tournamentId, siblingIds, siblingTournamentIds } = values;
  const getSiblingTournamentId = (siblingId) =>
    siblingId in siblingTournamentIds
      ? siblingTournamentIds[siblingId]
      : findSiblingTournamentId(tournaments[tournamentId], siblingId, tournaments);
  const buildTarget = (id, targetTournamentId) => ({
    playerId: id,
    tournamentId: tournaments[targetTournamentId]?.id ?? null,
  });
  return [
    buildTarget(playerId, tournamentId),
    ...siblingIds.map((siblingId) => buildTarget(siblingId, getSiblingTournamentId(siblingId))),
  ];
}
