import { getPin } from '../directions';
import { useDirections } from '../hooks/useDirections';
import { MapPreview } from './MapPreview';

export function VenueMapCard({ tournament }) {
  const { openDirections } = useDirections(tournament);
  return <MapPreview pin={getPin(tournament)} label="Open in maps" onPress={openDirections} />;
}
