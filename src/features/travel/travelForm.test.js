import { buildCar, buildFlight } from '../../../dev/jest/builders';
import { buildReturnLeg, getArrivalDate } from './flightLegs';
import { listTravelErrors, listTravelFields, toTravelFields, toTravelValues } from './travelForm';

const HOME = 'America/Los_Angeles';
const AWAY = 'America/New_York';
const trip = { homeTimezone: HOME, venueTimezone: AWAY, isReturn: false, currency: 'USD' };
const TIMES = { departAt: '2027-01-22T08:00', arriveAt: '2027-01-22T18:00' };

const buildValues = (values) => ({ ...toTravelValues(undefined, trip), ...values });

const listErrors = (values) =>
  listTravelErrors(buildValues(values)).map(({ name, message }) => [name, message]);

describe('validation', () => {
  it('accepts a westbound flight that lands at an earlier clock time', () => {
    const errors = listErrors({
      carrier: 'Delta',
      departAt: '2027-01-25T18:00',
      departTimezone: AWAY,
      arriveAt: '2027-01-25T17:50',
      arriveTimezone: 'America/Chicago',
    });

    expect(errors).toEqual([]);
  });

  it('rejects an eastbound flight that lands before it departs, at a later clock time', () => {
    const errors = listErrors({
      carrier: 'Delta',
      departAt: '2027-01-22T16:00',
      arriveAt: '2027-01-22T18:00',
    });

    expect(errors).toEqual([['arriveAt', expect.stringContaining('before the flight departs')]]);
  });

  it('rejects a check-out before the check-in', () => {
    const hotel = { type: 'hotel', name: 'Inn', checkIn: '2027-01-22', checkOut: '2027-01-21' };

    expect(listErrors(hotel)).toEqual([['checkOut', 'Check-out can’t be before check-in']]);
  });

  it('rejects a price in another currency', () => {
    expect(listErrors({ ...TIMES, carrier: 'Delta', price: '€90' })).toEqual([
      ['price', expect.stringContaining('isn’t in USD')],
    ]);
  });

  it('names each missing field of a car', () => {
    expect(listErrors({ type: 'car', company: '  ' })).toEqual([
      ['company', 'Enter the rental company'],
      ['pickupAt', 'Add the pick-up time'],
      ['dropoffAt', 'Add the drop-off time'],
    ]);
  });
});

describe('conversion', () => {
  it('holds each time as the wall clock of its own zone', () => {
    expect(toTravelValues(buildFlight(), trip)).toMatchObject({
      departAt: '2027-01-22T16:10',
      arriveAt: '2027-01-22T18:25',
    });
  });

  it('returns an unedited record’s fields unchanged', () => {
    const car = buildCar();

    expect(car).toMatchObject(toTravelFields(toTravelValues(car, trip)));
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

describe('a flight’s zones', () => {
  it.each([
    ['lead from home to the venue', {}, [HOME, AWAY]],
    ['lead home when the trip has a flight', { isReturn: true }, [AWAY, HOME]],
    [
      'follow airport codes',
      { departAirport: 'ord', arriveAirport: 'Tucson (TUS)' },
      ['America/Chicago', 'America/Phoenix'],
    ],
    ['ignore a name that starts like a code', { arriveAirport: 'San Juan' }, [HOME, AWAY]],
    [
      'keep a stated zone over the airport’s',
      { arriveAirport: 'TUS', arriveTimezone: 'UTC' },
      [HOME, 'UTC'],
    ],
  ])('%s', (_description, values, expectedZones) => {
    const fields = toTravelFields(buildValues({ ...TIMES, ...values }));

    expect([fields.departTimezone, fields.arriveTimezone]).toEqual(expectedZones);
  });
});

describe('a return flight', () => {
  const outbound = buildValues({
    ...TIMES,
    carrier: 'Delta',
    flightNumber: 'DL 1',
    departAirport: 'Home field',
    arriveAirport: 'ORD',
    confirmation: 'K7Q2PD',
  });

  it('mirrors the airports and zones, under the same confirmation', () => {
    const laterLegs = [{ ...buildReturnLeg(outbound), ...TIMES }];

    expect(listTravelFields({ ...outbound, laterLegs })[1]).toMatchObject({
      carrier: 'Delta',
      flightNumber: '',
      departAirport: 'ORD',
      departTimezone: 'America/Chicago',
      arriveAirport: 'Home field',
      arriveTimezone: HOME,
      confirmation: 'K7Q2PD',
    });
  });

  it('has its errors beside its own fields', () => {
    const errors = listErrors({ ...outbound, laterLegs: [buildReturnLeg(outbound)] });

    expect(errors.map(([name]) => name)).toEqual(['laterLegs.0.departAt', 'laterLegs.0.arriveAt']);
  });
});

it.each([
  ['an evening flight', '2027-01-22T16:10', 'America/Phoenix', '18:25', '2027-01-22'],
  ['a red-eye', '2027-01-22T22:30', AWAY, '06:45', '2027-01-23'],
  ['a flight across the date line', '2027-01-22T22:30', 'Australia/Sydney', '08:40', '2027-01-24'],
])('finds the arrival date of %s', (_description, departAt, arriveTimezone, time, expectedDate) => {
  expect(getArrivalDate({ departAt, departTimezone: HOME, arriveTimezone }, time)).toBe(
    expectedDate,
  );
});
