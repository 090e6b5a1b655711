import { buildMatch, buildTournament, buildTravelItem } from '../../../dev/jest/builders';
import { getDateInZone } from '../../utils/timezones';
import { findNextItem } from './nextItem';

const PHOENIX = 'America/Phoenix';
const toInstant = (wallClock) => new Date(`2027-01-${wallClock}:00-07:00`).toISOString();

const tournament = buildTournament({
  startDate: '2027-01-23',
  endDate: '2027-01-25',
  venueTimezone: PHOENIX,
  status: 'entered',
});
const laterTournament = buildTournament({
  startDate: '2027-02-13',
  endDate: '2027-02-14',
  status: 'planned',
  entryDeadline: '2027-02-01T17:00:00.000Z',
});

const buildFlight = (departure, arrival) => ({
  type: 'flight',
  departAt: toInstant(departure),
  arriveAt: toInstant(arrival),
});
const flight = buildFlight('22T17:10', '22T18:25');
const returnFlight = buildFlight('25T19:05', '25T20:20');
const car = { type: 'car', pickupAt: toInstant('22T19:00') };
const hotel = buildTravelItem({ type: 'hotel', checkIn: '2027-01-22' });

function findAt(
  wallClock,
  { matches = [], bookings = [hotel, returnFlight, car, flight], fields } = {},
) {
  const now = Date.parse(toInstant(wallClock));
  return findNextItem([{ ...tournament, ...fields }, laterTournament], {
    matchesByTournament: new Map([[tournament.id, matches]]),
    bookingsByTournament: new Map([[tournament.id, bookings]]),
    now,
    today: getDateInZone(now, PHOENIX),
  });
}

it.each([
  ['the deadline, 25 hours before the flight', '21T16:10', { kind: 'deadline' }],
  ['the flight, 23 hours before it', '21T18:10', { booking: flight }],
  ['the flight until it lands', '22T18:00', { booking: flight }],
  ['the car after the flight', '22T19:30', { booking: car }],
  ['the hotel after the car', '22T21:30', { booking: hotel }],
  ['the tournament while it is played', '23T08:00', { kind: 'tournament' }],
  ['the deadline after the tournament', '26T08:00', { kind: 'deadline' }],
])('leads with %s', (_title, wallClock, expected) => {
  expect(findAt(wallClock)).toMatchObject(expected);
});

it.each(['14:30', null])('puts today’s match at %s before the evening’s flight', (time) => {
  const match = buildMatch({ date: '2027-01-25', time });

  expect(findAt('25T10:00', { matches: [match] }).match).toBe(match);
});

describe('a morning match whose score nobody entered', () => {
  const morningMatch = buildMatch({ date: '2027-01-25', time: '09:00' });

  it('does not hide the afternoon’s match', () => {
    const match = buildMatch({ date: '2027-01-25', time: '14:30' });

    expect(findAt('25T13:00', { matches: [morningMatch, match] }).match).toBe(match);
  });

  it('does not hide the evening’s flight', () => {
    expect(findAt('25T17:00', { matches: [morningMatch] }).booking).toBe(returnFlight);
  });

  it('stays when nothing else is left that day', () => {
    expect(findAt('25T17:00', { matches: [morningMatch], bookings: [] }).match).toBe(morningMatch);
  });
});

it('skips a result and the matches of other days', () => {
  const matches = [
    buildMatch({ result: { isWin: true, ending: 'walkover', sets: [] } }),
    buildMatch({ date: '2027-01-24' }),
  ];

  expect(findAt('23T10:00', { matches }).kind).toBe('tournament');
});

it('skips a cancelled booking', () => {
  expect(findAt('22T12:00', { bookings: [{ ...flight, isCancelled: true }] }).kind).toBe(
    'deadline',
  );
});

it('skips the bookings and matches of a withdrawn tournament', () => {
  const matches = [buildMatch({ date: '2027-01-25' })];

  expect(findAt('25T10:00', { matches, fields: { status: 'withdrawn' } }).kind).toBe('deadline');
});

it('keeps the flight home from a completed tournament', () => {
  expect(findAt('25T16:00', { fields: { status: 'completed' } }).booking).toBe(returnFlight);
});

it('skips the entry deadline of a tournament that the player has entered', () => {
  const fields = { entryDeadline: toInstant('15T12:00') };

  expect(findAt('10T12:00', { fields }).tournament).toBe(laterTournament);
});
