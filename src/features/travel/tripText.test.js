import {
  buildCar,
  buildPlayer,
  buildTournament,
  buildTravelItem,
} from '../../../dev/jest/builders';
import { formatTrip } from './tripText';

const player = buildPlayer({ name: 'Maya', allergies: ['peanut', 'bee stings'] });
const tournament = buildTournament({ name: 'Desert Open', notes: 'Private note' });

const format = (trip, options) =>
  formatTrip({ tournament, player, itinerary: [], ...trip }, { is24Hour: false, ...options });

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-10T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

it('lists the venue, the addresses and the bookings', () => {
  const text = format({
    tournament: { ...tournament, venueName: 'Saguaro', address: '12 Main St', city: 'Tucson' },
    itinerary: [buildCar(), buildTravelItem({ address: '5 Grant Rd', confirmation: '8841' })],
  });

  expect(text).toBe(`Maya: Desert Open
Jan 23–25

Venue: Saguaro
12 Main St
Tucson

Car: Sunway Rentals
Pick-up: Fri, Jan 22 · 7:00 PM MST
Drop-off: Mon, Jan 25 · 5:00 PM MST

Hotel: Palm Court Inn
5 Grant Rd, Tucson
Check-in: Fri, Jan 22
Check-out: Mon, Jan 25
Confirmation: 8841`);
});

it('omits allergies, notes and empty paragraphs by default', () => {
  expect(format()).toBe('Maya: Desert Open\nJan 23–25');
});

it('links to the pin', () => {
  expect(format({ tournament: { ...tournament, lat: 32.2, lng: -110.9 } })).toContain(
    'Directions: https://www.google.com/maps/dir/?api=1&destination=32.200000%2C-110.900000',
  );
});

it('omits cancelled bookings', () => {
  expect(format({ itinerary: [buildCar({ isCancelled: true })] })).not.toContain('Sunway');
});

it('lists allergies on request', () => {
  expect(format({}, { shouldListAllergies: true })).toContain(
    'Maya’s allergies: peanut, bee stings',
  );
});
