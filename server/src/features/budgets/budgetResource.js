import { defineResource } from '../../records/resource.js';

export const budgetResource = defineResource({
  collection: 'budgets',
  path: '/v1/budgets',
  limit: 500,
  fields: ['id', 'playerId', 'season', 'amountCents', 'currency'],
  parents: { playerId: 'players' },
  immutableFields: ['playerId', 'season'],
  isUpsert: true,
  getDefaults: ({ family }) => ({ currency: family.currency }),
});
