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
  // Earlier releases can create one fee or booking twice. The first stays, because it may since
  // have been changed. A share of a split is replaced, to agree with the shares sent with it.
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
