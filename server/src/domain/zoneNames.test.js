import { expect, test } from 'vitest';
import { findZoneByName } from './zoneNames.js';

test.each([
  ['EST', 'America/New_York'],
  ['(E.T.)', 'America/New_York'],
  ['Eastern Daylight Time', 'America/New_York'],
  ['Mountain Time', 'America/Denver'],
  ['MST', 'America/Phoenix'],
  ['Mountain Standard Time', 'America/Phoenix'],
  ['AEST', 'Australia/Brisbane'],
  ['GMT', 'UTC'],
  ['los angeles', 'America/Los_Angeles'],
  ['Asia/Calcutta', 'Asia/Calcutta'],
])('reads %s as %s', (name, expectedZone) => {
  expect(findZoneByName(name)).toBe(expectedZone);
});

test.each(['IST', 'local', 'Mars/Olympus', ''])('finds no zone for "%s"', (name) => {
  expect(findZoneByName(name)).toBeUndefined();
});
