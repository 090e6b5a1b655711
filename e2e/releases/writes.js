const { buildChecklistItems } = require('../../server/src/domain/checklist');
const builders = require('../../dev/jest/builders');
const { buildPurchaseWrites } = require('../../src/features/expenses/purchase');
const { getAgreementId } = require('../../src/features/sharedCosts/agreementForm');
const { buildCreate, buildDelete, buildUpdate, generateId } = require('../../src/store');
const { getDateInDays, getInstantInHours } = require('../support/api');

const getInstantInDays = (dayCount) => getInstantInHours(dayCount * 24);

function buildNewTournament(fields) {
  const tournament = builders.buildTournament({
    startDate: getDateInDays(30),
    endDate: getDateInDays(32),
    ...fields,
  });
  const checklistItems = buildChecklistItems({ tournamentId: tournament.id, generateId });
  return { ...tournament, checklistItems };
}

function buildSplitExpense({ maya, leo }, note) {
  const purchase = builders.buildExpense({
    amountCents: 12_101,
    category: 'travel',
    date: getDateInDays(-1),
    note,
    payer: 'second',
    firstPayerPercent: 60,
  });
  const targets = [maya, leo].map(({ id }) => ({ playerId: id, tournamentId: null }));
  return buildPurchaseWrites(purchase, { targets, savedShares: [] });
}

/** A match with a result, shared costs and a split: the records that release 1.0.0 did not have. */
function buildMatchAndCostWrites(records, note) {
  const { desert, family } = records;
  const match = builders.buildMatch({
    tournamentId: desert.id,
    date: desert.startDate,
    time: '09:30',
    opponentName: 'R. Okafor',
  });
  const sets = [{ playerScore: 10, opponentScore: 7, isMatchTiebreak: true }];
  const agreement = builders.buildCostAgreement({
    id: getAgreementId(family.id),
    firstPayerUserId: family.ownerUserId,
  });
  return [
    buildCreate('matches', match),
    buildUpdate('matches', match.id, { result: { isWin: true, ending: 'played_out', sets } }),
    buildCreate('costAgreements', agreement),
    buildUpdate('costAgreements', agreement.id, { firstPayerPercent: 55 }),
    buildCreate('repayments', builders.buildRepayment({ date: getDateInDays(-1), note })),
    ...buildSplitExpense(records, note),
  ];
}

/** Writes that the server accepts before the database is dumped. */
function buildSyncedWrites(records) {
  const { maya, desert, checklistItem, user } = records;
  const dueTournament = buildNewTournament({
    playerId: maya.id,
    name: 'Mesa Challenger',
    timezone: 'America/New_York',
    entryDeadline: getInstantInHours(20),
    withdrawalDeadline: getInstantInDays(25),
  });
  const refundedExpense = builders.buildExpense({
    playerId: maya.id,
    tournamentId: desert.id,
    currency: 'CAD',
    refundCents: 1_500,
    date: getDateInDays(-2),
    note: 'Café près des courts 🎾',
  });
  return [
    buildCreate('tournaments', dueTournament),
    // Moving it leaves a change notice for the other members.
    buildUpdate('tournaments', dueTournament.id, { endDate: getDateInDays(33) }),
    buildCreate('expenses', refundedExpense),
    ...buildMatchAndCostWrites(records, 'Fuel for both'),
    buildCreate('checklistTemplates', builders.buildChecklistTemplate({ label: 'Ice towel' })),
    buildDelete('checklistItems', checklistItem.id),
    buildUpdate('user', user.id, { hasAiConsent: true }),
  ];
}

/** The server rejects these, except the booking, which is held with its tournament. */
function buildRejectedWrites({ maya, coastal, expense }) {
  const tournament = buildNewTournament({
    playerId: maya.id,
    name: 'Canyon Invitational',
    endDate: getDateInDays(29),
  });
  const hotel = builders.buildTravelItem({ tournamentId: tournament.id, name: 'Canyon Lodge' });
  return [
    buildCreate('tournaments', tournament),
    buildCreate('travelItems', hotel),
    buildUpdate('tournaments', coastal.id, { endDate: getDateInDays(-1) }),
    buildUpdate('expenses', expense.id, { refundCents: expense.amountCents + 1 }),
    buildCreate('repayments', builders.buildRepayment({ toPayer: 'second' })),
  ];
}

/** Writes of every type, to every collection that the app edits, made without a connection. */
function buildPendingWrites(records) {
  const { maya, leo, desert, expense, rating, user, family } = records;
  const player = builders.buildPlayer({ name: 'Noor', colorIndex: 2, allergies: ['sesame'] });
  const tournament = buildNewTournament({
    playerId: maya.id,
    name: 'Lakeside Open',
    timezone: 'America/Chicago',
    entryDeadline: getInstantInDays(15),
  });
  const ofTournament = { tournamentId: tournament.id };
  const ofMaya = { playerId: maya.id };
  const reminder = { id: generateId(), title: 'Buy grips', fireAt: getInstantInDays(3) };
  return [
    buildCreate('players', player),
    buildUpdate('players', leo.id, { addAllergies: ['kiwi'] }),
    buildCreate('tournaments', tournament),
    buildUpdate('tournaments', desert.id, { status: 'entered', notes: 'Court 4 at nine' }),
    buildUpdate('checklistItems', tournament.checklistItems[0].id, { done: true }),
    buildCreate('checklistTemplates', builders.buildChecklistTemplate()),
    buildCreate('travelItems', builders.buildFlight(ofTournament)),
    buildCreate('travelItems', builders.buildCar(ofTournament)),
    buildCreate('reminders', { ...reminder, ...ofMaya, tournamentId: null }),
    ...buildMatchAndCostWrites(records, 'Parking for both'),
    buildUpdate('expenses', expense.id, { note: 'Paid in cash' }),
    buildCreate('budgets', builders.buildBudget({ ...ofMaya, season: 2040 })),
    buildCreate('collegeSteps', builders.buildCollegeStep({ ...ofMaya, stepKey: 'register_naia' })),
    buildCreate('ratings', builders.buildRating(ofMaya)),
    buildDelete('ratings', rating.id),
    buildCreate('coachContacts', builders.buildCoachContact(ofMaya)),
    buildUpdate('user', user.id, { displayName: 'Dana K', remindFinal: false }),
    buildUpdate('family', family.id, { currency: 'CAD' }),
  ];
}

module.exports = {
  buildMatchAndCostWrites,
  buildPendingWrites,
  buildRejectedWrites,
  buildSyncedWrites,
};
