import { buildFlight, buildTravelItem } from '../../../dev/jest/builders';
import { describeFreeCancellation, formatBookingDates, formatBookingTimes } from './bookingText';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-10T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

it('shows each end of a flight in its own local time', () => {
  expect(formatBookingTimes(buildFlight(), false)).toEqual([
    'Departs SAN: Fri, Jan 22 · 4:10\u00a0PM PST',
    'Arrives TUS: Fri, Jan 22 · 6:25\u00a0PM MST',
  ]);
});

it.each([
  ['2027-03-13', 'Mar 13'],
  ['2027-03-14', 'Mar 13–14 · 1 night'],
  ['2027-03-16', 'Mar 13–16 · 3 nights'],
])('counts the nights until %s across a daylight-saving change', (checkOut, expected) => {
  expect(formatBookingDates(buildTravelItem({ checkIn: '2027-03-13', checkOut }))).toBe(expected);
});

describe('describeFreeCancellation', () => {
  const hotel = buildTravelItem({
    freeCancelUntil: '2027-01-21T01:00:00.000Z',
    freeCancelTimezone: 'America/Phoenix',
  });
  const describeAt = (instant, item = hotel) =>
    describeFreeCancellation(item, { now: Date.parse(instant), is24Hour: false });

  it('counts down to the deadline in the booking’s zone', () => {
    expect(describeAt('2027-01-16T19:00:00Z')).toEqual({
      text: 'Free to cancel until Jan 20, 6:00\u00a0PM MST',
      badge: { label: '4d 6h left', tone: 'accent' },
    });
  });

  it('turns red under 24 hours', () => {
    expect(describeAt('2027-01-20T20:30:00Z').badge).toEqual({
      label: '4h 30m left',
      tone: 'danger',
    });
  });

  it('says when the deadline has passed', () => {
    expect(describeAt('2027-01-21T01:00:00Z')).toEqual({
      text: 'Free cancellation ended Jan 20, 6:00\u00a0PM MST',
      badge: null,
    });
  });

  it('says nothing about a cancelled booking', () => {
    expect(describeAt('2027-01-16T19:00:00Z', { ...hotel, isCancelled: true })).toBeNull();
  });
});
