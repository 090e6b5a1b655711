import { StyleSheet, View } from 'react-native';
import { Card, Text, Touchable } from '../../../components';
import { layout, sizes, spacing } from '../../../theme';
import { joinDetails } from '../../../utils/joinDetails';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { formatBookingDates, formatBookingTimes, getBookingTitle } from '../bookingText';
import { BookingStatus } from './BookingStatus';
import { ConfirmationButton } from './ConfirmationButton';
import { TransportRoute } from './TransportRoute';

/** A flight or a rental car. */
export function TransportCard({ item, onPress }) {
  const { is24Hour } = useTimeFormat();
  const title = getBookingTitle(item);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="secondary" style={styles.title}>
          {joinDetails([formatBookingDates(item), title])}
        </Text>
        <ConfirmationButton confirmation={item.confirmation} />
      </View>
      <Touchable
        aria-label={[title, ...formatBookingTimes(item, is24Hour)].join(', ')}
        onPress={onPress}
      >
        <TransportRoute item={item} />
      </Touchable>
      <BookingStatus item={item} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: spacing.sm + 2 },
  header: { ...layout.wrapRow, columnGap: spacing.sm, minHeight: sizes.touchTarget },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 140, paddingVertical: spacing.sm },
});
