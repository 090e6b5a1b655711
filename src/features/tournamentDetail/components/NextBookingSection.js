import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ListRow, RowGroup, Section } from '../../../components';
import { layout, spacing } from '../../../theme';
import { joinDetails } from '../../../utils/joinDetails';
import { useDayFormat } from '../../tournaments/hooks/useDayFormat';
import { describeBookingStart } from '../../tournaments/scheduleText';
import { getBookingTitle } from '../../travel/bookingText';
import { ConfirmationButton } from '../../travel/components/ConfirmationButton';

// With less room than this, the confirmation number moves below the booking.
const MIN_SUMMARY_WIDTH = 220;

function BookingRow({ booking }) {
  const flexBasis = MIN_SUMMARY_WIDTH * useWindowDimensions().fontScale;
  const navigation = useNavigation();
  const { icon, startText } = describeBookingStart(booking, useDayFormat());
  const { id: travelItemId, tournamentId, departAirport, arriveAirport, confirmation } = booking;
  const airports = departAirport && arriveAirport && `${departAirport} to ${arriveAirport}`;
  return (
    <View style={styles.row}>
      <View style={[styles.summary, { flexBasis }]}>
        <ListRow
          icon={icon}
          title={startText}
          subtitle={joinDetails([airports, getBookingTitle(booking)])}
          hasChevron={false}
          onPress={() => navigation.navigate('TravelForm', { tournamentId, travelItemId })}
        />
      </View>
      <View style={styles.confirmation}>
        <ConfirmationButton confirmation={confirmation} />
      </View>
    </View>
  );
}

/** Travel while the tournament is being played: the next booking, with the others a tap away. */
export function NextBookingSection({ booking, bookingCount }) {
  const navigation = useNavigation();
  const { tournamentId } = booking;
  const allAction = {
    label: `All ${bookingCount}`,
    'aria-label': 'All bookings',
    onPress: () => navigation.navigate('TournamentSection', { tournamentId, section: 'travel' }),
  };
  return (
    <Section title="Travel" action={allAction}>
      <RowGroup>
        <BookingRow booking={booking} />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.wrapRow, justifyContent: 'flex-end' },
  summary: { flexGrow: 1, flexShrink: 1 },
  confirmation: { paddingRight: spacing.md },
});
