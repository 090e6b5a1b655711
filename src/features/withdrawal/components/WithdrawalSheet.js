import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Banner, Button, RowGroup, Section, Sheet, Text } from '../../../components';
import { buildUpdate } from '../../../store';
import { useNow } from '../../../utils/clock';
import { selectTournaments } from '../../tournaments/selectors';
import { useItinerary } from '../../travel/hooks/useItinerary';
import { omitCancelled } from '../../travel/itinerary';
import { useRefunds } from '../hooks/useRefunds';
import { findSiblingTournaments, getPenaltyWarning } from '../withdrawalRules';
import { BookingCheckRow } from './BookingCheckRow';
import { MoveBookingsOffer } from './MoveBookingsOffer';
import { OrganizerQuestion } from './OrganizerQuestion';
import { RefundQuestion } from './RefundQuestion';

/** `onConfirm` receives the writes of refunds and moved bookings, which can be none. */
export function WithdrawalSheet({ tournament, onConfirm, onClose }) {
  const itinerary = useItinerary(tournament);
  const activeBookings = omitCancelled(itinerary);
  // Fixed when the sheet opens, so that a row stays in its position once it is checked.
  const [listedIds] = useState(() => activeBookings.map(({ id }) => id));
  const [targetTournamentId, setTargetTournamentId] = useState(null);
  const siblingTournaments = findSiblingTournaments(useSelector(selectTournaments), tournament);
  const isMoving = siblingTournaments.some(({ id }) => id === targetTournamentId);
  const penaltyWarning = getPenaltyWarning(tournament, useNow());
  const { refundQuestions, submitRefunds } = useRefunds(tournament.id);
  const listedBookings = listedIds
    .map((id) => itinerary.find((item) => item.id === id))
    .filter(Boolean);

  function handleConfirm() {
    const refundWrites = submitRefunds();
    const moveWrites = (isMoving ? activeBookings : []).map(({ id }) =>
      buildUpdate('travelItems', id, { tournamentId: targetTournamentId }),
    );
    if (refundWrites) {
      onConfirm([...refundWrites, ...moveWrites]);
    }
  }

  const footer = (
    <>
      <Button label="Yes, mark as withdrawn" onPress={handleConfirm} />
      <Button label="Not yet" variant="text" onPress={onClose} />
    </>
  );

  return (
    <Sheet isOpen title="Before you withdraw" footer={footer} onClose={onClose}>
      {penaltyWarning ? <Banner tone="warning" {...penaltyWarning} /> : null}
      <OrganizerQuestion tournament={tournament} />
      {refundQuestions.map((question) => (
        <RefundQuestion key={question.shares[0].id} {...question} />
      ))}
      {listedBookings.length > 0 ? (
        <Section title={isMoving ? 'Bookings' : 'Still to cancel'}>
          <MoveBookingsOffer
            siblingTournaments={siblingTournaments}
            targetTournamentId={targetTournamentId}
            onChange={setTargetTournamentId}
          />
          <Text variant="secondary">
            Check off each booking that you’ve cancelled with the company.
          </Text>
          <RowGroup>
            {listedBookings.map((item) => (
              <BookingCheckRow key={item.id} item={item} />
            ))}
          </RowGroup>
        </Section>
      ) : null}
    </Sheet>
  );
}
