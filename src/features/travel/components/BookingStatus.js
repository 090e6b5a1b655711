import { StyleSheet, View } from 'react-native';
import { Badge, Text, WaitingToSync } from '../../../components';
import { spacing } from '../../../theme';
import { useNow } from '../../../utils/clock';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { describeFreeCancellation } from '../bookingText';

/** Whichever applies of: the cancellation deadline, Cancelled, and Waiting to sync. */
export function BookingStatus({ item }) {
  const { is24Hour } = useTimeFormat();
  const cancellation = describeFreeCancellation(item, { now: useNow(), is24Hour });
  return (
    <View style={styles.row}>
      {cancellation ? (
        <Text variant="secondary" style={styles.text}>
          {cancellation.text}
        </Text>
      ) : null}
      {cancellation?.badge ? (
        <Badge icon="timer-outline" style={styles.badge} {...cancellation.badge} />
      ) : null}
      {item.isCancelled ? <Badge label="Cancelled" tone="danger" style={styles.badge} /> : null}
      <WaitingToSync id={item.id} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs + 2 },
  text: { width: '100%' },
  badge: { marginTop: spacing.xs + 2 },
});
