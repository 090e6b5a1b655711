import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, Card, OptionSheet, Text } from '../../../components';
import { selectCollection } from '../../../store';
import { spacing } from '../../../theme';
import { useToday } from '../../../utils/clock';
import { formatDateRange } from '../../../utils/dates';
import { joinDetails } from '../../../utils/joinDetails';
import { selectActivePlayerTournaments } from '../../tournaments/selectors';
import { BOOKING_TYPES, getBookingTitle } from '../../travel/bookingText';
import { findBookingTournaments, getBookingDates } from '../bookingTrip';

const buildOption = ({ id, name, startDate, endDate, city }) => ({
  value: id,
  label: name,
  description: joinDetails([formatDateRange(startDate, endDate), city]),
});

function AddBookingButton({ booking }) {
  const navigation = useNavigation();
  const tournaments = useSelector(selectActivePlayerTournaments);
  const { candidates, match } = findBookingTournaments(tournaments, booking, useToday());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openForm = (tournamentId) =>
    navigation.navigate('TravelForm', { tournamentId, draft: booking });

  if (candidates.length === 0) {
    return (
      <Button
        isCompact
        variant="secondary"
        label="Add its tournament first"
        onPress={() => navigation.navigate('TournamentForm')}
        style={styles.button}
      />
    );
  }
  return (
    <>
      {match ? <Text variant="secondary">{`For ${match.name}`}</Text> : null}
      <Button
        isCompact
        label="Add this booking"
        onPress={() => (match ? openForm(match.id) : setIsSheetOpen(true))}
        style={styles.button}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title="Which tournament?"
        options={isSheetOpen ? candidates.map(buildOption) : []}
        onSelect={openForm}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

/** @param {{booking: import('../../../api/types').BookingDraft}} props */
export function BookingCard({ booking }) {
  const navigation = useNavigation();
  const { type, confirmation, flightNumber = '' } = booking;
  const { startDate, endDate } = getBookingDates(booking);
  // Both flights of a round trip share a confirmation number.
  const savedItem = useSelector((state) =>
    Object.values(selectCollection(state, 'travelItems')).find(
      (item) =>
        item.type === type &&
        item.confirmation === confirmation &&
        item.flightNumber === flightNumber,
    ),
  );
  return (
    <Card style={styles.card}>
      <Text variant="overline">{savedItem ? 'Saved' : 'Draft · Check before saving'}</Text>
      <Text variant="heading">{getBookingTitle(booking) || BOOKING_TYPES[type].label}</Text>
      <Text variant="secondary">
        {joinDetails([
          startDate ? formatDateRange(startDate, endDate) : 'Dates not found',
          confirmation,
        ])}
      </Text>
      {savedItem ? (
        <Button
          isCompact
          variant="secondary"
          label="Open tournament"
          onPress={() =>
            navigation.navigate('TournamentDetail', { tournamentId: savedItem.tournamentId })
          }
          style={styles.button}
        />
      ) : (
        <AddBookingButton booking={booking} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 2 }, button: { marginTop: spacing.md } });
