import { validateChecklistItem } from '../../domain/checklist.js';
import { defineResource } from '../../records/resource.js';

export const checklistItemResource = defineResource({
  collection: 'checklistItems',
  path: '/v1/checklist-items',
  limit: 60_000,
  fields: ['id', 'tournamentId', 'category', 'label', 'done', 'sortOrder'],
  parents: { tournamentId: 'tournaments' },
  immutableFields: ['tournamentId'],
  // Two phones can add one trip item. The first stays, because it may since have been checked.
  isUpsert: true,
  toUpsertPatch: () => ({}),
  getDefaults: () => ({ done: false, sortOrder: 0 }),
  validate: validateChecklistItem,
});
