import { getCountry, getCurrencies, getTimeZone, uses24HourClock } from 'react-native-localize';
import { locale } from './locale';

jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));

test.each([
  ['US', 0],
  ['GB', 1],
  ['EG', 6],
])('starts the week in %s on weekday %i', (country, expected) => {
  getCountry.mockReturnValueOnce(country);

  expect(locale.getFirstWeekday()).toBe(expected);
});

test('returns the preferred currency', () => {
  getCurrencies.mockReturnValueOnce(['CAD', 'USD']);

  expect(locale.getCurrency()).toBe('CAD');
});

test('falls back to USD when the region has no currency', () => {
  getCurrencies.mockReturnValueOnce([]);

  expect(locale.getCurrency()).toBe('USD');
});

test("returns the phone's time zone", () => {
  getTimeZone.mockReturnValueOnce('America/Chicago');

  expect(locale.getTimezone()).toBe('America/Chicago');
});

test("returns the phone's clock format", () => {
  uses24HourClock.mockReturnValueOnce(false);

  expect(locale.is24HourClock()).toBe(false);
});
