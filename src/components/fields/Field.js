import { createContext, useContext, useImperativeHandle, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

const MIN_COLUMN_WIDTH = 150;

export const ScrollToFieldContext = createContext(null);

export function FieldError({ message, style }) {
  useAnnouncement(message);
  return (
    <View style={[styles.error, style]}>
      <Icon name="alert-circle-outline" size={16} color="danger" />
      <Text role="alert" variant="secondary" weight="medium" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

/**
 * The label, hint and error around a control. `ref` takes react-hook-form's `field.ref`: when the
 * form focuses its first invalid field, a control without a keyboard is scrolled into view.
 */
export function Field({ ref, label, hint, error, children }) {
  const viewRef = useRef(null);
  const scrollToField = useContext(ScrollToFieldContext);
  useImperativeHandle(ref, () => ({ focus: () => scrollToField?.(viewRef.current) }));
  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

/** Two fields side by side, stacked on a narrow screen or with large text. */
export function FieldRow({ children: [first, second] }) {
  const columnStyle = [
    styles.column,
    { flexBasis: MIN_COLUMN_WIDTH * useWindowDimensions().fontScale },
  ];
  return (
    <View style={styles.row}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + 2 },
  error: { ...layout.row, gap: spacing.xs },
  message: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.lg },
  column: { flexGrow: 1, flexShrink: 1 },
});
