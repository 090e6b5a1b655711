import { validateExpense } from '../../domain/expense.js';
import { defineResource } from '../../records/resource.js';
import { createPayerCheck } from '../sharedCosts/payerChecks.js';
import { inheritPurchaseFields, mergeUndoneSplit, propagatePurchaseFields } from './splitShares.js';

export const expenseResource = defineResource({
  collection: 'expenses',
  path: '/v1/expenses',
  limit: 20_000,
  fields: [
    'id',
    'playerId',
    'tournamentId',
    'amountCents',
    'refundCents',
    'currency',
    'category',
    'date',
    'note',
    'splitId',
    'payer',
    'firstPayerPercent',
  ],
  parents: { playerId: 'players', tournamentId: 'tournaments' },
  // Two phones can log one fee or booking. The first stays, because it may since have been split or
  // refunded. A share of a split is replaced, so that it agrees with the shares sent with it.
  isUpsert: true,
  toUpsertPatch: (input) => (input.splitId ? input : {}),
  getDefaults: ({ family }) => ({
    tournamentId: null,
    refundCents: 0,
    currency: family.currency,
    note: '',
    splitId: null,
    payer: null,
    firstPayerPercent: null,
  }),
  validate: (expense, { parents }) => validateExpense(expense, parents.tournamentId),
  beforeSave: [createPayerCheck('payer')],
  afterSave: [inheritPurchaseFields, propagatePurchaseFields, mergeUndoneSplit],
});
