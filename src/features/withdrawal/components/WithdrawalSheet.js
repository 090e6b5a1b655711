import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Banner, Button, RowGroup, Section, Sheet, Text } from '../../../components';
import { buildUpdate } from '../../../store';
import { useNow } from '../../../utils/clock';
import { useSaveWrites } from '../../sync/hooks/useSaveWrites';
import { selectTournaments } from '../../tournaments/selectors';
import { useItinerary } from '../../travel/hooks/useItinerary';
import { omitCancelled } from '../../travel/itinerary';
import { findSiblingTournaments, getPenaltyWarning } from '../withdrawalRules';
import { BookingCheckRow } from './BookingCheckRow';
import { MoveBookingsOffer } from './MoveBookingsOffer';
import { OrganizerQuestion } from './OrganizerQuestion';

export function WithdrawalSheet({ tournament, onConfirm, onClose }) {
  const saveWrites = useSaveWrites();
  const itinerary = useItinerary(tournament);
  const activeBookings = omitCancelled(itinerary);
  // Fixed when the sheet opens, so that a row stays in its position once it is checked.
  const [listedIds] = useState(() => activeBookings.map(({ id }) => id));
  const [targetTournamentId, setTargetTournamentId] = useState(null);
  const [isSaving, setIsSaving] = useState(false);
  const siblingTournaments = findSiblingTournaments(useSelector(selectTournaments), tournament);
  const isMoving = siblingTournaments.some(({ id }) => id === targetTournamentId);
  const penaltyWarning = getPenaltyWarning(tournament, useNow());
  const listedBookings = listedIds
    .map((id) => itinerary.find((item) => item.id === id))
    .filter(Boolean);

  async function moveBookings() {
    setIsSaving(true);
    const isSaved = await saveWrites(
      activeBookings.map(({ id }) =>
        buildUpdate('travelItems', id, { tournamentId: targetTournamentId }),
      ),
    );
    setIsSaving(false);
    return isSaved;
  }

  async function handleConfirm() {
    if (!isMoving || (await moveBookings())) {
      onConfirm();
    }
  }

  const footer = (
    <>
      <Button label="Yes, mark as withdrawn" isLoading={isSaving} onPress={handleConfirm} />
      <Button label="Not yet" variant="text" onPress={onClose} />
    </>
  );

  return (
    <Sheet isOpen title="Before you withdraw" footer={footer} onClose={onClose}>
      {penaltyWarning ? <Banner tone="warning" {...penaltyWarning} /> : null}
      <OrganizerQuestion sourceUrl={tournament.sourceUrl} />
      {listedBookings.length > 0 ? (
        <Section title={isMoving ? 'Bookings' : 'Still to cancel'}>
          <MoveBookingsOffer
            siblingTournaments={siblingTournaments}
            targetTournamentId={targetTournamentId}
            onChange={setTargetTournamentId}
          />
          <Text variant="secondary" color="textMuted">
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
