import { useWatch } from 'react-hook-form';
import { DateField } from '../../../components';
import { formatFullDate, getDateParts } from '../../../utils/dates';
import { useDivisionLabel } from '../hooks/useDivisionLabel';

// The picker opens near a junior's birth year, not on today.
const TYPICAL_AGE = 12;

export function BirthDateField({ today }) {
  const divisionLabel = useDivisionLabel(useWatch({ name: 'birthDate' }));
  return (
    <DateField
      name="birthDate"
      label="Date of birth"
      hint={divisionLabel ? `USTA ${divisionLabel}` : undefined}
      initialDate={`${getDateParts(today).year - TYPICAL_AGE}-01-01`}
      maximumDate={today}
      formatValue={formatFullDate}
    />
  );
}
