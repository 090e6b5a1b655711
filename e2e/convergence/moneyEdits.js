const {
  buildPurchaseDeletion,
  buildPurchaseWrites,
  listShares,
  mergeShares,
} = require('../../src/features/expenses/purchase');
const { getAgreementId } = require('../../src/features/sharedCosts/agreementForm');
const { buildCreate, buildDelete, buildUpdate, generateId } = require('../../src/store');

const PAYERS = ['first', 'second'];
const DATE = '2027-03-10';

// At least one cent for each player's share.
const pickAmount = (random) => 100 + random.nextInteger(100_000);

function pickSharing({ random, records }) {
  return records.costAgreements.length > 0 && random.nextBoolean(0.7)
    ? { payer: random.pickItem(PAYERS), firstPayerPercent: random.nextInteger(101) }
    : { payer: null, firstPayerPercent: null };
}

/** The target of `expense`, followed by those of a random choice of the other players. */
function pickTargets({ random, records }, { playerId, tournamentId }) {
  const siblings = records.players.filter(({ id }) => id !== playerId && random.nextBoolean(0.4));
  const pickTournamentId = (id) =>
    random.pickItem([
      null,
      ...records.tournaments.filter((tournament) => tournament.playerId === id),
    ])?.id ?? null;
  return [
    { playerId, tournamentId },
    ...siblings.map(({ id }) => ({ playerId: id, tournamentId: pickTournamentId(id) })),
  ];
}

function buildNewPurchase(context, tournament) {
  const expense = {
    id: generateId(),
    playerId: tournament.playerId,
    tournamentId: tournament.id,
    amountCents: pickAmount(context.random),
    refundCents: 0,
    currency: 'USD',
    category: 'food',
    date: DATE,
    note: '',
    ...pickSharing(context),
  };
  return buildPurchaseWrites(expense, { targets: pickTargets(context, expense), savedShares: [] });
}

function buildPurchaseEdits(context, expense) {
  const { random, text, collections } = context;
  const savedShares = listShares(collections.expenses, expense);
  const purchase = mergeShares(savedShares);
  const savedTargets = savedShares.map(({ playerId, tournamentId }) => ({
    playerId,
    tournamentId,
  }));
  const buildWrites = (fields, targets = savedTargets) =>
    buildPurchaseWrites({ ...purchase, ...fields }, { targets, savedShares });
  return [
    buildWrites({ amountCents: purchase.refundCents + pickAmount(random) }),
    buildWrites({ refundCents: random.nextInteger(purchase.amountCents) }),
    buildWrites({ note: text }, pickTargets(context, expense)),
    buildWrites(pickSharing(context)),
    buildUpdate('expenses', expense.id, { refundCents: random.nextInteger(expense.amountCents) }),
    random.nextBoolean(0.5) && buildPurchaseDeletion(savedShares),
  ];
}

function buildExpenseEdits(context) {
  const { random, records } = context;
  const tournament = records.tournaments.at(-1);
  // Among the newest few, so that two devices often edit one purchase.
  const expense = random.pickItem(records.expenses.slice(-4));
  return [
    tournament && buildNewPurchase(context, tournament),
    ...(expense ? buildPurchaseEdits(context, expense) : []),
  ];
}

function buildSharedCostEdits({ random, text, records, familyId }) {
  const [agreement] = records.costAgreements;
  const firstPayerPercent = random.nextInteger(101);
  if (!agreement) {
    const names = { firstPayerName: text, secondPayerName: 'Sam' };
    return [
      buildCreate('costAgreements', { id: getAgreementId(familyId), ...names, firstPayerPercent }),
    ];
  }
  const repayment = random.pickItem(records.repayments);
  const amountCents = pickAmount(random);
  return [
    buildUpdate(
      'costAgreements',
      agreement.id,
      random.pickItem([{ firstPayerPercent }, { firstPayerName: text }]),
    ),
    buildCreate('repayments', {
      id: generateId(),
      fromPayer: 'second',
      // A repayment to oneself is rejected.
      toPayer: random.nextBoolean(0.1) ? 'second' : 'first',
      amountCents,
      date: DATE,
    }),
    repayment && buildUpdate('repayments', repayment.id, { amountCents }),
    repayment && random.nextBoolean(0.5) && buildDelete('repayments', repayment.id),
  ];
}

module.exports = { buildExpenseEdits, buildSharedCostEdits };
