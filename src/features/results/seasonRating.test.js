import { buildRating } from '../../../dev/jest/builders';
import { getSeasonRating } from './seasonRating';

const ratings = [
  buildRating({ value: '5.00', recordedOn: '2026-03-01' }),
  buildRating({ value: '5.61', recordedOn: '2026-12-01' }),
  buildRating({ value: '6.42', recordedOn: '2027-05-01' }),
];

it.each([
  ['the last rating of the season before', 2027, '6.42', '0.81'],
  ['the first rating in a first season', 2026, '5.61', '0.61'],
])('measures from %s', (_description, season, value, amount) => {
  expect(getSeasonRating(ratings, season)).toMatchObject({ rating: { value }, change: { amount } });
});

it('has no change in a season without a rating', () => {
  expect(getSeasonRating(ratings, 2028).change).toBeNull();
});

it('is null before the first rating', () => {
  expect(getSeasonRating(ratings, 2025)).toBeNull();
});
