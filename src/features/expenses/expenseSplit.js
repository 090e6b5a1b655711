import { findListedTournament } from '../../../server/src/domain/tournamentMatch.js';

/** Returns `shareCount` integers that add up to `cents`; the first ones take the odd cents. */
export function splitCents(cents, shareCount) {
  const baseCents = Math.floor(cents / shareCount);
  const remainder = cents % shareCount;
  return Array.from({ length: shareCount }, (_, index) => baseCents + (index < remainder ? 1 : 0));
}

function findSiblingTournamentId(tournament, siblingId, tournaments) {
  const candidates = Object.values(tournaments).filter(({ playerId }) => playerId === siblingId);
  return findListedTournament(candidates, tournament)?.id ?? null;
}

/**
 * Returns `{ playerId, tournamentId, amountCents }` for the expense's own player and then each of
 * `siblingIds`. A sibling's share goes on their own entry in the same tournament, if they have one.
 */
export function buildShares({ playerId, tournamentId, amountCents }, siblingIds, tournaments) {
  const tournament = tournaments[tournamentId];
  const [ownCents, ...siblingCents] = splitCents(amountCents, siblingIds.length + 1);
  return [
    { playerId, tournamentId, amountCents: ownCents },
    ...siblingIds.map((siblingId, index) => ({
      playerId: siblingId,
      tournamentId: tournament ? findSiblingTournamentId(tournament, siblingId, tournaments) : null,
      amountCents: siblingCents[index],
    })),
  ];
}
