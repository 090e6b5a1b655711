const { buildChecklistItems } = require('../../server/src/domain/checklist');
const builders = require('../../dev/jest/builders');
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
  const fields = { category: 'travel', date: getDateInDays(-1), note };
  return [
    builders.buildExpense({ ...fields, playerId: maya.id, amountCents: 6_051 }),
    builders.buildExpense({ ...fields, playerId: leo.id, amountCents: 6_050 }),
  ].map((share) => buildCreate('expenses', share));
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
    buildCreate('expenses', refundedExpense),
    ...buildSplitExpense(records, 'Fuel for both'),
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
    ...buildSplitExpense(records, 'Parking for both'),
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

module.exports = { buildPendingWrites, buildRejectedWrites, buildSyncedWrites };
