import installedData from 'moment-timezone/data/packed/latest.json';
import moment from 'moment-timezone/moment-timezone';
import timezoneData from './generated/timezoneData.json';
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
    expect(timezoneData.bundle.version).toBe(installedData.version);
  });

  test('resolves every zone and link of the installed tz database', () => {
    const names = [
      ...installedData.zones.map((zone) => zone.split('|')[0]),
      ...installedData.links.map((link) => link.split('|')[1]),
    ];

    expect(names.filter((name) => !moment.tz.zone(name))).toEqual([]);
  });
});
