import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Banner, Button, Card, RowGroup, Sheet, SwitchRow, Text } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { selectRecord } from '../../../store';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { useItinerary } from '../hooks/useItinerary';
import { formatTrip } from '../tripText';

/** Mounted only while open, so that allergies are off each time. */
export function ShareTripSheet({ tournament, onClose }) {
  const { share, reportError } = useServices();
  const { is24Hour } = useTimeFormat();
  const itinerary = useItinerary(tournament);
  const player = useSelector((state) => selectRecord(state, 'players', tournament.playerId));
  const [shouldListAllergies, setShouldListAllergies] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const message = formatTrip({ tournament, player, itinerary }, { shouldListAllergies, is24Hour });

  async function shareTrip() {
    try {
      await share.shareText({ title: tournament.name, message });
      onClose();
    } catch (error) {
      reportError(error);
      setHasFailed(true);
    }
  }

  const footer = (
    <>
      {hasFailed ? <Banner tone="danger" message="We couldn’t open sharing. Try again." /> : null}
      <Button label="Share" icon="share-variant-outline" onPress={shareTrip} />
    </>
  );

  return (
    <Sheet isOpen title="Share trip" footer={footer} onClose={onClose}>
      {player.allergies.length > 0 ? (
        <RowGroup>
          <SwitchRow
            title="Include allergies"
            subtitle={player.allergies.join(', ')}
            isOn={shouldListAllergies}
            onChange={setShouldListAllergies}
          />
        </RowGroup>
      ) : null}
      <Card>
        <Text selectable variant="secondary" color="text">
          {message}
        </Text>
      </Card>
    </Sheet>
  );
}
