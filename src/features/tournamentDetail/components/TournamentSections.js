import { useSelector } from 'react-redux';
import { addDays } from '../../../../server/src/domain/dates.js';
import { useClockValue, useToday } from '../../../utils/clock';
import { isActive } from '../../tournaments/deadlines';
import { selectTournamentMatches } from '../../tournaments/matchSelectors';
import { listPendingBookings } from '../../tournaments/nextItem';
import { getPhase } from '../../tournaments/phase';
import { useItinerary } from '../../travel/hooks/useItinerary';
import { getLayout } from '../sections';
import { FoldedSections } from './FoldedSections';
import { NextBookingSection } from './NextBookingSection';
import { OpenSection } from './OpenSection';

export function TournamentSections({ tournament, hasFullAccess }) {
  const today = useToday();
  const hasMatches = useSelector(
    (state) => selectTournamentMatches(state, tournament.id).length > 0,
  );
  const itinerary = useItinerary(tournament);
  const nextBookingId = useClockValue(
    (now) => listPendingBookings(itinerary, { tournament, now })[0]?.booking.id,
  );
  const nextBooking = itinerary.find(({ id }) => id === nextBookingId);
  const { open, folded } = getLayout(getPhase(tournament, today), {
    hasFullAccess,
    isDrawOut: hasMatches || (isActive(tournament) && tournament.startDate === addDays(today, 1)),
    hasNextBooking: Boolean(nextBooking),
  });
  return (
    <>
      {open.map((name) =>
        name === 'nextBooking' ? (
          <NextBookingSection key={name} booking={nextBooking} bookingCount={itinerary.length} />
        ) : (
          <OpenSection key={name} name={name} tournament={tournament} />
        ),
      )}
      <FoldedSections names={folded} tournament={tournament} />
    </>
  );
}
