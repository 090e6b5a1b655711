import { useController } from 'react-hook-form';
import { Input } from '../Input';
import { Field } from './Field';

export function TextField({ control, name, label, hint, ...inputProps }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Input
        ref={field.ref}
        aria-label={label}
        accessibilityHint={fieldState.error?.message}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        hasError={fieldState.invalid}
        {...inputProps}
      />
    </Field>
  );
}
