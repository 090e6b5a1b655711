import { addDays } from '../../../server/src/domain/dates.js';
import { getMatchInstant } from '../../../server/src/domain/match.js';
import { formatRound } from '../../../server/src/domain/matchText.js';
import { getVenueTimezone } from '../../../server/src/domain/tournament.js';
import { formatClockTime, formatWeekdayDate } from '../../utils/dates';
import { joinDetails } from '../../utils/joinDetails';
import { convertToWallClock, getZoneAbbreviation } from '../../utils/timezones';
import { formatTournamentDay } from './phase';

/** @import { Match, Tournament, TravelItem } from '../../api/types' */

const BOOKING_LABELS = {
  flight: { label: 'Flight', icon: 'airplane-takeoff' },
  car: { label: 'Car pick-up', icon: 'car-outline' },
  hotel: { label: 'Hotel check-in', icon: 'bed-outline' },
};

/** "Today", "Tomorrow", "Yesterday" or "Sat, Jan 23". */
export function formatRelativeDay(date, today) {
  const names = {
    [addDays(today, -1)]: 'Yesterday',
    [today]: 'Today',
    [addDays(today, 1)]: 'Tomorrow',
  };
  return names[date] ?? formatWeekdayDate(date);
}

/**
 * The abbreviation of the venue's zone, or null when the phone's clock shows the venue's time.
 *
 * @param {Match} match A timed match.
 * @param {Tournament} tournament
 * @param {string} phoneTimezone
 */
export function getMatchZoneLabel(match, tournament, phoneTimezone) {
  const instant = getMatchInstant(match, tournament);
  const venueTimezone = getVenueTimezone(tournament);
  const isPhoneTime =
    convertToWallClock(instant, venueTimezone) === convertToWallClock(instant, phoneTimezone);
  return isPhoneTime ? null : getZoneAbbreviation(venueTimezone, instant);
}

/**
 * "2:30 PM", "not before 2:30 PM" or "time to be announced".
 *
 * @param {Match} match
 */
export const formatMatchTime = ({ time, isNotBefore }, is24Hour) =>
  time
    ? `${isNotBefore ? 'not before ' : ''}${formatClockTime(time, is24Hour)}`
    : 'time to be announced';

/**
 * "Today, 2:30 PM" at the venue, and "Today, 2:30 PM MST" on a phone in another zone.
 *
 * @param {Match} match
 * @param {Tournament} tournament
 */
export function formatMatchStart(match, tournament, { today, timezone, is24Hour }) {
  const start = `${formatRelativeDay(match.date, today)}, ${formatMatchTime(match, is24Hour)}`;
  const zoneLabel = match.time && getMatchZoneLabel(match, tournament, timezone);
  return zoneLabel ? `${start} ${zoneLabel}` : start;
}

/**
 * The local date and time at which `booking` starts. A hotel has no time.
 *
 * @param {TravelItem} booking
 * @returns {{date: string, time?: string}}
 */
export function getBookingStart(booking) {
  if (booking.type === 'hotel') {
    return { date: booking.checkIn };
  }
  const [date, time] = convertToWallClock(
    booking.departAt ?? booking.pickupAt,
    booking.type === 'flight' ? booking.departTimezone : booking.pickupTimezone,
  ).split('T');
  return { date, time };
}

/**
 * Such as the label "Flight" with the start "Tomorrow, 7:05 PM".
 *
 * @param {TravelItem} booking
 * @returns {{label: string, icon: string, startText: string}}
 */
export function describeBookingStart(booking, { today, is24Hour }) {
  const { date, time } = getBookingStart(booking);
  const parts = [formatRelativeDay(date, today), time && formatClockTime(time, is24Hour)];
  return { ...BOOKING_LABELS[booking.type], startText: parts.filter(Boolean).join(', ') };
}

/**
 * One line for a next item that is not a deadline.
 *
 * @param {import('./nextItem').NextItem} item
 * @param {{today: string, timezone: string, is24Hour: boolean}} dayFormat
 * @returns {{label: string, icon: string}}
 */
export function describeNextItem({ match, booking, tournament }, dayFormat) {
  if (match) {
    const label = joinDetails([formatRound(match), formatMatchStart(match, tournament, dayFormat)]);
    return { label, icon: 'tennis-ball' };
  }
  if (booking) {
    const { label, icon, startText } = describeBookingStart(booking, dayFormat);
    return { label: joinDetails([label, startText]), icon };
  }
  return { label: formatTournamentDay(tournament, dayFormat.today), icon: 'tennis' };
}
