import fc from 'fast-check';
import { buildExpense, buildPlayer, buildRepayment } from '../../../dev/jest/builders';
import { getPurchaseId } from '../../../server/src/domain/purchase.js';
import { getOtherPayer, PAYERS } from '../../../server/src/domain/sharedCosts.js';
import { buildCreate, buildDelete } from '../../store';
import { getWrittenExpenses, isExpenseWrite } from '../../store/expenseOverlay';
import { applyChanges, getWrittenRecords } from '../../store/overlay';
import {
  buildPurchaseDeletion,
  buildPurchaseWrites,
  listShares,
  mergeShares,
} from '../expenses/purchase';
import { listBalances, listLedgerEntries } from './ledger';

const OPTIONS = { seed: 20270110, numRuns: 300 };
const CURRENCIES = ['USD', 'EUR', 'JPY'];
const UNIT_CENTS = { USD: 1, EUR: 1, JPY: 100 };
const PLAYER_IDS = [buildPlayer().id, buildPlayer().id, buildPlayer().id];

const money = {
  currency: fc.constantFrom(...CURRENCIES),
  unitCount: fc.integer({ min: 3, max: 900_000 }),
};
const payerArbitrary = fc.constantFrom(...PAYERS);
const percentArbitrary = fc.integer({ min: 0, max: 100 });
const playerIdsArbitrary = fc.shuffledSubarray(PLAYER_IDS, { minLength: 1 });

const createStep = (type, fields) =>
  fc.record({ type: fc.constant(type), index: fc.nat(), ...fields });

const stepsArbitrary = fc.array(
  fc.oneof(
    {
      weight: 4,
      arbitrary: createStep('addExpense', {
        ...money,
        payer: payerArbitrary,
        playerIds: playerIdsArbitrary,
      }),
    },
    createStep('refundExpense', { percent: percentArbitrary }),
    createStep('splitExpense', { playerIds: playerIdsArbitrary }),
    createStep('setExpensePercent', { percent: fc.option(percentArbitrary) }),
    createStep('setFamilyPercent', { percent: percentArbitrary }),
    createStep('addRepayment', { ...money, payer: payerArbitrary }),
    createStep('deleteExpense'),
    createStep('deleteRepayment'),
    createStep('deletePlayer'),
  ),
  { maxLength: 40, size: 'max' },
);

const pickRecord = (records, index) => Object.values(records)[index % Object.keys(records).length];
const toTargets = (playerIds) => playerIds.map((playerId) => ({ playerId, tournamentId: null }));

/** Opens one of the purchases as the form does, and saves it with `getChanges` applied. */
function editPurchase({ expenses }, index, getChanges) {
  const expense = pickRecord(expenses, index);
  if (!expense) {
    return [];
  }
  const savedShares = listShares(expenses, expense);
  const purchase = mergeShares(savedShares);
  const { playerIds = savedShares.map(({ playerId }) => playerId), ...fields } =
    getChanges(purchase);
  const targets = toTargets([...new Set([expense.playerId, ...playerIds])]);
  return buildPurchaseWrites({ ...purchase, ...fields }, { targets, savedShares });
}

