import { View } from 'react-native';
import { Card, ListRow } from '../../../components';
import { createThemedStyles, spacing } from '../../../theme';
import { useDirections } from '../../venue/hooks/useDirections';
import { BOOKING_TYPES, formatBookingDates } from '../bookingText';
import { getAddressLocation } from '../../venue/addressLocation';
import { BadgeButton } from './BadgeButton';
import { BookingStatus } from './BookingStatus';
import { ConfirmationButton } from './ConfirmationButton';

export function HotelCard({ item, tournament, onPress }) {
  const styles = useStyles();
  const { hasDirections, openDirections } = useDirections(getAddressLocation(item, tournament));
  const { name, confirmation, isCancelled } = item;
  const shouldOfferDirections = hasDirections && !isCancelled;
  return (
    <Card style={styles.card}>
      <ListRow
        icon={BOOKING_TYPES.hotel.icon}
        tone={isCancelled ? 'neutral' : 'accent'}
        title={name}
        titleColor={isCancelled ? 'textMuted' : 'text'}
        subtitle={formatBookingDates(item)}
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
              aria-label={`Directions to ${name}`}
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
