import { buildCar, buildFlight, buildTournament } from '../../../dev/jest/builders';
import {
  getDefaultTimezones,
  getDraftValues,
  toTravelFields,
  toTravelValues,
  travelSchema,
} from './travelForm';

const HOME = 'America/Los_Angeles';
const AWAY = 'America/New_York';
const trip = { tournament: buildTournament({ venueTimezone: AWAY }), familyTimezone: HOME };
const defaultTimezones = getDefaultTimezones({ ...trip, itinerary: [] });

const buildValues = (values) => ({ ...toTravelValues(undefined, defaultTimezones), ...values });

const listErrors = (values) =>
  travelSchema.validate(buildValues(values), { abortEarly: false }).then(
    () => [],
    (error) => error.inner.map(({ path, message }) => [path, message]),
  );

describe('validation', () => {
  it('accepts a westbound flight that lands at an earlier clock time', async () => {
    const errors = await listErrors({
      carrier: 'Delta',
      departAt: '2027-01-25T18:00',
      departTimezone: AWAY,
      arriveAt: '2027-01-25T17:50',
      arriveTimezone: 'America/Chicago',
    });

    expect(errors).toEqual([]);
  });

  it('rejects an eastbound flight that lands before it departs, at a later clock time', async () => {
    const errors = await listErrors({
      carrier: 'Delta',
      departAt: '2027-01-22T16:00',
      arriveAt: '2027-01-22T18:00',
    });

    expect(errors).toEqual([['arriveAt', expect.stringContaining('before the flight departs')]]);
  });

  it('rejects a check-out before the check-in', async () => {
    const hotel = { type: 'hotel', name: 'Inn', checkIn: '2027-01-22', checkOut: '2027-01-21' };

    expect(await listErrors(hotel)).toEqual([['checkOut', 'Check-out can’t be before check-in']]);
  });

  it('names each missing field of a car', async () => {
    expect(await listErrors({ type: 'car', company: '  ' })).toEqual([
      ['company', 'Enter the rental company'],
      ['pickupAt', 'Add the pick-up time'],
      ['dropoffAt', 'Add the drop-off time'],
    ]);
  });
});

describe('conversion', () => {
  it('holds each time as the wall clock of its own zone', () => {
    expect(toTravelValues(buildFlight(), defaultTimezones)).toMatchObject({
      departAt: '2027-01-22T16:10',
      arriveAt: '2027-01-22T18:25',
    });
  });

  it('returns an unedited record’s fields unchanged', () => {
    const car = buildCar();

    expect(car).toMatchObject(toTravelFields(toTravelValues(car, defaultTimezones)));
  });

  it('drops what was entered for another type', () => {
    const values = buildValues({ type: 'hotel', carrier: 'Delta', departAt: '2027-01-22T16:00' });

    expect(toTravelFields(values)).toMatchObject({
      carrier: '',
      departAt: null,
      departTimezone: null,
    });
  });
});

describe('default zones', () => {
  it('has the first flight leave from home', () => {
    expect(defaultTimezones).toMatchObject({ departTimezone: HOME, arriveTimezone: AWAY });
  });

  it('uses the family’s zone when the deadlines are in GMT', () => {
    const tournament = buildTournament({ timezone: 'UTC', city: '' });

    expect(getDefaultTimezones({ ...trip, tournament, itinerary: [] })).toMatchObject({
      arriveTimezone: HOME,
      freeCancelTimezone: HOME,
    });
  });

  it('has a further flight return home', () => {
    expect(getDefaultTimezones({ ...trip, itinerary: [buildFlight()] })).toMatchObject({
      departTimezone: AWAY,
      arriveTimezone: HOME,
    });
  });
});

it('clears the values of an earlier pasted booking', () => {
  const previousDraft = { type: 'hotel', name: 'Inn', confirmation: '8841' };

  expect(getDraftValues({ type: 'hotel', name: 'Lodge' }, previousDraft)).toEqual({
    type: 'hotel',
    name: 'Lodge',
    confirmation: '',
  });
});
