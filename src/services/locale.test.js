import { getCountry, getCurrencies } from 'react-native-localize';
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
