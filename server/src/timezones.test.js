import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { COUNTRY_BY_ZONE } from './domain/generated/timezoneData.js';
import { convertToWallClock } from './domain/timezones.js';
import { getZone } from './timezones.js';

test.each(['2027-01-15T12:00:00Z', '2027-07-15T12:00:00Z'])(
  'gives luxon the wall-clock time that the app shows for %s in every zone',
  (instant) => {
    const mismatches = Object.keys(COUNTRY_BY_ZONE).filter(
      (name) =>
        DateTime.fromISO(instant, { zone: getZone(name) }).toFormat("yyyy-MM-dd'T'HH:mm") !==
        convertToWallClock(instant, name),
    );

    expect(mismatches).toEqual([]);
  },
);

// The rules in Node 20 still move Vancouver back an hour in November 2026.
test('keeps Vancouver at UTC-7 in the winter of 2027', () => {
  const time = DateTime.fromISO('2027-01-15T17:00', { zone: getZone('America/Vancouver') });

  expect(time.toISO()).toBe('2027-01-15T17:00:00.000-07:00');
});

test('accepts a fixed offset', () => {
  expect(getZone('UTC+05:30').offset(0)).toBe(330);
});
