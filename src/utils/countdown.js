import { MINUTE_MS } from '../../server/src/domain/dates.js';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const SOON_MINUTES = 72 * MINUTES_PER_HOUR;

/** `25m`, `3h`, `3h 5m`, or `4d 8h` from a day on. */
export function formatMinutes(totalMinutes) {
  const days = Math.floor(totalMinutes / MINUTES_PER_DAY);
  const hours = Math.floor((totalMinutes % MINUTES_PER_DAY) / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (days > 0) {
    return `${days}d ${hours}h`;
  }
  if (hours === 0) {
    return `${minutes}m`;
  }
  return minutes === 0 ? `${hours}h` : `${hours}h ${minutes}m`;
}

/**
 * Rounds down. `isUrgent` is under 24 hours and `isSoon` under 72; both are false once closed.
 *
 * @param {string} deadline An ISO instant.
 * @param {number} now Epoch milliseconds.
 */
export function getCountdown(deadline, now) {
  const remainingMs = Date.parse(deadline) - now;
  if (remainingMs <= 0) {
    return { text: 'Closed', isClosed: true, isUrgent: false, isSoon: false };
  }
  const totalMinutes = Math.floor(remainingMs / MINUTE_MS);
  return {
    text: formatMinutes(totalMinutes),
    isClosed: false,
    isUrgent: totalMinutes < MINUTES_PER_DAY,
    isSoon: totalMinutes < SOON_MINUTES,
  };
}