const WRITE_BUILDERS = {
  addExpense({ firstPayerPercent }, { currency, unitCount, payer, playerIds }) {
    const amountCents = unitCount * UNIT_CENTS[currency];
    const purchase = buildExpense({ amountCents, currency, payer, firstPayerPercent });
    return buildPurchaseWrites(purchase, { targets: toTargets(playerIds), savedShares: [] });
  },
  refundExpense: (family, { index, percent }) =>
    editPurchase(family, index, ({ amountCents, currency }) => ({
      refundCents:
        Math.floor((amountCents * percent) / 100 / UNIT_CENTS[currency]) * UNIT_CENTS[currency],
    })),
  splitExpense: (family, { index, playerIds }) =>
    editPurchase(family, index, () => ({ playerIds })),
  setExpensePercent: (family, { index, percent }) =>
    editPurchase(family, index, () => ({ firstPayerPercent: percent })),
  setFamilyPercent: () => [],
  addRepayment: (_family, { currency, unitCount, payer }) => [
    buildCreate(
      'repayments',
      buildRepayment({
        fromPayer: payer,
        toPayer: getOtherPayer(payer),
        amountCents: unitCount * UNIT_CENTS[currency],
        currency,
      }),
    ),
  ],
  deleteExpense({ expenses }, { index }) {
    const expense = pickRecord(expenses, index);
    return expense ? [buildPurchaseDeletion([expense])] : [];
  },
  deleteRepayment({ repayments }, { index }) {
    const repayment = pickRecord(repayments, index);
    return repayment ? [buildDelete('repayments', repayment.id)] : [];
  },
  deletePlayer: ({ expenses }, { index }) =>
    Object.values(expenses)
      .filter(({ playerId }) => playerId === pickRecord(PLAYER_IDS, index))
      .map(({ id }) => buildDelete('expenses', id)),
};

function applyStep(family, step) {
  const writes = WRITE_BUILDERS[step.type](family, step);
  const { expenses, repayments } = family;
  const repaymentWrites = writes.filter(({ collection }) => collection === 'repayments');
  return {
    expenses: applyChanges(expenses, getWrittenExpenses(expenses, writes.filter(isExpenseWrite))),
    repayments: applyChanges(repayments, getWrittenRecords(repayments, repaymentWrites)),
    firstPayerPercent: step.type === 'setFamilyPercent' ? step.percent : family.firstPayerPercent,
  };
}

const applySteps = (steps) =>
  steps.reduce(applyStep, { expenses: {}, repayments: {}, firstPayerPercent: 60 });

function getBalance({ expenses, repayments }, payer, currency) {
  const balances = listBalances(listLedgerEntries(expenses, repayments), payer, 'USD');
  return balances.find((balance) => balance.currency === currency)?.cents ?? 0;
}

/** What `payer` has paid out, less the exact part of the costs that is theirs to bear. */
function getUnroundedBalance({ expenses, repayments }, payer, currency) {
  const listInCurrency = (records) =>
    Object.values(records).filter((record) => record.currency === currency);
  let cents = 0;
  for (const expense of listInCurrency(expenses).filter(
    (record) => record.firstPayerPercent !== null,
  )) {
    const netCents = expense.amountCents - expense.refundCents;
    const percent = payer === 'first' ? expense.firstPayerPercent : 100 - expense.firstPayerPercent;
    cents += (expense.payer === payer ? netCents : 0) - (netCents * percent) / 100;
  }
  for (const { fromPayer, amountCents } of listInCurrency(repayments)) {
    cents += fromPayer === payer ? amountCents : -amountCents;
  }
  return cents;
}

function assertForEveryCurrency(check) {
  fc.assert(
    fc.property(stepsArbitrary, (steps) => {
      const family = applySteps(steps);
      CURRENCIES.forEach((currency) => check(family, currency));
    }),
    OPTIONS,
  );
}

it('gives the two payers equal and opposite balances', () => {
  assertForEveryCurrency((family, currency) => {
    expect(getBalance(family, 'first', currency) + getBalance(family, 'second', currency)).toBe(0);
  });
});

it.each(PAYERS)(
  'owes the %s payer what they paid beyond their part, to one unit a purchase',
  (payer) => {
    assertForEveryCurrency((family, currency) => {
      const purchaseCount = new Set(Object.values(family.expenses).map(getPurchaseId)).size;
      const difference =
        getBalance(family, payer, currency) - getUnroundedBalance(family, payer, currency);

      expect(Math.abs(difference)).toBeLessThanOrEqual(purchaseCount * UNIT_CENTS[currency]);
    });
  },
);

it('keeps the balance when an expense is split between all players', () => {
  assertForEveryCurrency((family, currency) => {
    const splitFamily = applyStep(family, {
      type: 'splitExpense',
      index: 0,
      playerIds: PLAYER_IDS,
    });

    expect(getBalance(splitFamily, 'first', currency)).toBe(getBalance(family, 'first', currency));
  });
});
