import { StyleSheet } from 'react-native';
import { MAX_LENGTHS } from '../../../api/generated/constants';
import { Card, FieldRow, TextField } from '../../../components';
import { useRevalidation } from '../../../forms/useRevalidation';
import { spacing } from '../../../theme';
import { findAirportZone } from '../airports';
import { describeFlightTime, getArrivalDate, getLegFieldName } from '../flightLegs';
import { LocalTimeFields } from './LocalTimeFields';

const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false };

/** The fields of the form's flight at `index`. `leg` is its entry in `listLegs`. */
export function FlightLegCard({ form, leg, index, initialDate }) {
  const { departAt, departTimezone, arriveAt, arriveTimezone } = leg;
  const getName = (field) => getLegFieldName(index, field);
  useRevalidation(form, {
    name: getName('arriveAt'),
    dependency: [departAt, departTimezone, arriveTimezone].join(),
  });

  const getTextProps = (field, nextField) => ({
    name: getName(field),
    maxLength: MAX_LENGTHS.TravelItem[field],
    ...(nextField && {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(getName(nextField)),
    }),
  });

  // A known airport replaces the zone that was picked or stored for the previous one.
  const createAirportListener = (timezoneField) => (airport) => {
    if (findAirportZone(airport)) {
      form.setValue(getName(timezoneField), null, { shouldDirty: true });
    }
  };

  return (
    <Card style={styles.card}>
      <FieldRow>
        <TextField
          {...getTextProps('carrier', 'flightNumber')}
          label="Airline"
          placeholder="Like Southwest"
          autoCapitalize="words"
        />
        <TextField
          {...getTextProps('flightNumber', 'departAirport')}
          {...CODE_INPUT_PROPS}
          label="Flight number"
          placeholder="Like WN 1482"
        />
      </FieldRow>
      <FieldRow>
        <TextField
          {...getTextProps('departAirport', 'arriveAirport')}
          {...CODE_INPUT_PROPS}
          label="From"
          icon="airplane-takeoff"
          placeholder="Like SAN"
          onChangeText={createAirportListener('departTimezone')}
        />
        <TextField
          {...getTextProps('arriveAirport')}
          {...CODE_INPUT_PROPS}
          label="To"
          icon="airplane-landing"
          placeholder="Like TUS"
          onChangeText={createAirportListener('arriveTimezone')}
        />
      </FieldRow>
      <LocalTimeFields
        name={getName('departAt')}
        label="Departs"
        wallClock={departAt}
        timezone={departTimezone}
        timezoneName={getName('departTimezone')}
        timezoneLabel="Departure time is in"
        initialDate={initialDate}
        isClearable={false}
      />
      <LocalTimeFields
        name={getName('arriveAt')}
        label="Arrives"
        hint={describeFlightTime(leg)}
        wallClock={arriveAt}
        timezone={arriveTimezone}
        timezoneName={getName('arriveTimezone')}
        timezoneLabel="Arrival time is in"
        initialDate={initialDate}
        getDateForTime={departAt ? (time) => getArrivalDate(leg, time) : undefined}
        isClearable={false}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md, padding: spacing.md + 2 } });
