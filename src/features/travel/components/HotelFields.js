import { useWatch } from 'react-hook-form';
import { MAX_LENGTHS } from '../../../api/generated/constants';
import { DateField, FieldRow, TextField } from '../../../components';
import { useRevalidation } from '../../../forms/useRevalidation';

export function HotelFields({ form, tournament: { startDate, endDate } }) {
  const { control } = form;
  useRevalidation(form, { name: 'checkOut', dependency: useWatch({ control, name: 'checkIn' }) });
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Hotel name"
        placeholder="Where you’re staying"
        autoCapitalize="words"
        maxLength={MAX_LENGTHS.TravelItem.name}
      />
      <TextField
        control={control}
        name="address"
        label="Hotel address"
        icon="map-marker-outline"
        placeholder="For directions"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_LENGTHS.TravelItem.address}
      />
      <FieldRow>
        <DateField control={control} name="checkIn" label="Check-in" initialDate={startDate} />
        <DateField control={control} name="checkOut" label="Check-out" initialDate={endDate} />
      </FieldRow>
    </>
  );
}
