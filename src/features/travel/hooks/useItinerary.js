import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectCollection } from '../../../store';
import { buildItinerary } from '../itinerary';

export function useItinerary({ id, timezone }) {
  const travelItems = useSelector((state) => selectCollection(state, 'travelItems'));
  return useMemo(
    () => buildItinerary(Object.values(travelItems), { id, timezone }),
    [id, timezone, travelItems],
  );
}
