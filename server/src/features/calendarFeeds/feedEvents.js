import { listAddressLines } from '../../domain/address.js';
import { isWithdrawn, listCalendarDeadlines } from '../../domain/calendar.js';
import { addDays } from '../../domain/dates.js';
import { DEADLINE_LEAD_MS, HOUR_MS } from '../../domain/reminders.js';

/**
 * @typedef {object} FeedEvent
 * @property {string} id
 * @property {string} summary
 * @property {string} [location]
 * @property {string} [description]
 * @property {string} start A calendar date or an instant.
 * @property {string} [end] Exclusive, and of the same type as `start`.
 * @property {number} [alarmLeadHours]
 * @property {{revision: number, updatedAt: string}[]} sources The rows that the event shows.
 */

const formatLocation = ({ venueName, address, city }) =>
  [venueName, ...listAddressLines({ address, city })].filter(Boolean).join(', ');

/** @returns {FeedEvent[]} */
export function listTournamentEvents(tournament, player) {
  if (isWithdrawn(tournament)) {
    return [];
  }
  const title = `${player.name} · ${tournament.name}`;
  const sources = [tournament, player];
  const span = {
    id: tournament.id,
    summary: title,
    location: formatLocation(tournament),
    start: tournament.startDate,
    end: addDays(tournament.endDate, 1),
    sources,
  };
  // A deadline has no end: RFC 5545 forbids a DTEND that equals DTSTART.
  const deadlines = listCalendarDeadlines(tournament).map((deadline) => ({
    id: `${tournament.id}-${deadline.kind}`,
    summary: `${deadline.label}: ${title}`,
    start: deadline.closesAt,
    alarmLeadHours: DEADLINE_LEAD_MS / HOUR_MS,
    sources,
  }));
  return [span, ...deadlines];
}
