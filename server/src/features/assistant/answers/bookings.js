import { formatDate, formatInstant, joinLines } from './format.js';
import { buildTournamentLink } from './links.js';
import {
  NO_TOURNAMENT_REPLY,
  searchTournaments,
  TOURNAMENT_PARAMETER,
} from './tournamentSearch.js';

const LINES_BY_TYPE = {
  flight: (item) => [
    `${item.carrier} ${item.flightNumber}`.trim(),
    `Departs ${formatInstant(item.departAt, item.departTimezone)}`,
  ],
  hotel: (item) => [
    item.name,
    item.address,
    `${formatDate(item.checkIn)} to ${formatDate(item.checkOut)}`,
  ],
  car: (item) => [item.company, `Pick up ${formatInstant(item.pickupAt, item.pickupTimezone)}`],
};

function describeBooking(item) {
  const confirmation = item.confirmation
    ? `Confirmation: ${item.confirmation}`
    : 'No confirmation number saved';
  return joinLines([...LINES_BY_TYPE[item.type](item), confirmation]);
}

/** Lists the bookings of the first matching tournament that has any. */
async function composeReply(turn, { type, tournament: query }, db) {
  const tournaments = query ? searchTournaments(turn, query) : turn.upcomingTournaments;
  if (tournaments.length === 0) {
    return query ? NO_TOURNAMENT_REPLY : { text: `${turn.player.name} has no trip coming up.` };
  }
  const items = await db('travelItems')
    .where({ familyId: turn.family.id, isCancelled: false, ...(type && { type }) })
    .whereIn(
      'tournamentId',
      tournaments.map(({ id }) => id),
    )
    .orderBy(['departAt', 'checkIn', 'pickupAt']);
  const listItems = ({ id }) => items.filter(({ tournamentId }) => tournamentId === id);
  const tournament = tournaments.find((item) => listItems(item).length > 0) ?? tournaments[0];
  return {
    text:
      listItems(tournament).map(describeBooking).join('\n\n') ||
      `No ${type ?? 'booking'} is saved for ${tournament.name}.`,
    actions: [buildTournamentLink(tournament)],
  };
}

/** @type {import('./index.js').Answer} */
export const bookingsAnswer = {
  composeReply,
  tool: {
    name: 'show_bookings',
    description: 'Shows the saved flights, hotel or car of a trip, with confirmation numbers.',
    parameters: {
      type: 'object',
      properties: {
        type: { type: ['string', 'null'], enum: [...Object.keys(LINES_BY_TYPE), null] },
        tournament: TOURNAMENT_PARAMETER,
      },
    },
  },
};
