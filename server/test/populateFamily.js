import { randomUUID } from 'node:crypto';
import {
  buildBudget,
  buildChecklistItem,
  buildCoachContact,
  buildCollegeStep,
  buildCostAgreement,
  buildExpense,
  buildHotel,
  buildMatch,
  buildPlayer,
  buildRating,
  buildRepayment,
  buildTournament,
} from './builders.js';

// Each expense of `buildRecords` is a share of one shared purchase.
const SHARE_FIELDS = { splitId: randomUUID(), payer: 'first', firstPayerPercent: 60 };

const buildReminder = (fields) => ({
  id: randomUUID(),
  title: 'Restring',
  fireAt: '2027-01-15T02:00:00.000Z',
  ...fields,
});

/** New records by route. No natural key repeats, so each can be created more than once. */
export function buildRecords({ playerId, tournamentId }, { season = 2027 } = {}) {
  return {
    '/v1/checklist-items': buildChecklistItem({ tournamentId }),
    '/v1/checklist-templates': buildChecklistItem({ label: `Towel ${season}` }),
    '/v1/travel-items': buildHotel({ tournamentId }),
    '/v1/matches': buildMatch({ tournamentId }),
    '/v1/expenses': buildExpense({ playerId, tournamentId, ...SHARE_FIELDS }),
    '/v1/budgets': buildBudget({ playerId, season }),
    '/v1/repayments': buildRepayment(),
    '/v1/reminders': buildReminder({ playerId }),
    '/v1/college-steps': buildCollegeStep({ playerId, stepKey: `step_${season}` }),
    '/v1/ratings': buildRating({ playerId }),
    '/v1/coach-contacts': buildCoachContact({ playerId }),
  };
}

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
