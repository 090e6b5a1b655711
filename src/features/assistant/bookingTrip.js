import { isWithdrawn } from '../../../server/src/domain/calendar';
import { addDays } from '../../../server/src/domain/dates';

const MAX_TRAVEL_DAY_COUNT = 3;

/**
 * @param {import('../../api/types').BookingDraft} booking
 * @returns {{startDate?: string, endDate?: string}} The local dates that the draft states.
 */
export function getBookingDates({ checkIn, checkOut, departAt, arriveAt, pickupAt, dropoffAt }) {
  const startDate = (checkIn ?? departAt ?? pickupAt)?.slice(0, 10);
  const endDate = (checkOut ?? arriveAt ?? dropoffAt)?.slice(0, 10);
  return { startDate, endDate: endDate ?? startDate };
}

/**
 * Returns the tournaments that a booking may be for. `match` is set when only one of them is
 * within a few days of the booking's start.
 *
 * @param {import('../../api/types').Tournament[]} tournaments
 * @param {import('../../api/types').BookingDraft} booking
 * @param {string} today
 */
export function findBookingTournaments(tournaments, booking, today) {
  const bookingDate = getBookingDates(booking).startDate;
  const isNearBooking = ({ startDate, endDate }) =>
    bookingDate >= addDays(startDate, -MAX_TRAVEL_DAY_COUNT) &&
    bookingDate <= addDays(endDate, MAX_TRAVEL_DAY_COUNT);
  const candidates = tournaments.filter(
    (item) => !isWithdrawn(item) && (item.endDate >= today || isNearBooking(item)),
  );
  const matches = candidates.filter(isNearBooking);
  return { candidates, match: matches.length === 1 ? matches[0] : null };
}
