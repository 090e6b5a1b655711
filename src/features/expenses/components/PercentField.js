import { useWatch } from 'react-hook-form';
import { TextField } from '../../../components';
import { parsePercent } from '../percentRules';

/** Edits the form's `firstPayerPercent`, and shows what that leaves for the second payer. */
export function PercentField({ firstName, secondName }) {
  const percent = parsePercent(useWatch({ name: 'firstPayerPercent' }));
  return (
    <TextField
      name="firstPayerPercent"
      label={`${firstName}’s percentage`}
      hint={
        percent === null
          ? undefined
          : `${firstName} pays ${percent}% and ${secondName} ${100 - percent}%.`
      }
      icon="percent-outline"
      inputMode="numeric"
      selectTextOnFocus
    />
  );
}
