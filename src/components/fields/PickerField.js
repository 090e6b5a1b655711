import { Keyboard, StyleSheet } from 'react-native';
import { layout, sizes, spacing } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { InputFrame } from '../Input';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';

/** A field that shows `text` and opens a picker. `controller` is the result of `useController`. */
export function PickerField({
  controller: { field, fieldState },
  label,
  hint,
  icon,
  text,
  placeholder,
  numberOfLines,
  isClearable = false,
  hasChevron = false,
  onOpen,
  children,
}) {
  const hasClearButton = isClearable && Boolean(text);
  return (
    <Field ref={field.ref} label={label} hint={hint} error={fieldState.error?.message}>
      <InputFrame hasError={fieldState.invalid}>
        <Touchable
          aria-label={`${label}, ${text ?? placeholder}`}
          accessibilityHint={fieldState.error?.message}
          style={[styles.button, hasClearButton && styles.beforeClearButton]}
          onPress={() => {
            Keyboard.dismiss();
            onOpen();
          }}
        >
          {icon ? <Icon name={icon} color="textMuted" /> : null}
          <Text
            color={text ? 'text' : 'textMuted'}
            numberOfLines={numberOfLines}
            style={styles.text}
          >
            {text ?? placeholder}
          </Text>
          {hasChevron ? <Icon name="chevron-down" color="textMuted" /> : null}
        </Touchable>
        {hasClearButton ? (
          <IconButton
            icon="close"
            label={`Clear ${label.toLowerCase()}`}
            variant="plain"
            color="textMuted"
            onPress={() => field.onChange(null)}
          />
        ) : null}
      </InputFrame>
      {children}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    ...layout.row,
    flex: 1,
    gap: spacing.sm,
    minHeight: sizes.input - 2,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm,
  },
  beforeClearButton: { paddingRight: 0 },
  text: { flex: 1 },
});
