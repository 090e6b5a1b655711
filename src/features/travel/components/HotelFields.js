import { useWatch } from 'react-hook-form';
import { MAX_LENGTHS } from '../../../api/generated/constants';
import { DateField, FieldRow, TextField } from '../../../components';
import { useRevalidation } from '../../../forms/useRevalidation';

export function HotelFields({ form, tournament: { startDate, endDate } }) {
  useRevalidation(form, { name: 'checkOut', dependency: useWatch({ name: 'checkIn' }) });
  return (
    <>
      <TextField
        name="name"
        label="Hotel name"
        placeholder="Where you’re staying"
        autoCapitalize="words"
        maxLength={MAX_LENGTHS.TravelItem.name}
      />
      <TextField
        name="address"
        label="Hotel address"
        icon="map-marker-outline"
        placeholder="For directions"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_LENGTHS.TravelItem.address}
      />
      <FieldRow>
        <DateField name="checkIn" label="Check-in" initialDate={startDate} />
        <DateField name="checkOut" label="Check-out" initialDate={endDate} />
      </FieldRow>
    </>
  );
}
