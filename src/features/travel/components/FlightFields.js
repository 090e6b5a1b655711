import { useWatch } from 'react-hook-form';
import { MAX_LENGTHS } from '../../../api/generated/constants';
import { FieldRow, TextField } from '../../../components';
import { useRevalidation } from '../../../forms/useRevalidation';
import { LocalTimeCard } from './LocalTimeCard';

const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false };

export function FlightFields({ form, tournament }) {
  const { control } = form;
  const [departAt, ...timezones] = useWatch({
    control,
    name: ['departAt', 'departTimezone', 'arriveTimezone'],
  });
  useRevalidation(form, { name: 'arriveAt', dependency: `${departAt} ${timezones}` });
  return (
    <>
      <FieldRow>
        <TextField
          control={control}
          name="carrier"
          label="Airline"
          placeholder="Like Southwest"
          autoCapitalize="words"
          maxLength={MAX_LENGTHS.TravelItem.carrier}
        />
        <TextField
          control={control}
          name="flightNumber"
          label="Flight number"
          placeholder="Like WN 1482"
          maxLength={MAX_LENGTHS.TravelItem.flightNumber}
          {...CODE_INPUT_PROPS}
        />
      </FieldRow>
      <LocalTimeCard
        control={control}
        name="departAt"
        label="Departs"
        timezoneLabel="Departure time is in"
        initialDate={tournament.startDate}
        isClearable={false}
      >
        <TextField
          control={control}
          name="departAirport"
          label="From"
          icon="airplane-takeoff"
          placeholder="Airport, like SAN"
          maxLength={MAX_LENGTHS.TravelItem.departAirport}
          {...CODE_INPUT_PROPS}
        />
      </LocalTimeCard>
      <LocalTimeCard
        control={control}
        name="arriveAt"
        label="Arrives"
        timezoneLabel="Arrival time is in"
        initialDate={departAt?.split('T')[0] ?? tournament.startDate}
        isClearable={false}
      >
        <TextField
          control={control}
          name="arriveAirport"
          label="To"
          icon="airplane-landing"
          placeholder="Airport, like TUS"
          maxLength={MAX_LENGTHS.TravelItem.arriveAirport}
          {...CODE_INPUT_PROPS}
        />
      </LocalTimeCard>
    </>
  );
}
