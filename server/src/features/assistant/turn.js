import { getDateInZone } from '../../domain/timezones.js';
import { findLastReply, listModelHistory } from './chatQueries.js';
import { isPastedPage } from './pastedText.js';

const ACTIVE_STATUSES = ['planned', 'entered'];

/**
 * @typedef {object} Reply
 * @property {string} text
 * @property {object[]} [actions]
 * @property {{title: string, fireAt: string}} [reminder] Created with the reply.
 * @property {object} [pendingReminder] The request that the reply asks about.
 * @property {boolean} [isModelContext] Whether later requests to the model include the exchange.
 */

/** @typedef {Awaited<ReturnType<typeof loadTurn>>} Turn One message, and what its reply can depend on. */

export async function loadTurn({ db, clock }, { family, userId }, player, message) {
  const now = clock.now();
  const today = getDateInZone(now, family.timezone);
  const familyId = family.id;
  const familyTournaments = await db('tournaments').where({ familyId }).orderBy('startDate');
  const tournaments = familyTournaments.filter(({ playerId }) => playerId === player.id);
  return {
    ...message,
    now,
    today,
    family,
    player,
    familyTournaments,
    tournaments,
    isPasted: isPastedPage(message.text),
    upcomingTournaments: tournaments.filter(
      ({ endDate, status }) => endDate >= today && ACTIVE_STATUSES.includes(status),
    ),
    players: await db('players').where({ familyId }).orderBy('createdAt'),
    previousReply: await findLastReply(db, { playerId: player.id, userId }),
    history: await listModelHistory(db, player.id),
  };
}
