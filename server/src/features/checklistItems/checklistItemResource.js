import { validateChecklistItem } from '../../domain/checklist.js';
import { defineResource } from '../../records/resource.js';

export const checklistItemResource = defineResource({
  collection: 'checklistItems',
  path: '/v1/checklist-items',
  limit: 60_000,
  fields: ['id', 'tournamentId', 'category', 'label', 'done', 'sortOrder'],
  parents: { tournamentId: 'tournaments' },
  immutableFields: ['tournamentId'],
  getDefaults: () => ({ done: false, sortOrder: 0 }),
  validate: validateChecklistItem,
});
