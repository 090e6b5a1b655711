import { validateChecklistItem } from '../../../server/src/domain/checklist.js';
import { buildRecordSchema } from '../../forms/buildRecordSchema';
import { isSameItem } from './checklistRules';

const LABEL_ERRORS = {
  required: 'Enter what to remember',
  duplicate: 'That’s already on the list',
};

export const toItemFields = ({ category, label }) => ({ category, label: label.trim() });

export function buildItemSchema(items) {
  return buildRecordSchema(
    (values) =>
      items.some((item) => isSameItem(item, values))
        ? [{ field: 'label', code: 'duplicate' }]
        : validateChecklistItem(values),
    ({ field, code }) => ({ name: field, message: LABEL_ERRORS[code] }),
  );
}
