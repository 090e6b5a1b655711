import { HOUR_MS } from '../../../server/src/domain/dates.js';
import { getMatchInstant } from '../../../server/src/domain/match.js';
import { getVenueTimezone } from '../../../server/src/domain/tournament.js';
import { convertToInstant } from '../../utils/timezones';
import { findEarliestDeadline, isActive } from './deadlines';
import { getPhase, pickPlayedTournament } from './phase';

/** @import { Match, Tournament, TravelItem } from '../../api/types' */

/**
 * @typedef {object} NextItem
 * @property {'match' | 'booking' | 'tournament' | 'deadline'} kind
 * @property {Tournament} tournament
 * @property {Match} [match]
 * @property {TravelItem} [booking]
 * @property {{kind: string, closesAt: string}} [deadline]
 */

const BOOKING_LEAD_MS = 24 * HOUR_MS;
// The counter asks for the confirmation number, and a late flight delays the pick-up.
const PICKUP_GRACE_MS = 2 * HOUR_MS;
const USUAL_CHECK_IN_TIME = '15:00';
// Only orders a match that is to be announced among that day's bookings.
const ASSUMED_MATCH_TIME = '12:00';
// After this long, a match without a score has probably been played.
const USUAL_MATCH_DURATION_MS = 3 * HOUR_MS;
const END_OF_DAY_TIME = '23:59';

/** Epoch milliseconds. A hotel has no time, so it is ordered after the rest of its first day. */
function getBookingTimes(booking, tournament) {
  if (booking.type === 'hotel') {
    const [startMs, endMs] = [USUAL_CHECK_IN_TIME, END_OF_DAY_TIME].map((time) =>
      Date.parse(convertToInstant(`${booking.checkIn}T${time}`, getVenueTimezone(tournament))),
    );
    return { startMs, endMs, orderMs: endMs };
  }
  const startMs = Date.parse(booking.departAt ?? booking.pickupAt);
  const endMs =
    booking.type === 'flight' ? Date.parse(booking.arriveAt) : startMs + PICKUP_GRACE_MS;
  return { startMs, endMs, orderMs: startMs };
}

// Spares the zone conversions for the hotels of earlier seasons.
const isPastCheckIn = ({ type, checkIn }, now) =>
  type === 'hotel' && now - Date.parse(checkIn) > 48 * HOUR_MS;

const compareOrder = (first, second) => first.orderMs - second.orderMs;

/**
 * The flights, pick-ups and check-ins of `tournament` that are not over, in order.
 *
 * @param {TravelItem[]} bookings
 * @param {{tournament: Tournament, now: number}} context
 * @returns {(NextItem & {startMs: number})[]}
 */
export const listPendingBookings = (bookings, { tournament, now }) =>
  bookings
    .filter((booking) => !booking.isCancelled && !isPastCheckIn(booking, now))
    .map((booking) => ({
      kind: 'booking',
      tournament,
      booking,
      ...getBookingTimes(booking, tournament),
    }))
    .filter(({ endMs }) => endMs > now)
    .sort(compareOrder);

function findImminentBooking(bookings, { tournament, now }) {
  if (tournament.status === 'withdrawn') {
    return null;
  }
  const [item] = listPendingBookings(bookings, { tournament, now });
  return item && item.startMs - now <= BOOKING_LEAD_MS ? item : null;
}

/** A match whose score is overdue is ordered last in its day, so that it hides nothing to come. */
function findTodaysMatch(matches, { tournament, today, now }) {
  const unplayedMatches = matches.filter(({ date, result }) => date === today && !result);
  if (unplayedMatches.length === 0 || !isActive(tournament)) {
    return null;
  }
  const convertToMs = (time) => Date.parse(getMatchInstant({ date: today, time }, tournament));
  const getStartMs = ({ time }) => convertToMs(time ?? ASSUMED_MATCH_TIME);
  const match = unplayedMatches.find(
    (candidate) => getStartMs(candidate) + USUAL_MATCH_DURATION_MS > now,
  );
  return match
    ? { kind: 'match', tournament, match, orderMs: getStartMs(match) }
    : {
        kind: 'match',
        tournament,
        match: unplayedMatches.at(-1),
        orderMs: convertToMs(END_OF_DAY_TIME),
      };
}

function findCurrentTournament(tournaments, today) {
  const current = tournaments.filter((tournament) => getPhase(tournament, today) === 'during');
  const tournament = pickPlayedTournament(current);
  return tournament ? { kind: 'tournament', tournament } : null;
}

function findNextDeadline(tournaments, now) {
  const deadline = findEarliestDeadline(tournaments, now);
  return deadline && { kind: 'deadline', tournament: deadline.tournament, deadline };
}

/**
 * What comes next for one player: the earliest of today's unplayed matches and the bookings within
 * 24 hours; otherwise the tournament being played; otherwise the next deadline.
 *
 * @param {Tournament[]} tournaments The player's.
 * @param {object} context
 * @param {Map<string, Match[]>} context.matchesByTournament Each list ordered by start.
 * @param {Map<string, TravelItem[]>} context.bookingsByTournament
 * @param {number} context.now Epoch milliseconds.
 * @param {string} context.today The phone's date.
 * @returns {NextItem | null}
 */
export function findNextItem(tournaments, context) {
  const { matchesByTournament, bookingsByTournament, now, today } = context;
  const [scheduledItem] = tournaments
    .flatMap((tournament) => [
      findTodaysMatch(matchesByTournament.get(tournament.id) ?? [], { tournament, today, now }),
      findImminentBooking(bookingsByTournament.get(tournament.id) ?? [], { tournament, now }),
    ])
    .filter(Boolean)
    .sort(compareOrder);
  return (
    scheduledItem ?? findCurrentTournament(tournaments, today) ?? findNextDeadline(tournaments, now)
  );
}
