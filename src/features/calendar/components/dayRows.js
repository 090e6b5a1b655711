import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { isWithdrawn } from '../../../../server/src/domain/calendar.js';
import { selectAccess, selectRecord } from '../../../store';
import { joinDetails } from '../../../utils/joinDetails';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { BOOKING_TYPES, getBookingTitle } from '../../travel/bookingText';
import {
  formatDeadline,
  formatMatchLine,
  formatTournamentSpan,
  formatTravelEvent,
} from '../dayLabels';
import { ChaperoneButton } from './ChaperoneButton';
import { EventRow } from './EventRow';

// With larger text the button would squeeze the row, so the subtitle names the adult instead.
const MIN_SCALED_BUTTON_WIDTH = 280;

export function DeadlineRow({ deadline }) {
  const subtitle = formatDeadline(deadline, useTimeFormat());
  return <EventRow tournament={deadline.tournament} subtitle={subtitle} />;
}

/** @param {{event: import('../travelEvents').TravelEvent}} props */
export function TravelRow({ event }) {
  const { is24Hour } = useTimeFormat();
  const { booking } = event;
  const tournament = useSelector((state) =>
    selectRecord(state, 'tournaments', booking.tournamentId),
  );
  const { label, icon } = BOOKING_TYPES[booking.type];
  return (
    <EventRow
      tournament={tournament}
      title={getBookingTitle(booking) || label}
      subtitle={formatTravelEvent(event, is24Hour)}
      icon={icon}
    />
  );
}

/** `needsChaperone` is true while a sibling plays elsewhere and the two lack an adult each. */
export function TournamentRow({ tournament, matches, date, needsChaperone }) {
  const timeFormat = useTimeFormat();
  const hasFullAccess = useSelector(selectAccess) === 'full';
  const chaperoneName = isWithdrawn(tournament) ? '' : tournament.chaperoneName;
  const { width, fontScale } = useWindowDimensions();
  const hasRoom = width / fontScale >= MIN_SCALED_BUTTON_WIDTH;
  const hasButton = hasFullAccess && hasRoom && (chaperoneName !== '' || needsChaperone);
  return (
    <EventRow
      tournament={tournament}
      subtitle={joinDetails([
        formatTournamentSpan(tournament, date),
        tournament.city,
        !hasButton && chaperoneName && `With ${chaperoneName}`,
      ])}
      lines={matches.map((match) => formatMatchLine(match, tournament, timeFormat))}
      action={hasButton ? <ChaperoneButton tournament={tournament} /> : null}
    />
  );
}
