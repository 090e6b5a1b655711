import { validateExpense } from '../../domain/expense.js';
import { defineResource } from '../../records/resource.js';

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
  ],
  parents: { playerId: 'players', tournamentId: 'tournaments' },
  getDefaults: ({ family }) => ({
    tournamentId: null,
    refundCents: 0,
    currency: family.currency,
    note: '',
  }),
  validate: (expense, { parents }) => validateExpense(expense, parents.tournamentId),
});
