import {
  formatClockTime,
  formatDate,
  formatDateRange,
  formatInstant,
  formatWeekdayDate,
} from './dates';

const LOS_ANGELES = { timezone: 'America/Los_Angeles', is24Hour: false };

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

test('does not shift a calendar date with the zone of the process', () => {
  expect(formatWeekdayDate('2027-01-01')).toBe('Fri, Jan 1');
});

test('adds the year to a date outside the current year', () => {
  expect(formatDate('2026-07-18')).toBe('Jul 18, 2026');
});

test.each([
  ['2027-01-23', '2027-01-23', 'Jan 23'],
  ['2027-01-23', '2027-01-25', 'Jan 23–25'],
  ['2027-01-30', '2027-02-02', 'Jan 30 – Feb 2'],
  ['2026-11-07', '2026-11-09', 'Nov 7–9, 2026'],
  ['2026-12-28', '2027-01-02', 'Dec 28, 2026 – Jan 2, 2027'],
])('formats the range %s to %s as %s', (startDate, endDate, expectedText) => {
  expect(formatDateRange(startDate, endDate)).toBe(expectedText);
});

test.each([
  ['00:05', '12:05\u00a0AM'],
  ['11:59', '11:59\u00a0AM'],
  ['12:00', '12:00\u00a0PM'],
  ['23:59', '11:59\u00a0PM'],
])('formats %s as %s on a 12-hour clock', (time, expectedText) => {
  expect(formatClockTime(time, false)).toBe(expectedText);
});

test('shows a 14:00 GMT deadline in the local time of Los Angeles', () => {
  expect(formatInstant('2027-01-19T14:00:00Z', LOS_ANGELES)).toBe('Tue, Jan 19 · 6:00\u00a0AM PST');
});

test('follows a 24-hour clock', () => {
  const timeFormat = { ...LOS_ANGELES, is24Hour: true, isShort: true };

  expect(formatInstant('2027-07-02T01:30:00Z', timeFormat)).toBe('Jul 1, 18:30 PDT');
});

test("shows the year of every date on New Year's Eve, whatever the phone's zone", () => {
  jest.setSystemTime(new Date('2027-01-01T02:00:00Z'));

  expect(['2026-12-31', '2027-01-02'].map(formatDate)).toEqual(['Dec 31, 2026', 'Jan 2, 2027']);
});
