import { View } from 'react-native';
import { Card, ListRow } from '../../../components';
import { createThemedStyles, spacing } from '../../../theme';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { useDirections } from '../../venue/hooks/useDirections';
import {
  BOOKING_TYPES,
  formatBookingDates,
  formatBookingTimes,
  getBookingTitle,
} from '../bookingText';
import { BadgeButton } from './BadgeButton';
import { BookingStatus } from './BookingStatus';
import { ConfirmationButton } from './ConfirmationButton';

/** A hotel or a rental car. */
export function ReservationCard({ item, onPress }) {
  const styles = useStyles();
  const { is24Hour } = useTimeFormat();
  const { hasDirections, openDirections } = useDirections(item);
  const { type, confirmation, isCancelled } = item;
  const title = getBookingTitle(item);
  const shouldOfferDirections = hasDirections && !isCancelled;
  return (
    <Card style={styles.card}>
      <ListRow
        icon={BOOKING_TYPES[type].icon}
        tone={isCancelled ? 'neutral' : 'accent'}
        title={title}
        titleColor={isCancelled ? 'textMuted' : 'text'}
        subtitle={
          type === 'car' ? formatBookingTimes(item, is24Hour).join('\n') : formatBookingDates(item)
        }
        onPress={onPress}
      >
        <BookingStatus item={item} />
      </ListRow>
      {confirmation || shouldOfferDirections ? (
        <View style={styles.actions}>
          <ConfirmationButton confirmation={confirmation} />
          {shouldOfferDirections ? (
            <BadgeButton
              label="Directions"
              aria-label={`Directions to ${title}`}
              icon="near-me"
              tone="accent"
              onPress={openDirections}
            />
          ) : null}
        </View>
      ) : null}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: 0 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
