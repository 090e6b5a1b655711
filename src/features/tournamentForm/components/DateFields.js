import { useWatch } from 'react-hook-form';
import { DateField, FieldRow } from '../../../components';
import { useRevalidation } from '../../../forms/useRevalidation';

export function DateFields({ form }) {
  const { control } = form;
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  useRevalidation(form, { name: 'endDate', dependency: startDate });
  return (
    <FieldRow>
      <DateField control={control} name="startDate" label="Starts" initialDate={endDate} />
      <DateField control={control} name="endDate" label="Ends" initialDate={startDate} />
    </FieldRow>
  );
}
