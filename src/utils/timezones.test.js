import moment from 'moment-timezone';
import { TZ_VERSION } from '../../server/src/domain/generated/timezoneData.js';
import { convertToInstant, convertToWallClock, getZoneAbbreviation } from './timezones';

test.each([
  ['2015-07-01T11:59', 'America/New_York', '2015-07-01T15:59:00.000Z'],
  ['2027-03-19T18:00', 'America/New_York', '2027-03-19T22:00:00.000Z'],
  ['2040-12-31T23:59', 'America/Los_Angeles', '2041-01-01T07:59:00.000Z'],
  ['2027-07-01T16:59', 'America/Phoenix', '2027-07-01T23:59:00.000Z'],
  ['2027-01-01T00:00', 'Asia/Calcutta', '2026-12-31T18:30:00.000Z'],
])('converts between %s in %s and %s', (wallClock, timezone, instant) => {
  expect(convertToInstant(wallClock, timezone)).toBe(instant);
  expect(convertToWallClock(instant, timezone)).toBe(wallClock);
});

test('moves a time that daylight saving skips forward', () => {
  expect(convertToInstant('2027-03-14T02:30', 'America/New_York')).toBe('2027-03-14T07:30:00.000Z');
});

test('takes the earlier of a time that daylight saving repeats', () => {
  expect(convertToInstant('2027-11-07T01:30', 'America/New_York')).toBe('2027-11-07T05:30:00.000Z');
});

test.each([
  ['America/Chicago', 'CST'],
  ['UTC', 'GMT'],
  ['Asia/Kathmandu', 'GMT+5:45'],
  ['America/Sao_Paulo', 'GMT-3'],
  ['Unknown/Zone', 'GMT'],
])('abbreviates %s as %s in January', (timezone, expectedAbbreviation) => {
  expect(getZoneAbbreviation(timezone, '2027-01-10T12:00:00Z')).toBe(expectedAbbreviation);
});

describe('the output of scripts/generateTimezoneData.js', () => {
  test('has the version of the installed tz database', () => {
    expect(TZ_VERSION).toBe(moment.tz.dataVersion);
  });

  test('converts like moment-timezone around every transition of every zone in 2026 and 2027', () => {
    const isInRange = (until) => until > Date.UTC(2026, 0) && until < Date.UTC(2028, 0);
    const cases = moment.tz.names().flatMap((name) =>
      [Date.UTC(2027, 0), ...moment.tz.zone(name).untils.filter(isInRange)].flatMap((until) =>
        [-30, 0, 30, 60].map((minutes) => {
          const wallClock = moment.utc(convertToWallClock(until - 1, name)).add(minutes, 'minutes');
          return [wallClock.format('YYYY-MM-DDTHH:mm'), name];
        }),
      ),
    );

    const mismatches = cases.filter(
      ([wallClock, name]) =>
        convertToInstant(wallClock, name) !== moment.tz(wallClock, name).toISOString(),
    );

    expect(mismatches).toEqual([]);
  });
});
