import { useController } from 'react-hook-form';
import { PillGroup } from '../Pill';
import { Field } from './Field';

/** A labeled choice whose value is not in a form. */
export function PillField({ ref, label, hint, error, ...groupProps }) {
  return (
    <Field ref={ref} label={label} hint={hint} error={error}>
      <PillGroup label={label} {...groupProps} />
    </Field>
  );
}

/** `onChange` is called before the form takes the new value. */
export function ChoiceField({ name, onChange, ...fieldProps }) {
  const { field, fieldState } = useController({ name });
  return (
    <PillField
      ref={field.ref}
      error={fieldState.error?.message}
      value={field.value}
      onChange={(value) => {
        onChange?.(value);
        field.onChange(value);
      }}
      {...fieldProps}
    />
  );
}
