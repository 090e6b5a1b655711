import { useWatch } from 'react-hook-form';
import { RATING_SYSTEMS } from '../../../../server/src/domain/ratings.js';
import { ENUMS, MAX_LENGTHS } from '../../../api/generated/constants';
import { ChoiceField, TextField } from '../../../components';
import { getValueHint, STAR_OPTIONS } from '../ratingForm';
import { toSystemOption } from '../ratingLabels';

const SYSTEM_OPTIONS = ENUMS.Rating.system.map(toSystemOption);

export function RatingFields({ form: { setValue, clearErrors } }) {
  const system = useWatch({ name: 'system' });
  const isStarRating = system === 'tennis_recruiting';

  function prepareForSystem(newSystem) {
    // `value` is preserved when the system changes, unless either system uses stars.
    if (isStarRating !== (newSystem === 'tennis_recruiting')) {
      setValue('value', '');
    }
    clearErrors();
  }

  return (
    <>
      <ChoiceField
        name="system"
        label="System"
        options={SYSTEM_OPTIONS}
        onChange={prepareForSystem}
      />
      {isStarRating ? (
        <ChoiceField name="value" label="Rating" options={STAR_OPTIONS} />
      ) : (
        <TextField
          name="value"
          label="Rating"
          hint={getValueHint(system)}
          inputMode={RATING_SYSTEMS[system].decimalCount > 0 ? 'decimal' : 'numeric'}
          maxLength={MAX_LENGTHS.Rating.value}
        />
      )}
    </>
  );
}
