import { convertToInstant } from '../../utils/timezones';

// A hotel has no check-in time. It follows the flights and cars of its first day.
function getStartTime({ type, departAt, pickupAt, checkIn }, timezone) {
  const instant =
    type === 'hotel' ? convertToInstant(`${checkIn}T23:59`, timezone) : (departAt ?? pickupAt);
  return Date.parse(instant);
}

/**
 * The tournament's bookings in time order, the cancelled ones last.
 *
 * @param {import('../../api/types').TravelItem[]} travelItems
 * @param {{id: string, timezone: string}} tournament `timezone` is the venue's.
 */
export function buildItinerary(travelItems, { id, timezone }) {
  return travelItems
    .filter((item) => item.tournamentId === id)
    .sort(
      (a, b) =>
        a.isCancelled - b.isCancelled || getStartTime(a, timezone) - getStartTime(b, timezone),
    );
}

export const omitCancelled = (travelItems) => travelItems.filter((item) => !item.isCancelled);
