import { useWatch } from 'react-hook-form';
import { MAX_LENGTHS } from '../../../api/generated/constants';
import { TextField } from '../../../components';
import { useRevalidation } from '../../../forms/useRevalidation';
import { VenueTimeCard } from './VenueTimeCard';

export function CarFields({ form, tournament }) {
  const dependencies = useWatch({
    name: ['pickupAt', 'pickupTimezone', 'dropoffTimezone', 'venueTimezone'],
  });
  useRevalidation(form, { name: 'dropoffAt', dependency: dependencies.join() });
  return (
    <>
      <TextField
        name="company"
        label="Rental company"
        placeholder="Who you’re renting from"
        autoCapitalize="words"
        maxLength={MAX_LENGTHS.TravelItem.company}
      />
      <VenueTimeCard
        name="pickupAt"
        label="Pick-up"
        timezoneLabel="Pick-up time is in"
        initialDate={tournament.startDate}
        isClearable={false}
      />
      <VenueTimeCard
        name="dropoffAt"
        label="Drop-off"
        timezoneLabel="Drop-off time is in"
        initialDate={tournament.endDate}
        isClearable={false}
      />
    </>
  );
}
