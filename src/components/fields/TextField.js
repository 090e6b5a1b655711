import { useController } from 'react-hook-form';
import { Input } from '../Input';
import { Field } from './Field';

export function TextField({ name, label, hint, onChangeText, ...inputProps }) {
  const { field, fieldState } = useController({ name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Input
        ref={field.ref}
        aria-label={label}
        accessibilityHint={fieldState.error?.message}
        value={field.value}
        onChangeText={(text) => {
          field.onChange(text);
          onChangeText?.(text);
        }}
        onBlur={field.onBlur}
        hasError={fieldState.invalid}
        {...inputProps}
      />
    </Field>
  );
}
