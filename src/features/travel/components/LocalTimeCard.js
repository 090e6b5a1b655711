import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TIMEZONE_FIELDS_BY_INSTANT } from '../../../../server/src/domain/travelItem.js';
import { Card, DateTimeField, TimezoneField } from '../../../components';
import { spacing } from '../../../theme';

/** The instant field `name` with the picker for its zone. `children` go above them. */
export function LocalTimeCard({ control, name, timezoneLabel, children, ...dateTimeProps }) {
  const timezoneName = TIMEZONE_FIELDS_BY_INSTANT[name];
  const [wallClock, timezone] = useWatch({ control, name: [name, timezoneName] });
  return (
    <Card style={styles.card}>
      {children}
      <DateTimeField control={control} name={name} timezone={timezone} {...dateTimeProps} />
      <TimezoneField
        control={control}
        name={timezoneName}
        label={timezoneLabel}
        date={wallClock?.split('T')[0] ?? dateTimeProps.initialDate}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md, padding: spacing.md + 2 } });
