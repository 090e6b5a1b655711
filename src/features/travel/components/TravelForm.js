import { useWatch } from 'react-hook-form';
import { MAX_LENGTHS } from '../../../api/generated/constants';
import { ChoiceField, FormScreen, IconButton, SwitchField, TextField } from '../../../components';
import { DraftBanner } from '../../../forms/DraftBanner';
import { VenueTimezoneField } from '../../venue/components/VenueTimezoneField';
import { BOOKING_TYPES } from '../bookingText';
import { useTravelForm } from '../hooks/useTravelForm';
import { CarFields } from './CarFields';
import { FlightFields } from './FlightFields';
import { HotelFields } from './HotelFields';
import { PasteBooking } from './PasteBooking';
import { PriceField } from './PriceField';
import { VenueTimeCard } from './VenueTimeCard';

const TYPE_OPTIONS = Object.entries(BOOKING_TYPES).map(([value, type]) => ({ value, ...type }));
const FIELDS_BY_TYPE = { flight: FlightFields, hotel: HotelFields, car: CarFields };

export function TravelForm({ tournament, travelItemId, rejectedWriteKey, draft }) {
  const { form, isNew, save, hasOtherFlight, deleteBooking, draftOffer } = useTravelForm({
    tournament,
    travelItemId,
    rejectedWriteKey,
  });
  const [type, laterLegs] = useWatch({ control: form.control, name: ['type', 'laterLegs'] });
  const TypeFields = FIELDS_BY_TYPE[type];
  const noun = BOOKING_TYPES[type].label.toLowerCase();
  const legCount = type === 'flight' ? laterLegs.length + 1 : 1;

  const deleteButton = (
    <IconButton
      icon="trash-can-outline"
      label={`Delete ${noun}`}
      color="danger"
      onPress={deleteBooking}
    />
  );

  return (
    <FormScreen
      form={form}
      title={isNew ? 'New booking' : `Edit ${noun}`}
      right={isNew ? null : deleteButton}
      saveLabel={legCount > 1 ? `Save ${legCount} flights` : `Save ${noun}`}
      onSave={save}
    >
      <DraftBanner offer={draftOffer} />
      {isNew ? (
        <>
          <PasteBooking form={form} tournament={tournament} initialDraft={draft} />
          <ChoiceField name="type" label="Type" options={TYPE_OPTIONS} />
        </>
      ) : null}
      <VenueTimezoneField tournament={tournament} />
      <TypeFields form={form} tournament={tournament} hasOtherFlight={hasOtherFlight} />
      <TextField
        name="confirmation"
        label="Confirmation number"
        placeholder="As on the booking"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_LENGTHS.TravelItem.confirmation}
      />
      <PriceField form={form} />
      {type === 'flight' ? null : (
        <VenueTimeCard
          name="freeCancelUntil"
          label="Free to cancel until"
          hint="Optional. We’ll remind you a day before."
          timezoneLabel="Deadline is in"
          initialDate={tournament.startDate}
        />
      )}
      {isNew ? null : (
        <SwitchField
          name="isCancelled"
          label="Cancelled"
          hint="Turn on once you’ve cancelled this booking"
        />
      )}
    </FormScreen>
  );
}
