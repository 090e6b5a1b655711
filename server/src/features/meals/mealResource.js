import { defineResource } from '../../records/resource.js';

export const mealResource = defineResource({
  collection: 'mealSuggestions',
  path: '/v1/meal-suggestions',
  limit: 500,
  fields: [
    'id',
    'playerId',
    'title',
    'ingredients',
    'timing',
    'avoidedAllergens',
    'checkedAllergies',
    'unsafeSiblingIds',
    'createdAt',
  ],
  parents: { playerId: 'players' },
  getDefaults: ({ now }) => ({ createdAt: now.toISOString() }),
});
