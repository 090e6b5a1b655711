import { randomUUID } from 'node:crypto';
import { buildCostAgreement, buildPlayer, buildRecords, buildTournament } from './builders.js';

export const buildChatMessage = (playerId) => ({
  id: randomUUID(),
  playerId,
  text: 'How do I improve a second serve?',
  timezone: 'America/Los_Angeles',
});

/**
 * Creates a family with a member, an invite and one record of every kind. `ids` holds the records'
 * ids by route. `server` must come from `useAiTestServer`.
 */
export async function populateFamily(server) {
  const owner = await server.signInWithConsent();
  const member = await server.addMember(owner);
  const { id: playerId } = await owner.create('/v1/players', buildPlayer());
  const { id: tournamentId } = await owner.create(
    '/v1/tournaments',
    buildTournament({ playerId, entryDeadline: '2027-01-20T17:00:00.000Z', notes: 'Bring cash' }),
  );
  const agreement = await owner.create(
    '/v1/cost-agreements',
    buildCostAgreement({ firstPayerUserId: owner.userId, secondPayerUserId: member.userId }),
  );
  const records = Object.entries(buildRecords({ playerId, tournamentId }));
  const [invite, feed] = await Promise.all([
    owner.create('/v1/invites', { email: `${randomUUID()}@example.com` }),
    owner.create('/v1/calendar-feeds'),
    owner.post(`/v1/players/${playerId}/meal-suggestions`),
    ...records.map(([route, record]) => owner.create(route, record)),
  ]);
  const meal = await server.db('mealSuggestions').where({ playerId }).first('id');
  const ids = {
    ...Object.fromEntries(records.map(([route, { id }]) => [route, id])),
    '/v1/players': playerId,
    '/v1/tournaments': tournamentId,
    '/v1/cost-agreements': agreement.id,
    '/v1/meal-suggestions': meal.id,
  };
  return { owner, member, invite, feed, playerId, tournamentId, ids };
}
