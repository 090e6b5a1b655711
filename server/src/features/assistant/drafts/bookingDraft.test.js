import { describe, expect, it } from 'vitest';
import { buildBookingDraft } from './bookingDraft.js';

function verifyDeparture(text, departAt) {
  const report = { type: 'flight', departAt };
  return buildBookingDraft({ report, text, today: '2027-01-10' })?.departAt;
}

describe('buildBookingDraft', () => {
  it.each([
    ['beside a flight number that reads like a year', 'DL 2043 Fri, Jan 15 7:45 AM'],
    ['above a copyright year', 'Fri, Jan 15 7:45am\n© 2026 Example Air'],
    ['in ISO 8601', 'Departs 2027-01-15T07:45'],
  ])('keeps a departure written %s', (_description, text) => {
    expect(verifyDeparture(text, '2027-01-15T07:45')).toBe('2027-01-15T07:45');
  });

  it('drops a departure whose year comes from the copyright line', () => {
    const text = 'Fri, Jan 15 7:45am\n© 2026 Example Air';

    expect(verifyDeparture(text, '2026-01-15T07:45')).toBeUndefined();
  });
});
