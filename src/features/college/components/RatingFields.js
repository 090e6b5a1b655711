import { useController } from 'react-hook-form';
import { RATING_SYSTEMS } from '../../../../server/src/domain/ratings.js';
import { ENUMS, MAX_LENGTHS } from '../../../api/generated/constants';
import { ChoiceField, Field, PillGroup, TextField } from '../../../components';
import { getValueHint, STAR_OPTIONS } from '../ratingForm';
import { toSystemOption } from '../ratingLabels';

const SYSTEM_OPTIONS = ENUMS.Rating.system.map(toSystemOption);

export function RatingFields({ form: { setValue, clearErrors } }) {
  const { field, fieldState } = useController({ name: 'system' });
  const isStarRating = field.value === 'tennis_recruiting';

  function changeSystem(system) {
    // `value` is preserved when the system changes, unless either system uses stars.
    if (isStarRating !== (system === 'tennis_recruiting')) {
      setValue('value', '');
    }
    clearErrors();
    field.onChange(system);
  }

  return (
    <>
      <Field ref={field.ref} label="System" error={fieldState.error?.message}>
        <PillGroup
          label="System"
          options={SYSTEM_OPTIONS}
          value={field.value}
          onChange={changeSystem}
        />
      </Field>
      {isStarRating ? (
        <ChoiceField name="value" label="Rating" options={STAR_OPTIONS} />
      ) : (
        <TextField
          name="value"
          label="Rating"
          hint={getValueHint(field.value)}
          inputMode={RATING_SYSTEMS[field.value].decimalCount > 0 ? 'decimal' : 'numeric'}
          maxLength={MAX_LENGTHS.Rating.value}
        />
      )}
    </>
  );
}
