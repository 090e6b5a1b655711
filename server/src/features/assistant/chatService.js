import { randomUUID } from 'node:crypto';
import { createRateLimiter } from '../../rateLimiter.js';
import { createAiGate } from '../ai/aiGate.js';
import { playerResource } from '../players/playerResource.js';
import { getRecord } from '../../records/recordQueries.js';
import { createCustomReminder } from '../reminders/reminderService.js';
import { writeAsUser } from '../../sync/familyWrite.js';
import { hasMessage, insertMessages, listMessages } from './chatQueries.js';
import { classifyMedicalMessage } from './medical/classifyMessage.js';
import { composeModelReply, composeReferral } from './modelReply.js';
import { buildReferral } from './referral.js';
import {
  addUnreadNote,
  composeReminderInquiryReply,
  composeReminderReply,
} from './reminderReply.js';
import { loadTurn } from './turn.js';

// Bounds the storage of messages that need no model and so escape the AI quota.
const MESSAGE_LIMIT = { name: 'chat_messages', points: 500, duration: 24 * 60 * 60 };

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
  const actions = [...(reply.actions ?? [])];
  if (reminder) {
    actions.push(await createReminderAction(write, playerId, reminder));
  }
  await insertMessages(write, [
    { id, playerId, role: 'user', text, isModelContext: reply.isModelContext },
    { id: randomUUID(), playerId, role: 'assistant', ...reply, actions },
  ]);
}

export function createChatService(dependencies) {
  const { db, search, logger } = dependencies;
  const { runAiRequest } = createAiGate(dependencies);
  const messageLimiter = createRateLimiter(dependencies, MESSAGE_LIMIT);

  /** A medical check replaces advice only: a reminder or a lookup is answered beside the referral. */
  async function composeReply(auth, turn) {
    const level = classifyMedicalMessage(turn);
    const reminderReply =
      composeReminderReply(turn) ?? (await composeReminderInquiryReply(turn, db));
    if (reminderReply) {
      return level ? buildReferral(level, reminderReply) : addUnreadNote(reminderReply, turn);
    }
    const context = {
      logger,
      runAiRequest: (callback) =>
        runAiRequest(auth, (clients) => callback({ ...clients, search, db })),
    };
    return level ? composeReferral(context, turn, level) : composeModelReply(context, turn);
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
