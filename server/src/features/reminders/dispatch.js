import { isFinalRedundant } from '../../domain/reminders.js';

const BATCH_SIZE = 1000;

const selectDueReminders = (trx, now) =>
  trx('reminders')
    .where('reminders.status', 'scheduled')
    .where('reminders.fireAt', '<=', now)
    .orderBy('reminders.fireAt')
    .limit(BATCH_SIZE);

/**
 * Begins a write of many families at once: `writeFamily` would cost a transaction for each.
 * A family that is being written is skipped until the next poll.
 */
async function lockDueFamilies(trx, now) {
  const families = await trx('families')
    .withMaterialized(
      'locked',
      trx('families')
        .select('id')
        .whereIn('id', selectDueReminders(trx, now).select('familyId'))
        .forNoKeyUpdate()
        .skipLocked(),
    )
    .whereIn('id', trx('locked').select('id'))
    .increment('revision')
    .returning('id');
  return families.map(({ id }) => id);
}

function listDueReminders(trx, familyIds, now) {
  const firstSentAt = trx({ first: 'reminders' })
    .max('first.sentAt')
    .where('first.tournamentId', trx.ref('reminders.tournamentId'))
    .where('first.deadlineAt', trx.ref('reminders.deadlineAt'))
    .whereNull('first.travelItemId')
    .whereNotNull('first.key');
  return selectDueReminders(trx, now)
    .whereIn('familyId', familyIds)
    .select('id', 'fireAt', 'deadlineAt', 'isFinal', { firstSentAt });
}

function isObsolete(reminder, now) {
  const isClosed = reminder.deadlineAt !== null && new Date(reminder.deadlineAt) <= now;
  const firstSendTime = new Date(reminder.firstSentAt ?? now).getTime();
  return isClosed || (reminder.isFinal && isFinalRedundant(reminder, firstSendTime));
}

const INSERT_DELIVERIES = `
  insert into reminder_deliveries (reminder_id, user_id, channel, push_token, available_at)
  select reminders.id, memberships.user_id, target.channel, target.push_token, :now
  from reminders
  join memberships using (family_id)
  cross join lateral (
    select 'email' as channel, null as push_token
    union
    select 'push', push_token from sessions
    where user_id = memberships.user_id and push_token is not null
  ) as target
  where reminders.id = any(:reminderIds) and target.channel = any(:channelNames)`;

/**
 * Marks one batch of due reminders as sent and, in the same transaction, queues a delivery for
 * each recipient and channel. Preferences and access are checked when a delivery is sent.
 *
 * @param {string[]} channelNames
 * @returns {Promise<number>} How many reminders were handled.
 */
export function dispatchDueReminders({ db, clock }, channelNames) {
  return db.transaction(async (trx) => {
    const now = clock.now();
    const familyIds = await lockDueFamilies(trx, now);
    if (familyIds.length === 0) {
      return 0;
    }

    const reminders = await listDueReminders(trx, familyIds, now);
    const [reminderIds, obsoleteIds] = [[], []];
    for (const reminder of reminders) {
      (isObsolete(reminder, now) ? obsoleteIds : reminderIds).push(reminder.id);
    }

    await trx('reminders').whereIn('id', obsoleteIds).update({ status: 'cancelled' });
    await trx('reminders').whereIn('id', reminderIds).update({ status: 'sent', sentAt: now });
    await trx.raw(INSERT_DELIVERIES, { now, reminderIds, channelNames });
    return reminders.length;
  });
}
