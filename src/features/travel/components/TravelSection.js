import { useNavigation } from '@react-navigation/native';
import { Banner, RowCard, Section } from '../../../components';
import { useItinerary } from '../hooks/useItinerary';
import { omitCancelled } from '../itinerary';
import { HotelCard } from './HotelCard';
import { TransportCard } from './TransportCard';

export function TravelSection({ tournament }) {
  const navigation = useNavigation();
  const itinerary = useItinerary(tournament);
  const uncancelledCount = tournament.status === 'withdrawn' ? omitCancelled(itinerary).length : 0;

  const openForm = (travelItemId) =>
    navigation.navigate('TravelForm', { tournamentId: tournament.id, travelItemId });

  return (
    <Section
      title="Travel"
      action={{ label: 'Add', 'aria-label': 'Add travel', onPress: () => openForm() }}
    >
      {uncancelledCount > 0 ? (
        <Banner
          tone="warning"
          title={`${uncancelledCount} still to cancel`}
          message="Open a booking to mark it cancelled."
        />
      ) : null}
      {itinerary.map((item) => {
        const BookingCard = item.type === 'hotel' ? HotelCard : TransportCard;
        return (
          <BookingCard
            key={item.id}
            item={item}
            tournament={tournament}
            onPress={() => openForm(item.id)}
          />
        );
      })}
      {itinerary.length === 0 ? (
        <RowCard
          icon="bag-suitcase-outline"
          tone="neutral"
          title="No bookings yet"
          subtitle="Add a flight, hotel or car"
          onPress={() => openForm()}
        />
      ) : null}
    </Section>
  );
}
