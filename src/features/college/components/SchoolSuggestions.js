import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { Pill, PillRow } from '../../../components';
import { listSchoolSuggestions } from '../contactRules';
import { selectSchools } from '../selectors';

/** Offers the schools already logged, so that a second spelling does not split a school's contacts. */
export function SchoolSuggestions({ form: { setValue } }) {
  const text = useWatch({ name: 'school' });
  const suggestions = listSchoolSuggestions(useSelector(selectSchools), text);
  return suggestions.length > 0 ? (
    <PillRow>
      {suggestions.map(({ key, name }) => (
        <Pill
          key={key}
          label={name}
          onPress={() => setValue('school', name, { shouldDirty: true, shouldValidate: true })}
        />
      ))}
    </PillRow>
  ) : null;
}
