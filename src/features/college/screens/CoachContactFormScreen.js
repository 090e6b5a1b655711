import { MAX_LENGTHS } from '../../../api/generated/constants';
import { ChoiceField, DateField, FormScreen, TextField } from '../../../components';
import { useFormPlayerId } from '../../../forms/useFormPlayerId';
import { useRecordForm } from '../../../forms/useRecordForm';
import { useToday } from '../../../utils/clock';
import { DeleteButton } from '../components/DeleteButton';
import { SchoolSuggestions } from '../components/SchoolSuggestions';
import {
  CONTACT_SCHEMA,
  describeContactError,
  toContactFields,
  toContactValues,
} from '../contactForm';
import { CONTACT_METHODS } from '../contactRules';

const METHOD_OPTIONS = Object.entries(CONTACT_METHODS).map(([value, { label, icon }]) => ({
  value,
  label,
  icon,
}));

export function CoachContactFormScreen({ route }) {
  const { contactId, rejectedWriteKey, draft } = route.params ?? {};
  const today = useToday();
  const playerId = useFormPlayerId(rejectedWriteKey);
  const { form, isNew, save, deleteRecord } = useRecordForm({
    collection: 'coachContacts',
    recordId: contactId,
    rejectedWriteKey,
    schema: CONTACT_SCHEMA,
    toValues: (contact) => toContactValues(contact ?? { ...draft, contactedOn: today }),
    toFields: toContactFields,
    buildCreateFields: () => ({ playerId }),
    describeFieldError: describeContactError,
  });

  return (
    <FormScreen
      form={form}
      title={isNew ? 'New coach contact' : 'Edit coach contact'}
      saveLabel="Save contact"
      onSave={save}
    >
      <TextField
        name="school"
        label="School"
        placeholder="College or university"
        autoCapitalize="words"
        maxLength={MAX_LENGTHS.CoachContact.school}
      />
      <SchoolSuggestions form={form} />
      <TextField
        name="coachName"
        label="Coach"
        placeholder="Optional"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_LENGTHS.CoachContact.coachName}
      />
      <ChoiceField name="method" label="How" options={METHOD_OPTIONS} />
      <DateField name="contactedOn" label="Date" maximumDate={today} />
      <TextField
        name="notes"
        label="Notes"
        placeholder="What was said, and what comes next"
        multiline
        maxLength={MAX_LENGTHS.CoachContact.notes}
      />
      {isNew ? null : <DeleteButton noun="contact" deleteRecord={deleteRecord} />}
    </FormScreen>
  );
}
