import { validateChecklistItem } from '../../domain/checklist.js';
import { defineResource } from '../../records/resource.js';

export const checklistTemplateResource = defineResource({
  collection: 'checklistTemplates',
  path: '/v1/checklist-templates',
  limit: 100,
  fields: ['id', 'category', 'label'],
  validate: validateChecklistItem,
});
