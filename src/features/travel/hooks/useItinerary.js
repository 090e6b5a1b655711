import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { listRecords, selectAccount, selectCollection } from '../../../store';
import { getVenueTimezone } from '../../venue/location';
import { buildItinerary } from '../itinerary';

export function useItinerary(tournament) {
  const { id } = tournament;
  const timezone = useSelector((state) =>
    getVenueTimezone(tournament, selectAccount(state)?.family.timezone),
  );
  const travelItems = useSelector((state) => selectCollection(state, 'travelItems'));
  return useMemo(
    () => buildItinerary(listRecords(travelItems), { id, timezone }),
    [id, timezone, travelItems],
  );
}
