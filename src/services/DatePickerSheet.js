import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Sheet } from '../components';
import { useTheme } from '../theme';
import { locale } from './locale';
import { formatPickerValue, toPickerProps } from './pickerValues';

/**
 * iOS has no picker dialog, so its inline picker is shown in a sheet.
 *
 * @param {import('./types').DatePickerProps} props
 */
export function DatePickerSheet({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}) {
  const { colors, isDark } = useTheme();
  // Stored by mode, because a caller may switch from date to time without a remount.
  const [selections, setSelections] = useState({});
  const selection = selections[mode] ?? value;
  const pickerProps = toPickerProps(
    { mode, value: selection, minimumDate, maximumDate },
    locale.getTimezone(),
  );

  function handleValueChange(_event, date) {
    setSelections({ ...selections, [mode]: formatPickerValue(pickerProps, date) });
  }

  function handleDone() {
    onConfirm(formatPickerValue(pickerProps, pickerProps.value));
  }

  return (
    <Sheet
      isOpen
      title={title}
      onClose={onDismiss}
      footer={<Button label="Done" onPress={handleDone} />}
    >
      <DateTimePicker
        key={mode}
        {...pickerProps}
        accessibilityLabel={title}
        display={mode === 'date' ? 'inline' : 'spinner'}
        accentColor={colors.accentText}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.picker}
        onValueChange={handleValueChange}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
