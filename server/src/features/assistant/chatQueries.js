const MESSAGE_FIELDS = ['id', 'playerId', 'role', 'text', 'actions', 'createdAt'];
const PAGE_SIZE = 30;
const MODEL_HISTORY_SIZE = 6;

const selectNewestFirst = (db, where) =>
  db('chatMessages').where(where).orderBy('position', 'desc');

/** Returns the page of messages that precede the message `beforeId`, newest first. */
export async function listMessages(db, { familyId, playerId, beforeId }) {
  const query = selectNewestFirst(db, { familyId, playerId }).limit(PAGE_SIZE + 1);
  if (beforeId) {
    query.where(
      'position',
      '<',
      db('chatMessages').where({ playerId, id: beforeId }).select('position'),
    );
  }
  const rows = await query.select(MESSAGE_FIELDS);
  return { messages: rows.slice(0, PAGE_SIZE), hasMore: rows.length > PAGE_SIZE };
}

export async function hasMessage(db, { playerId, id }) {
  return Boolean(await db('chatMessages').where({ playerId, id }).first('id'));
}

/** A question about a reminder's time stops being pending once a tap has created that reminder. */
export async function findLastReply(db, { playerId, userId }) {
  const reply = await selectNewestFirst(db, { playerId, userId, role: 'assistant' }).first(
    'pendingReminder',
    'isModelContext',
    'createdAt',
  );
  const id = reply?.pendingReminder?.id;
  const isAnswered = id && (await db('reminders').where({ id }).first('id'));
  return isAnswered ? { ...reply, pendingReminder: null } : reply;
}

export async function listModelHistory(db, playerId) {
  const rows = await selectNewestFirst(db, { playerId, isModelContext: true })
    .limit(MODEL_HISTORY_SIZE)
    .select('role', 'text');
  return rows.reverse();
}

export function insertMessages({ trx, family, actor, now }, messages) {
  const rows = messages.map(({ actions = [], pendingReminder, ...message }) => ({
    ...message,
    familyId: family.id,
    userId: actor.userId,
    actions: JSON.stringify(actions),
    pendingReminder: pendingReminder ? JSON.stringify(pendingReminder) : null,
    createdAt: now,
  }));
  return trx('chatMessages').insert(rows);
}
