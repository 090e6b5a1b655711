import { listAddressLines } from '../../domain/address.js';
import { isWithdrawn, listCalendarDeadlines } from '../../domain/calendar.js';
import { addDays, HOUR_MS } from '../../domain/dates.js';
import { getMatchInstant } from '../../domain/match.js';
import { formatCourt, formatRound } from '../../domain/matchText.js';
import { DEADLINE_LEAD_MS } from '../../domain/reminders.js';

// A match has no set end. This only gives its event a usual length.
const MATCH_DURATION_MS = 1.5 * HOUR_MS;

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

const formatTitle = (tournament, player) => `${player.name} · ${tournament.name}`;

const formatChaperone = ({ chaperoneName }) => chaperoneName && `Going with ${chaperoneName}`;

/** @returns {FeedEvent[]} */
function listTournamentEvents(tournament, player) {
  const title = formatTitle(tournament, player);
  const sources = [tournament, player];
  const span = {
    id: tournament.id,
    summary: title,
    location: formatLocation(tournament),
    description: formatChaperone(tournament),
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

function getMatchTiming(match, tournament) {
  const start = getMatchInstant(match, tournament);
  if (!start) {
    const note = match.result ? '' : ' (time to be announced)';
    return { start: match.date, end: addDays(match.date, 1), note };
  }
  const end = new Date(Date.parse(start) + MATCH_DURATION_MS).toISOString();
  return { start, end, note: match.isNotBefore ? ' (earliest start)' : '' };
}

/** @returns {FeedEvent} It holds no opponent and no score. */
function buildMatchEvent(match, tournament, player) {
  const { start, end, note } = getMatchTiming(match, tournament);
  const { siteName, siteAddress, court } = match;
  const site = siteName || siteAddress ? { venueName: siteName, address: siteAddress } : {};
  return {
    id: match.id,
    summary: `${formatRound(match)}${note}: ${formatTitle(tournament, player)}`,
    location: formatLocation({ ...tournament, ...site }),
    description: [court && formatCourt(court), formatChaperone(tournament)]
      .filter(Boolean)
      .join('. '),
    start,
    end,
    sources: [match, tournament, player],
  };
}

const indexById = (records) => new Map(records.map((record) => [record.id, record]));

/** @returns {Generator<FeedEvent>} */
export function* generateEvents({ players, tournaments, matches }) {
  const playersById = indexById(players);
  const tournamentsById = indexById(tournaments.filter((tournament) => !isWithdrawn(tournament)));
  for (const tournament of tournamentsById.values()) {
    yield* listTournamentEvents(tournament, playersById.get(tournament.playerId));
  }
  for (const match of matches) {
    const tournament = tournamentsById.get(match.tournamentId);
    if (tournament) {
      yield buildMatchEvent(match, tournament, playersById.get(tournament.playerId));
    }
  }
}
