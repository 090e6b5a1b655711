import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Card, Text, TimezoneField } from '../../../components';
import { spacing } from '../../../theme';
import { selectVenueTimezone } from '../venueTimezone';

/**
 * Asks for the form's value `venueTimezone`, and renders nothing once the venue's zone is known.
 * The form starts that value from `selectVenueTimezone` and saves it with `buildVenueTimezoneWrites`.
 *
 * @param {{tournament: import('../../../api/types').Tournament}} props
 */
export function VenueTimezoneField({ tournament }) {
  const { isKnown } = useSelector((state) => selectVenueTimezone(state, tournament));
  if (isKnown) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Text variant="label">
        {`What time zone is ${tournament.city.split(',')[0].trim() || 'the venue'} in?`}
      </Text>
      <TimezoneField name="venueTimezone" label="The venue is in" date={tournament.startDate} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, padding: spacing.md + 2 } });
