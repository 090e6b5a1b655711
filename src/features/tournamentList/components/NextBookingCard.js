import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon, Text } from '../../../components';
import { layout, spacing } from '../../../theme';
import { useNow } from '../../../utils/clock';
import { getCountdown } from '../../../utils/countdown';
import { formatTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/joinDetails';
import { getZoneAbbreviation } from '../../../utils/timezones';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { selectChecklistItems } from '../../checklist/selectors';
import { useDayFormat } from '../../tournaments/hooks/useDayFormat';
import { listPendingBookings } from '../../tournaments/nextItem';
import { getPhase } from '../../tournaments/phase';
import { formatRelativeDay, getBookingStart } from '../../tournaments/scheduleText';
import { formatBookingDates, getBookingTitle } from '../../travel/bookingText';
import { useCopyConfirmation } from '../../travel/hooks/useCopyConfirmation';
import { useItinerary } from '../../travel/hooks/useItinerary';
import { getAddressLocation } from '../../venue/addressLocation';
import { useCardActions } from '../hooks/useCardActions';
import { MomentCard } from './MomentCard';

const PACKED_CATEGORIES = ['equipment', 'documents'];
// On a narrower screen a flight's two times fit side by side only in smaller type.
const MIN_TITLE_WIDTH = 360;

function Endpoint({ label, instant, timezone, variant = 'title', color, align }) {
  const { is24Hour } = useTimeFormat();
  return (
    <View style={[styles.endpoint, align === 'right' && styles.arrival]}>
      <Text variant={variant} color={color} align={align}>
        {formatTime(instant, { timezone, is24Hour })}
      </Text>
      <Text variant="label" align={align}>
        {joinDetails([label, getZoneAbbreviation(timezone, instant)])}
      </Text>
    </View>
  );
}

function FlightHeadline({ booking }) {
  const variant = useWindowDimensions().width < MIN_TITLE_WIDTH ? 'headline' : 'title';
  return (
    <View style={styles.flight}>
      <Endpoint
        label={booking.departAirport}
        instant={booking.departAt}
        timezone={booking.departTimezone}
        variant={variant}
        color="accentText"
      />
      <Icon name="airplane" size={24} style={styles.airplane} />
      <Endpoint
        label={booking.arriveAirport}
        instant={booking.arriveAt}
        timezone={booking.arriveTimezone}
        variant={variant}
        align="right"
      />
    </View>
  );
}

function CarHeadline({ booking: { pickupAt, pickupTimezone } }) {
  return (
    <Endpoint label="Car pick-up" instant={pickupAt} timezone={pickupTimezone} color="accentText" />
  );
}

function HotelHeadline({ booking }) {
  return (
    <>
      <Text variant="title" color="accentText">
        {booking.name}
      </Text>
      <Text variant="label">{joinDetails(['Check-in', formatBookingDates(booking)])}</Text>
    </>
  );
}

const HEADLINES_BY_TYPE = { flight: FlightHeadline, car: CarHeadline, hotel: HotelHeadline };

/** The button that opens the checklist, or false when nothing is left or the trip has begun. */
function usePackingAction({ id: tournamentId }, isBeforeTrip) {
  const navigation = useNavigation();
  const items = useSelector((state) => selectChecklistItems(state, tournamentId));
  const itemCount = items.filter(
    ({ done, category }) => !done && PACKED_CATEGORIES.includes(category),
  ).length;
  const onPress = () => navigation.navigate('Checklist', { tournamentId });
  return isBeforeTrip && itemCount > 0 && { label: `${itemCount} left to pack`, onPress };
}

export function NextBookingCard({ booking, tournament }) {
  const now = useNow();
  const { today } = useDayFormat();
  const itinerary = useItinerary(tournament);
  const [, following] = listPendingBookings(itinerary, { tournament, now });
  const firstBooking = itinerary.find(({ isCancelled }) => !isCancelled);
  const isHotel = booking.type === 'hotel';
  const location = isHotel ? getAddressLocation(booking, tournament) : { address: '' };
  const { directions, addMatch, expense } = useCardActions(tournament, location);
  const { buttonProps: copy } = useCopyConfirmation(booking.confirmation);
  const countdown = isHotel ? null : getCountdown(booking.departAt ?? booking.pickupAt, now);
  const hasStarted = countdown?.isClosed ?? false;
  const packing = usePackingAction(tournament, firstBooking.id === booking.id && !hasStarted);
  const isPlaying = getPhase(tournament, today) === 'during';
  const actions = [
    directions,
    booking.confirmation && copy,
    packing,
    isPlaying && addMatch,
    !packing && expense,
  ];
  const { date } = getBookingStart(booking);
  const isFollowingSameDay = following && getBookingStart(following.booking).date === date;
  const Headline = HEADLINES_BY_TYPE[booking.type];
  const details = joinDetails([
    isHotel ? booking.address : getBookingTitle(booking),
    isFollowingSameDay && `then ${getBookingTitle(following.booking)}`,
  ]);
  return (
    <MomentCard
      tournament={tournament}
      overline={joinDetails([formatRelativeDay(date, today), tournament.name])}
      tag={countdown && !hasStarted ? `In ${countdown.text}` : null}
      actions={actions}
    >
      <Headline booking={booking} />
      {details ? (
        <Text variant="secondary" style={styles.details}>
          {details}
        </Text>
      ) : null}
    </MomentCard>
  );
}

const styles = StyleSheet.create({
  // With large text the arrival takes a line of its own.
  flight: { ...layout.wrapRow, columnGap: spacing.xs },
  endpoint: { flexShrink: 1, marginTop: spacing.xs },
  arrival: { marginLeft: 'auto' },
  // The glyph points up and to the right.
  airplane: { marginLeft: 'auto', transform: [{ rotate: '45deg' }] },
  details: { marginTop: spacing.xs },
});
