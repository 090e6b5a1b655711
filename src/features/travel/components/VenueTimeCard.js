import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TIMEZONE_FIELDS_BY_INSTANT } from '../../../../server/src/domain/travelItem.js';
import { Card } from '../../../components';
import { spacing } from '../../../theme';
import { LocalTimeFields } from './LocalTimeFields';

/** The instant field `name` of a hotel or a car. It is in the venue's zone unless another is set. */
export function VenueTimeCard({ name, ...fieldProps }) {
  const timezoneName = TIMEZONE_FIELDS_BY_INSTANT[name];
  const [wallClock, timezone, venueTimezone] = useWatch({
    name: [name, timezoneName, 'venueTimezone'],
  });
  return (
    <Card style={styles.card}>
      <LocalTimeFields
        name={name}
        timezoneName={timezoneName}
        wallClock={wallClock}
        timezone={timezone ?? venueTimezone}
        {...fieldProps}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md, padding: spacing.md + 2 } });
