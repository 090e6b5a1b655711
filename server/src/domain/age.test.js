import { expect, it } from 'vitest';
import { getAge } from './age.js';

it.each([
  ['2014-03-10', '2027-03-09', 12],
  ['2014-03-10', '2027-03-10', 13],
  ['2012-02-29', '2025-02-28', 12],
  ['2012-02-29', '2025-03-01', 13],
  ['2012-02-29', '2028-02-29', 16],
])('a player born on %s is, on %s, %i years old', (birthDate, today, expectedAge) => {
  expect(getAge(birthDate, today)).toBe(expectedAge);
});
