import { StyleSheet, View } from 'react-native';
import { CheckRow } from '../../../components';
import { useSaveWrites } from '../../../hooks/useSaveWrites';
import { buildUpdate } from '../../../store';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/joinDetails';
import { BOOKING_TYPES, formatBookingDates, getBookingTitle } from '../../travel/bookingText';
import { BookingStatus } from '../../travel/components/BookingStatus';
import { ConfirmationButton } from '../../travel/components/ConfirmationButton';

// The row's padding, check mark and gap.
const TEXT_INDENT = 56;

/** Saves at once: the booking is cancelled whether or not the withdrawal is confirmed. */
export function BookingCheckRow({ item }) {
  const saveWrites = useSaveWrites();
  return (
    <>
      <CheckRow
        title={getBookingTitle(item)}
        subtitle={joinDetails([BOOKING_TYPES[item.type].label, formatBookingDates(item)])}
        accessibilityHint="Marks this booking as cancelled"
        isChecked={item.isCancelled}
        onChange={(isCancelled) =>
          saveWrites([buildUpdate('travelItems', item.id, { isCancelled })])
        }
        style={item.confirmation ? styles.aboveConfirmation : null}
      >
        <BookingStatus item={item} />
      </CheckRow>
      <View style={styles.confirmation}>
        <ConfirmationButton confirmation={item.confirmation} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  aboveConfirmation: { paddingBottom: 0 },
  confirmation: { alignItems: 'flex-start', paddingLeft: TEXT_INDENT, paddingRight: spacing.lg },
});
