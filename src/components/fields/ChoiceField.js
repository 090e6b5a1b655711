import { useController } from 'react-hook-form';
import { PillGroup } from '../Pill';
import { Field } from './Field';

export function ChoiceField({ name, label, hint, options }) {
  const { field, fieldState } = useController({ name });
  return (
    <Field ref={field.ref} label={label} hint={hint} error={fieldState.error?.message}>
      <PillGroup label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
