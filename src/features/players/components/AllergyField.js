import { useController } from 'react-hook-form';
import { capitalize } from '../../../../server/src/domain/capitalize.js';
import { MAX_LENGTHS } from '../../../api/generated/constants';
import { Field, IconButton, Input, Pill, PillRow } from '../../../components';
import { addAllergy, COMMON_ALLERGIES } from '../allergies';

export function AllergyField() {
  const { field, fieldState } = useController({ name: 'allergies' });
  const { field: typedField } = useController({ name: 'typedAllergy' });
  const allergies = field.value;

  function removeAllergy(allergy) {
    field.onChange(allergies.filter((existing) => existing !== allergy));
  }

  function addTypedAllergy() {
    field.onChange(addAllergy(allergies, typedField.value));
    typedField.onChange('');
  }

  return (
    <Field
      ref={field.ref}
      label="Allergies"
      hint="Meal suggestions leave these out."
      error={fieldState.error?.message}
    >
      <PillRow role="group" aria-label="Allergies">
        {COMMON_ALLERGIES.map((allergy) => {
          const isSelected = allergies.includes(allergy);
          return (
            <Pill
              key={allergy}
              role="checkbox"
              label={capitalize(allergy)}
              isSelected={isSelected}
              onPress={() =>
                isSelected ? removeAllergy(allergy) : field.onChange([...allergies, allergy])
              }
            />
          );
        })}
        {allergies
          .filter((allergy) => !COMMON_ALLERGIES.includes(allergy))
          .map((allergy) => (
            <Pill
              key={allergy}
              label={allergy}
              aria-label={`Remove ${allergy}`}
              trailingIcon="close"
              isSelected
              onPress={() => removeAllergy(allergy)}
            />
          ))}
      </PillRow>
      <Input
        aria-label="Another allergy"
        placeholder="Another allergy, such as kiwi"
        value={typedField.value}
        maxLength={MAX_LENGTHS.Player.allergies}
        enterKeyHint="done"
        onChangeText={typedField.onChange}
        onSubmitEditing={addTypedAllergy}
        trailing={
          <IconButton
            icon="plus"
            label="Add allergy"
            variant="plain"
            color="accentText"
            isDisabled={!typedField.value.trim()}
            onPress={addTypedAllergy}
          />
        }
      />
    </Field>
  );
}
