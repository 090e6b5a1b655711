import { useSelector } from 'react-redux';
import { MAX_LENGTHS } from '../../../api/generated/constants';
import { FormSheet, SwitchField, TextField } from '../../../components';
import { useRecordForm } from '../../../forms/useRecordForm';
import { buildTemplateCreate, CATEGORY_LABELS, getNextSortOrder } from '../checklistRules';
import { useChecklistTemplates } from '../hooks/useChecklistTemplates';
import { buildItemSchema, toItemFields } from '../itemForm';
import { selectChecklistItems } from '../selectors';

export function ChecklistItemFormScreen({ route }) {
  const { tournamentId, category } = route.params;
  const items = useSelector((state) => selectChecklistItems(state, tournamentId));
  const { hasTemplate } = useChecklistTemplates();
  const { form, save } = useRecordForm({
    collection: 'checklistItems',
    schema: buildItemSchema(items),
    toValues: () => ({ category, label: '', shouldCreateTemplate: false }),
    toFields: toItemFields,
    buildCreateFields: () => ({ tournamentId, done: false, sortOrder: getNextSortOrder(items) }),
    toWrites: (writes, values) =>
      values.shouldCreateTemplate && !hasTemplate(values)
        ? [...writes, buildTemplateCreate(toItemFields(values))]
        : writes,
  });

  return (
    <FormSheet
      form={form}
      title={`Add to ${CATEGORY_LABELS[category]}`}
      saveLabel="Add item"
      onSave={save}
    >
      <TextField
        name="label"
        label="Item"
        placeholder="Something to pack or do"
        autoFocus
        enterKeyHint="done"
        maxLength={MAX_LENGTHS.ChecklistItem.label}
        onSubmitEditing={save}
      />
      <SwitchField
        name="shouldCreateTemplate"
        label="Keep for future tournaments"
        hint="Every tournament you add will have it"
      />
    </FormSheet>
  );
}
