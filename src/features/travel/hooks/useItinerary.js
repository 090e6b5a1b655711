import { useSelector } from 'react-redux';
import { listRecords, selectCollection } from '../../../store';
import { selectVenueTimezone } from '../../venue/venueTimezone';
import { buildItinerary } from '../itinerary';

export function useItinerary(tournament) {
  const { timezone } = useSelector((state) => selectVenueTimezone(state, tournament));
  const travelItems = useSelector((state) => selectCollection(state, 'travelItems'));
  return buildItinerary(listRecords(travelItems), { id: tournament.id, timezone });
}
