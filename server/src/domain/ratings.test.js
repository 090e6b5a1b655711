import { expect, it } from 'vitest';
import { normalizeRatingValue } from './ratings.js';

it.each([
  ['utr', '1', '1.00'],
  ['utr', ' 16,5 ', '16.50'],
  ['wtn', '40.99', '40.99'],
  ['usta_ranking', '#1,204', '1204'],
  ['tennis_recruiting', '5', '5'],
  ['tennis_recruiting', 'blue_chip', 'blue_chip'],
])('stores the %s value %j as %j', (system, value, expected) => {
  expect(normalizeRatingValue(system, value)).toBe(expected);
});

it.each([
  ['utr', '0.99'],
  ['utr', '16.51'],
  ['utr', '6.425'],
  ['utr', 'blue_chip'],
  ['wtn', '41'],
  ['itf_ranking', '0'],
  ['itf_ranking', '12.5'],
  ['tennis_recruiting', '6'],
])('rejects the %s value %j', (system, value) => {
  expect(normalizeRatingValue(system, value)).toBeNull();
});
