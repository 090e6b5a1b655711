import { addMonths } from './months';

it.each([
  ['2026-12', 1, '2027-01'],
  ['2027-01', -1, '2026-12'],
])('moves from %s by %d to %s', (month, monthCount, expected) => {
  expect(addMonths(month, monthCount)).toBe(expected);
});
