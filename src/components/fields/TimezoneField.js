import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { layout, spacing } from '../../theme';
import { formatZoneLabel } from '../../utils/timezoneNames';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Field } from './Field';
import { TimezoneSheet } from './TimezoneSheet';

/**
 * Holds an IANA name, or null while `defaultTimezone` applies. `date` (`YYYY-MM-DD`) selects
 * between abbreviations such as PST and PDT.
 */
export function TimezoneField({ name, label = 'Times are in', date, defaultTimezone }) {
  const { field, fieldState } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);
  const instant = date ? `${date}T12:00:00Z` : undefined;
  const timezone = field.value ?? defaultTimezone;
  const zoneLabel = formatZoneLabel(timezone, instant ?? Date.now());
  return (
    <Field ref={field.ref} error={fieldState.error?.message}>
      <View style={styles.row}>
        <Icon name="earth" size={16} color="textMuted" />
        <Text variant="secondary" style={styles.label}>
          {label}
        </Text>
        <Button
          variant="text"
          isCompact
          label={zoneLabel}
          aria-label={`${label} ${zoneLabel}`}
          trailingIcon="chevron-down"
          onPress={() => {
            Keyboard.dismiss();
            setIsOpen(true);
          }}
          style={styles.button}
        />
      </View>
      <TimezoneSheet
        isOpen={isOpen}
        value={timezone}
        instant={instant}
        onSelect={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.wrapRow, columnGap: spacing.xs, marginVertical: -spacing.sm },
  label: { flexGrow: 1 },
  button: { maxWidth: '100%' },
});
