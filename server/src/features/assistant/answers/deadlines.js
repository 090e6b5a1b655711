import { formatInstant } from './format.js';
import { buildTournamentLink } from './links.js';

const MAX_TOURNAMENT_COUNT = 5;
const DEADLINE_LABELS = { entryDeadline: 'Entry', withdrawalDeadline: 'Withdrawal' };

function describeDeadline(label, deadline, { now, timezone }) {
  if (!deadline) {
    return `${label} deadline: not saved`;
  }
  const verb = Date.parse(deadline) > now ? 'closes' : 'closed';
  return `${label} ${verb} ${formatInstant(deadline, timezone)}`;
}

function describeTournament(tournament, turn) {
  const lines = Object.entries(DEADLINE_LABELS).map(([field, label]) =>
    describeDeadline(label, tournament[field], turn),
  );
  return [tournament.name, ...lines].join('\n');
}

function getFirstOpenTime(tournament, now) {
  const times = Object.keys(DEADLINE_LABELS).map((field) => Date.parse(tournament[field]));
  return Math.min(...times.filter((time) => time > now));
}

/** States stored deadlines: those of one upcoming tournament, or the next open ones. */
function composeReply(turn, { tournamentIndex }) {
  const { upcomingTournaments, now, player } = turn;
  const named = upcomingTournaments[tournamentIndex];
  const open = upcomingTournaments
    .filter((tournament) => Number.isFinite(getFirstOpenTime(tournament, now)))
    .sort((first, second) => getFirstOpenTime(first, now) - getFirstOpenTime(second, now));
  const listed = named ? [named] : open.slice(0, MAX_TOURNAMENT_COUNT);
  if (listed.length === 0) {
    return { text: `None of ${player.name}’s saved tournaments has an open deadline.` };
  }
  return {
    text: listed.map((tournament) => describeTournament(tournament, turn)).join('\n\n'),
    actions: listed.map(buildTournamentLink),
  };
}

/** @type {import('./index.js').Answer} */
export const deadlinesAnswer = {
  composeReply,
  tool: {
    name: 'list_deadlines',
    description: "Shows the stored entry and withdrawal deadlines of the player's own tournaments.",
    parameters: {
      type: 'object',
      properties: {
        tournamentIndex: { type: ['integer', 'null'], description: 'Omit for the next deadlines' },
      },
    },
  },
};
