import { describe, expect, it } from 'vitest';
import { buildBookingDraft } from './bookingDraft.js';
import { findDates } from './sourceText.js';

function verifyDeparture(text, departAt) {
  const report = { type: 'flight', departAt };
  return buildBookingDraft({ report, text, today: '2027-01-10' })?.departAt;
}

describe('buildBookingDraft', () => {
  it.each([
    ['beside a flight number that reads like a year', 'DL 2043 Fri, Jan 15 7:45 AM'],
    ['above a copyright year', 'Fri, Jan 15 7:45am\n© 2026 Example Air'],
    ['in ISO 8601', 'Departs 2027-01-15T07:45'],
    ['with one letter for the half of the day', 'Jan 15, 7:45a'],
    ['the French way', '15/01/2027 07h45'],
  ])('keeps a departure written %s', (_description, text) => {
    expect(verifyDeparture(text, '2027-01-15T07:45')).toBe('2027-01-15T07:45');
  });

  it('drops a departure whose year comes from the copyright line', () => {
    const text = 'Fri, Jan 15 7:45am\n© 2026 Example Air';

    expect(verifyDeparture(text, '2026-01-15T07:45')).toBeUndefined();
  });
});

describe('a stated zone', () => {
  function findZone(text) {
    const report = { type: 'hotel', freeCancelUntil: '2027-06-27T18:00' };
    return buildBookingDraft({ report, text, today: '2027-01-10' }).freeCancelTimezone;
  }

  it.each([
    ['6:00 PM EST', 'America/New_York'],
    ['6 p.m. (Central Time) on that day', 'America/Chicago'],
    ['6:00 PM MST or you pay one night', 'America/Phoenix'],
    ['6pm Pacific.', 'America/Los_Angeles'],
    ['18:00 [CET]', 'Europe/Paris'],
    ['6:00pm (America/Denver)', 'America/Denver'],
    ['18:00 AEST', 'Australia/Brisbane'],
    ['18:00 (GMT-05:00)', 'Etc/GMT+5'],
    ['18:00 GMT+5:30', 'Asia/Kolkata'],
    ['18:00 (UTC+0545)', 'Asia/Kathmandu'],
    ['18:00 UTC−5', 'Etc/GMT+5'],
    ['18:00 GMT – 11 May', 'UTC'],
    ['18:00 (GMT-05:00) Eastern Time', 'America/New_York'],
    ['6:00 PM GMT – 8:00 PM', 'UTC'],
    ['6:00 PM\nAll times are GMT+5:30.', 'Asia/Kolkata'],
    ['6:00 PM\nAll times in UTC-7', 'Etc/GMT+7'],
    ['6:00 PM\nAll times are in Eastern Time.', 'America/New_York'],
    ['6:00 PM local hotel time', undefined],
    ['6:00 PM Alaska Airlines', undefined],
  ])('reads "%s" as %s', (timeText, expectedZone) => {
    expect(findZone(`Free cancellation until June 27, 2027 at ${timeText}`)).toBe(expectedZone);
  });

  it('is not taken from the same time on another date', () => {
    const text = 'Booked January 5, 2027 at 6:00 PM EST\nCancel by June 27, 2027 at 6:00 PM';

    expect(findZone(text)).toBeUndefined();
  });
});

it.each([
  ['6:20 AM +1', '2027-01-30T06:20'],
  ['6:20am (next day)', '2027-01-30T06:20'],
  ['6:20 AM, call +1 800 555 0100', undefined],
  ['6:20 AM', undefined],
])('reads an overnight arrival at "%s" as %s', (timeText, expected) => {
  const report = { type: 'flight', departAt: '2027-01-29T22:50', arriveAt: '2027-01-30T06:20' };
  const text = `Fri, Jan 29\nLAX 10:50 PM to JFK ${timeText}`;

  expect(buildBookingDraft({ report, text, today: '2027-01-10' }).arriveAt).toBe(expected);
});

it('drops a later leg that the text does not contain', () => {
  const report = { type: 'flight', flightNumber: 'DL 20', laterLegs: [{ flightNumber: 'DL 21' }] };

  expect(buildBookingDraft({ report, text: 'Flight DL 20', today: '2027-01-10' })).toEqual({
    type: 'flight',
    flightNumber: 'DL 20',
  });
});

it('does not read a duration as a date', () => {
  expect(findDates('Your refund arrives 3 days later')).toEqual([]);
});
