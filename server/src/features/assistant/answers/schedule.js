import { isWithdrawn, listCalendarDeadlines } from '../../../domain/calendar.js';
import { addDays } from '../../../domain/dates.js';
import { getMatchInstant } from '../../../domain/match.js';
import { formatRound } from '../../../domain/matchText.js';
import { getDateInZone, getZoneAbbreviation } from '../../../domain/timezones.js';
import { getVenueTimezone } from '../../../domain/tournament.js';
import { formatDate, formatInstant, formatTime, joinLines } from './format.js';
import { buildLinkAction, buildTournamentLink } from './links.js';

const MAX_LINK_COUNT = 5;

/** Each period as days from today, given the days until this week's Sunday. A weekend starts on Friday. */
const DAY_OFFSETS_BY_PERIOD = {
  today: () => [0, 0],
  tomorrow: () => [1, 1],
  this_weekend: (sunday) => [Math.max(sunday - 2, 0), sunday],
  next_weekend: (sunday) => [sunday + 5, sunday + 7],
  this_week: (sunday) => [0, sunday],
  next_week: (sunday) => [sunday + 1, sunday + 7],
};

function getDateRange(period, today) {
  const daysUntilSunday = (7 - new Date(today).getUTCDay()) % 7;
  const [start, end] = DAY_OFFSETS_BY_PERIOD[period](daysUntilSunday);
  return { startDate: addDays(today, start), endDate: addDays(today, end) };
}

const formatDateRange = ({ startDate, endDate }) =>
  startDate === endDate
    ? formatDate(startDate)
    : `${formatDate(startDate)} to ${formatDate(endDate)}`;

function listPlayingLines(tournament, range) {
  const isInRange = tournament.startDate <= range.endDate && tournament.endDate >= range.startDate;
  return isInRange
    ? [[formatDateRange(tournament), tournament.city].filter(Boolean).join(' · ')]
    : [];
}

function listDeadlineLines(tournament, { startDate, endDate }, { timezone, now }) {
  return listCalendarDeadlines(tournament)
    .filter(({ closesAt }) => Date.parse(closesAt) > now)
    .filter(({ closesAt }) => getDateInZone(closesAt, timezone) >= startDate)
    .filter(({ closesAt }) => getDateInZone(closesAt, timezone) <= endDate)
    .map(({ label, closesAt }) => `${label} ${formatInstant(closesAt, timezone)}`);
}

function formatMatchTime(match, tournament) {
  const zone = getZoneAbbreviation(
    getVenueTimezone(tournament),
    getMatchInstant(match, tournament),
  );
  return `${match.isNotBefore ? 'not before' : 'at'} ${formatTime(match.time)} ${zone}`;
}

function listMatchLines(tournament, _range, { matches }) {
  return matches
    .filter(({ tournamentId }) => tournamentId === tournament.id)
    .map((match) => {
      const time = match.time && formatMatchTime(match, tournament);
      return [`${formatRound(match)}:`, formatDate(match.date), time].filter(Boolean).join(' ');
    });
}

/** Each returns the lines that one tournament has in the date range. */
const LINE_SOURCES = [listPlayingLines, listMatchLines, listDeadlineLines];

async function composeReply(turn, { period }, db) {
  const range = getDateRange(period, getDateInZone(turn.now, turn.timezone));
  const matches = await db('matches')
    .where({ familyId: turn.family.id, result: null })
    .whereBetween('date', [range.startDate, range.endDate])
    .orderBy(['date', 'time']);
  const context = { ...turn, matches };
  const entries = turn.familyTournaments
    .filter((tournament) => !isWithdrawn(tournament))
    .map((tournament) => ({
      tournament,
      lines: LINE_SOURCES.flatMap((listLines) => listLines(tournament, range, context)),
    }))
    .filter(({ lines }) => lines.length > 0);
  if (entries.length === 0) {
    return {
      text: `No tournaments or deadlines for ${formatDateRange(range)}.`,
      actions: [buildLinkAction({ target: 'calendar', title: 'Calendar' })],
    };
  }
  const describeEntry = ({ tournament, lines }) => {
    const player = turn.players.find(({ id }) => id === tournament.playerId);
    return joinLines([`${player.name}: ${tournament.name}`, ...lines]);
  };
  return {
    text: entries.map(describeEntry).join('\n\n'),
    actions: entries.slice(0, MAX_LINK_COUNT).map((entry) => buildTournamentLink(entry.tournament)),
  };
}

/** @type {import('./index.js').Answer} */
export const scheduleAnswer = {
  composeReply,
  tool: {
    name: 'show_schedule',
    description: "Shows what is on the family's calendar in a period.",
    parameters: {
      type: 'object',
      required: ['period'],
      properties: { period: { type: 'string', enum: Object.keys(DAY_OFFSETS_BY_PERIOD) } },
    },
  },
};
