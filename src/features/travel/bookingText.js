import { DAY_MS } from '../../../server/src/domain/dates.js';
import { getCountdown } from '../../utils/countdown';
import { formatDateRange, formatInstant, formatWeekdayDate } from '../../utils/dates';
import { joinDetails } from '../../utils/joinDetails';
import { getDateInZone } from '../../utils/timezones';

/** @import { TravelItem } from '../../api/types' */

export const BOOKING_TYPES = {
  flight: { label: 'Flight', icon: 'airplane' },
  hotel: { label: 'Hotel', icon: 'bed-outline' },
  car: { label: 'Car', icon: 'car-outline' },
};

/** `Southwest WN 1482`, the hotel's name or the rental company. */
export const getBookingTitle = ({ carrier, flightNumber, name, company }) =>
  [carrier, flightNumber, name, company].filter(Boolean).join(' ');

/** `Jan 22–25 · 3 nights`. */
function formatStay({ checkIn, checkOut }) {
  const nightCount = (Date.parse(checkOut) - Date.parse(checkIn)) / DAY_MS;
  const nights = nightCount === 1 ? '1 night' : `${nightCount} nights`;
  return joinDetails([formatDateRange(checkIn, checkOut), nightCount > 0 && nights]);
}

/**
 * The booking's local dates, in one short line.
 *
 * @param {TravelItem} item
 */
export function formatBookingDates(item) {
  switch (item.type) {
    case 'flight':
      return formatWeekdayDate(getDateInZone(item.departAt, item.departTimezone));
    case 'hotel':
      return formatStay(item);
    default:
      return formatDateRange(
        getDateInZone(item.pickupAt, item.pickupTimezone),
        getDateInZone(item.dropoffAt, item.dropoffTimezone),
      );
  }
}

/**
 * Two lines, for the booking's start and end, each in its own local time.
 *
 * @param {TravelItem} item
 */
export function formatBookingTimes(item, is24Hour) {
  const formatLine = (words, instant, timezone) =>
    `${words.filter(Boolean).join(' ')}: ${formatInstant(instant, { timezone, is24Hour })}`;
  switch (item.type) {
    case 'flight':
      return [
        formatLine(['Departs', item.departAirport], item.departAt, item.departTimezone),
        formatLine(['Arrives', item.arriveAirport], item.arriveAt, item.arriveTimezone),
      ];
    case 'hotel':
      return [
        `Check-in: ${formatWeekdayDate(item.checkIn)}`,
        `Check-out: ${formatWeekdayDate(item.checkOut)}`,
      ];
    default:
      return [
        formatLine(['Pick-up'], item.pickupAt, item.pickupTimezone),
        formatLine(['Drop-off'], item.dropoffAt, item.dropoffTimezone),
      ];
  }
}

/**
 * Null when the booking has no cancellation deadline or is cancelled already.
 *
 * @param {TravelItem} item
 * @returns {{text: string, badge: {label: string, tone: string} | null} | null}
 */
export function describeFreeCancellation(item, { now, is24Hour }) {
  if (!item.freeCancelUntil || item.isCancelled) {
    return null;
  }
  const timezone = item.freeCancelTimezone;
  const time = formatInstant(item.freeCancelUntil, { timezone, is24Hour, isShort: true });
  const countdown = getCountdown(item.freeCancelUntil, now);
  if (countdown.isClosed) {
    return { text: `Free cancellation ended ${time}`, badge: null };
  }
  return {
    text: `Free to cancel until ${time}`,
    badge: { label: `${countdown.text} left`, tone: countdown.isUrgent ? 'danger' : 'accent' },
  };
}
