import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Button, Field, Pill, PillRow } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { MapPreview } from './MapPreview';
import { PinSheet } from './PinSheet';

/** `pin` is `{ lat, lng }` or null. Without a Maps key, a pin can only be removed. */
export function PinField({ pin, onChange }) {
  const { VenueMap } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!VenueMap && !pin) {
    return null;
  }

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function confirmPin(newPin) {
    setIsSheetOpen(false);
    onChange(newPin);
  }

  return (
    <Field
      label="Map pin"
      hint={pin ? 'Directions lead to the pin.' : 'For courts that the address doesn’t find.'}
    >
      {pin ? (
        <>
          <MapPreview pin={pin} label="Open the map" onPress={openSheet} />
          <PillRow>
            {VenueMap ? (
              <Pill label="Move pin" icon="map-marker-outline" onPress={openSheet} />
            ) : null}
            <Pill label="Remove pin" icon="map-marker-off-outline" onPress={() => onChange(null)} />
          </PillRow>
        </>
      ) : (
        <Button
          isCompact
          variant="secondary"
          label="Drop a pin"
          icon="map-marker-plus-outline"
          onPress={openSheet}
        />
      )}
      {isSheetOpen ? (
        <PinSheet initialPin={pin} onConfirm={confirmPin} onClose={() => setIsSheetOpen(false)} />
      ) : null}
    </Field>
  );
}
