import { randomUUID } from 'node:crypto';
import { toLocalDate } from '../../domain/dates.js';
import { createRateLimiter } from '../../rateLimiter.js';
import { createAiGate } from '../ai/aiGate.js';
import { playerResource } from '../players/playerResource.js';
import { getRecord } from '../../records/recordQueries.js';
import { createCustomReminder } from '../reminders/reminderService.js';
import { writeAsUser } from '../../sync/familyWrite.js';
import {
  findLastReply,
  hasMessage,
  insertMessages,
  listMessages,
  listModelHistory,
} from './chatQueries.js';
import { composeMedicalReply } from './medicalReply.js';
import { composeModelReply } from './modelReply.js';
import { isPastedPage } from './pastedText.js';
import { composeReminderReply } from './reminderReply.js';

// Bounds the storage of messages that need no model and so escape the AI quota.
const MESSAGE_LIMIT = { name: 'chat_messages', points: 500, duration: 24 * 60 * 60 };
const ACTIVE_STATUSES = ['planned', 'entered'];

/**
 * @typedef {object} Reply
 * @property {string} text
 * @property {object[]} [actions]
 * @property {{title: string, fireAt: string}} [reminder] Created with the reply.
 * @property {object} [pendingReminder] The request that the reply asks about.
 * @property {boolean} [isModelContext] Whether later requests to the model include the exchange.
 */

/** Loads what a reply to one message can depend on. */
async function loadTurn({ db, clock }, auth, player, { text, timezone }) {
  const now = clock.now();
  const today = toLocalDate(now, auth.family.timezone);
  const playerId = player.id;
  const tournaments = await db('tournaments').where({ playerId }).orderBy('startDate');
  return {
    text,
    timezone,
    now,
    today,
    player,
    tournaments,
    isPasted: isPastedPage(text),
    upcomingTournaments: tournaments.filter(
      ({ endDate, status }) => endDate >= today && ACTIVE_STATUSES.includes(status),
    ),
    players: await db('players').where({ familyId: auth.family.id }),
    previousReply: await findLastReply(db, { playerId, userId: auth.userId }),
    history: await listModelHistory(db, playerId),
  };
}

async function createReminderAction(write, playerId, fields) {
  const { id, title, fireAt } = await createCustomReminder(write, { playerId, ...fields });
  return { type: 'reminder', reminder: { id, title, fireAt } };
}

async function saveExchange(write, { id, playerId, text }, { reminder, ...reply }) {
  await getRecord(write.trx, playerResource, write.family.id, playerId);
  // A retry may have finished while this request waited for the model.
  if (await hasMessage(write.trx, { playerId, id })) {
    return;
  }
  const actions = reminder
    ? [await createReminderAction(write, playerId, reminder)]
    : reply.actions;
  await insertMessages(write, [
    { id, playerId, role: 'user', text, isModelContext: reply.isModelContext },
    { id: randomUUID(), playerId, role: 'assistant', ...reply, actions },
  ]);
}

export function createChatService(dependencies) {
  const { db, search } = dependencies;
  const { runAiRequest } = createAiGate(dependencies);
  const messageLimiter = createRateLimiter(dependencies, MESSAGE_LIMIT);

  /** @returns {Promise<Reply>} */
  async function composeReply(auth, turn) {
    return (
      composeMedicalReply(turn) ??
      composeReminderReply(turn) ??
      runAiRequest(auth, ({ ai, signal }) => composeModelReply({ ai, search, signal }, turn))
    );
  }

  async function getPage(auth, { playerId, beforeId }) {
    await getRecord(db, playerResource, auth.family.id, playerId);
    return listMessages(db, { familyId: auth.family.id, playerId, beforeId });
  }

  /** Stores the message and its reply together, once per `id`, and returns the latest page. */
  async function sendMessage(auth, { id, playerId, text, timezone }) {
    const player = await getRecord(db, playerResource, auth.family.id, playerId);
    const message = { id, playerId, text: text.trim(), timezone };
    if (!(await hasMessage(db, message))) {
      await messageLimiter.consume(auth.family.id);
      const reply = await composeReply(auth, await loadTurn(dependencies, auth, player, message));
      await writeAsUser(dependencies, auth, { permission: 'full' }, (write) =>
        saveExchange(write, message, reply),
      );
    }
    return listMessages(db, { familyId: auth.family.id, playerId });
  }

  return { getPage, sendMessage };
}
