import { buildTournament } from '../../../dev/jest/builders';
import { guessCityTimezone } from './cityTimezone';
import { findVenueTimezone } from './venueTimezone';

const HOME = 'America/Los_Angeles';

const findZone = (fields, ...others) =>
  findVenueTimezone(buildTournament({ timezone: 'America/New_York', ...fields }), {
    tournaments: others.map((other) => buildTournament(other)),
    familyTimezone: HOME,
  });

test.each([
  ['Tucson', 'America/Phoenix'],
  ['Flagstaff AZ', 'America/Phoenix'],
  ['Portland, Maine', 'America/New_York'],
  ['Paris, TX', 'America/Chicago'],
  ['El Paso, Texas', 'America/Denver'],
  ['Vancouver, WA', 'America/Los_Angeles'],
  ['San José, Costa Rica', 'America/Costa_Rica'],
  ['Madrid, Spain', 'Europe/Madrid'],
  ['Tbilisi, Georgia', 'Asia/Tbilisi'],
  ['Macon, Georgia', 'America/New_York'],
  ['Toronto', 'America/Toronto'],
  ['Springs', undefined],
  ['', undefined],
])('guesses that "%s" is in %s', (city, expectedZone) => {
  expect(guessCityTimezone(city)).toBe(expectedZone);
});

test('takes the zone of another tournament in the same city', () => {
  const earlier = { city: 'Sierra Vista', venueTimezone: 'America/Phoenix' };

  expect(findZone({ city: 'Sierra Vista, AZ' }, earlier)).toEqual({
    timezone: 'America/Phoenix',
    isKnown: true,
  });
});

test('does not take the zone of a city of the same name in another state', () => {
  const earlier = { city: 'Portland, OR', venueTimezone: HOME };

  expect(findZone({ city: 'Portland, ME' }, earlier).isKnown).toBe(false);
});

test('does not take the zone of another tournament without a city', () => {
  expect(findZone({ city: '' }, { city: '', venueTimezone: HOME }).isKnown).toBe(false);
});

test('offers the city’s zone rather than the deadlines’', () => {
  expect(findZone({ city: 'Tucson, AZ' })).toEqual({ timezone: 'America/Phoenix', isKnown: false });
});

test.each([
  ['America/New_York', HOME],
  ['UTC', HOME],
  ['America/Chicago', 'America/Chicago'],
])('without a city, and with deadlines in %s, offers %s', (timezone, expectedZone) => {
  expect(findZone({ city: '', timezone }).timezone).toBe(expectedZone);
});
