import { findListedTournament } from '../../../server/src/domain/tournamentMatch.js';

/** @import { Tournament } from '../../api/types' */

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
