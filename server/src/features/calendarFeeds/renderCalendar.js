import createCalendar, { escape, ICalAlarmType, ICalEventTransparency } from 'ical-generator';
import { listAddressLines } from '../../domain/address.js';
import { isWithdrawn, listCalendarDeadlines } from '../../domain/calendar.js';
import { addDays } from '../../domain/dates.js';
import { DEADLINE_LEAD_MS } from '../../domain/reminders.js';

const REFRESH_INTERVAL_SECONDS = 60 * 60;

// RFC 5545 allows no control character in text, and a line break would end an unescaped property.
const toSingleLine = (text) => text.replace(/\p{Cc}+/gu, ' ');

function formatLocation({ venueName, address, city }) {
  const parts = [venueName, ...listAddressLines({ address, city })];
  return toSingleLine(parts.filter(Boolean).join(', ')) || null;
}

function buildEvents(tournament, player) {
  const title = toSingleLine(`${player.name} · ${tournament.name}`);
  const span = {
    id: `${tournament.id}@changeover`,
    summary: title,
    location: formatLocation(tournament),
    allDay: true,
    start: tournament.startDate,
    // DTEND is exclusive.
    end: addDays(tournament.endDate, 1),
  };
  const deadlines = listCalendarDeadlines(tournament).map(({ kind, label, closesAt }) => ({
    id: `${tournament.id}-${kind}@changeover`,
    summary: `${label}: ${title}`,
    start: closesAt,
    end: closesAt,
    alarms: [{ type: ICalAlarmType.display, triggerBefore: DEADLINE_LEAD_MS / 1000 }],
  }));
  return [span, ...deadlines];
}

export function renderCalendar({ feed, players, tournaments }, now) {
  const playersById = new Map(players.map((player) => [player.id, player]));
  const name = feed.playerId ? `${playersById.get(feed.playerId).name}’s tennis` : 'Family tennis';
  return createCalendar({
    prodId: { company: 'Changeover', product: 'Calendar feed', language: 'EN' },
    // ical-generator escapes the text of events, but not the calendar's name.
    name: escape(toSingleLine(name)),
    ttl: REFRESH_INTERVAL_SECONDS,
    events: tournaments
      .filter((tournament) => !isWithdrawn(tournament))
      .flatMap((tournament) => buildEvents(tournament, playersById.get(tournament.playerId)))
      .map((event) => ({ ...event, stamp: now, transparency: ICalEventTransparency.TRANSPARENT })),
  }).toString();
}
