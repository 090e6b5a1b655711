import { useController } from 'react-hook-form';
import { MAX_LENGTHS } from '../../../api/generated/constants';
import { Field, PillGroup, TextField } from '../../../components';

const NO_MEMBER_OPTION = { value: null, label: 'No one' };

/** A payer's name and, when there are `members`, the member whose expenses default to that payer. */
export function PayerFields({ form, payer, label, hint, members }) {
  const nameField = `${payer}PayerName`;
  const { field, fieldState } = useController({ name: `${payer}PayerUserId` });
  const options = members.map(({ userId, displayName }) => ({ value: userId, label: displayName }));
  const getMemberName = (userId) => options.find(({ value }) => value === userId)?.label;

  function handleMemberChange(userId) {
    const name = form.getValues(nameField).trim();
    const hasOwnName = name !== '' && name !== getMemberName(field.value);
    if (userId && !hasOwnName) {
      form.setValue(nameField, getMemberName(userId), {
        shouldValidate: form.formState.isSubmitted,
      });
    }
    field.onChange(userId);
  }

  return (
    <>
      <TextField
        name={nameField}
        label={label}
        hint={hint}
        placeholder="Name"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_LENGTHS.CostAgreement[nameField]}
      />
      {options.length > 0 ? (
        <Field
          ref={field.ref}
          label="Linked to"
          hint="The linked member isn’t asked who paid."
          error={fieldState.error?.message}
        >
          <PillGroup
            label={`${label} is linked to`}
            options={[...options, NO_MEMBER_OPTION]}
            value={field.value}
            onChange={handleMemberChange}
          />
        </Field>
      ) : null}
    </>
  );
}
