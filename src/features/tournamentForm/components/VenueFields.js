import { useController, useWatch } from 'react-hook-form';
import { MAX_LENGTHS } from '../../../api/generated/constants';
import { TextField } from '../../../components';
import { PinField } from '../../venue/components/PinField';
import { SavedTimezoneField } from '../../venue/components/SavedTimezoneField';
import { getCurrentPin } from '../tournamentForm';

export function VenueFields({ control }) {
  const address = useWatch({ control, name: 'address' });
  const { field: pinField } = useController({ control, name: 'pin' });
  const currentPin = getCurrentPin({ pin: pinField.value, address });
  const isPinCleared = Boolean(pinField.value) && !currentPin;
  return (
    <>
      <TextField
        control={control}
        name="venueName"
        label="Venue"
        icon="map-marker-outline"
        placeholder="Club or tennis center"
        autoCapitalize="words"
        maxLength={MAX_LENGTHS.Tournament.venueName}
      />
      <TextField
        control={control}
        name="address"
        label="Address"
        placeholder="For directions on the day"
        hint={isPinCleared ? 'A new address removes the old map pin.' : undefined}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_LENGTHS.Tournament.address}
      />
      <TextField
        control={control}
        name="city"
        label="City"
        placeholder="Like Tucson, AZ"
        autoCapitalize="words"
        maxLength={MAX_LENGTHS.Tournament.city}
      />
      <SavedTimezoneField control={control} />
      <PinField
        pin={currentPin}
        onChange={(pin) => pinField.onChange(pin && { ...pin, address })}
      />
    </>
  );
}
