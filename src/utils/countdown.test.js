import { getCountdown } from './countdown';

const DEADLINE = '2027-01-14T23:59:00.000Z';
const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

const getCountdownWith = (remainingMs) =>
  getCountdown(DEADLINE, Date.parse(DEADLINE) - remainingMs);

test.each([
  [102 * HOUR_MS + 59 * MINUTE_MS, '4d 6h'],
  [24 * HOUR_MS, '1d 0h'],
  [24 * HOUR_MS - 1, '23h 59m'],
  [4 * HOUR_MS, '4h'],
  [25 * MINUTE_MS, '25m'],
  [1, '0m'],
])('rounds %i ms down to %s', (remainingMs, expectedText) => {
  expect(getCountdownWith(remainingMs).text).toBe(expectedText);
});

test('is urgent only under 24 hours', () => {
  expect(getCountdownWith(24 * HOUR_MS).isUrgent).toBe(false);
  expect(getCountdownWith(24 * HOUR_MS - 1).isUrgent).toBe(true);
});

test('is soon only under 72 hours', () => {
  expect(getCountdownWith(72 * HOUR_MS).isSoon).toBe(false);
  expect(getCountdownWith(72 * HOUR_MS - 1).isSoon).toBe(true);
});

test('is closed from the instant of the deadline', () => {
  expect(getCountdownWith(0)).toEqual({
    text: 'Closed',
    isClosed: true,
    isUrgent: false,
    isSoon: false,
  });
});
