import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { guessCityTimezone } from '../../venue/cityTimezone';
import { selectVenueTimezone } from '../../venue/venueTimezone';
import { findAirportZone } from '../airports';

/** Where the tournament's city does not tell the venue's zone, offers that of `airport`. */
export function useAirportZoneOffer({ getFieldState, setValue }, { tournament, airport }) {
  const { isKnown } = useSelector((state) => selectVenueTimezone(state, tournament));
  const offeredZone = !isKnown && !guessCityTimezone(tournament.city) && findAirportZone(airport);

  useEffect(() => {
    if (offeredZone && !getFieldState('venueTimezone').isDirty) {
      setValue('venueTimezone', offeredZone);
    }
  }, [getFieldState, offeredZone, setValue]);
}
