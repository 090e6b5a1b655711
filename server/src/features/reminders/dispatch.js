import { isFinalRedundant } from '../../domain/reminders.js';
import { insertDeliveries } from './deliveryQueries.js';
import { consumeMailQuota } from './mailQuota.js';

const BATCH_SIZE = 1000;

const selectDueReminders = (trx, now) =>
  trx('reminders').where('status', 'scheduled').where('fireAt', '<=', now);

/**
 * Begins a write of many families at once: `writeFamily` would cost a transaction for each.
 * A family that is being written is skipped until the next poll.
 */
async function lockDueFamilies(trx, now) {
  const dueFamilyIds = selectDueReminders(trx, now)
    .select('familyId')
    .groupBy('familyId')
    .orderByRaw('min(fire_at)')
    .limit(BATCH_SIZE);
  const families = await trx('families')
    .withMaterialized(
      'locked',
      trx('families').select('id').whereIn('id', dueFamilyIds).forNoKeyUpdate().skipLocked(),
    )
    .whereIn('id', trx('locked').select('id'))
    .increment('revision')
    .returning('id');
  return families.map(({ id }) => id);
}

/** The batch takes every family's earliest reminder before any family's second. */
function listDueReminders(trx, familyIds, now) {
  const batchIds = selectDueReminders(trx, now)
    .select('id')
    .whereIn('familyId', familyIds)
    .orderByRaw('row_number() over (partition by family_id order by fire_at)')
    .limit(BATCH_SIZE);
  const firstSentAt = trx({ first: 'reminders' })
    .max('first.sentAt')
    .where('first.tournamentId', trx.ref('reminders.tournamentId'))
    .where('first.deadlineAt', trx.ref('reminders.deadlineAt'))
    .whereNull('first.travelItemId')
    .whereNull('first.matchId')
    .whereNotNull('first.key');
  return trx('reminders')
    .whereIn('id', batchIds)
    .orderBy('fireAt')
    .select('id', 'familyId', 'kind', 'fireAt', 'deadlineAt', 'isFinal', { firstSentAt });
}

function isObsolete(reminder, now) {
  const isClosed = reminder.deadlineAt !== null && new Date(reminder.deadlineAt) <= now;
  const firstSendTime = new Date(reminder.firstSentAt ?? now).getTime();
  return isClosed || (reminder.isFinal && isFinalRedundant(reminder, firstSendTime));
}

const listIds = (reminders) => reminders.map(({ id }) => id);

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

    const dueReminders = await listDueReminders(trx, familyIds, now);
    const obsoleteIds = listIds(dueReminders.filter((reminder) => isObsolete(reminder, now)));
    const reminders = dueReminders.filter((reminder) => !isObsolete(reminder, now));
    const reminderIds = listIds(reminders);
    const mailableReminders = reminders.filter(({ kind }) => kind !== 'match');
    const mailedReminderIds = listIds(await consumeMailQuota(trx, mailableReminders, now));

    await trx('reminders').whereIn('id', obsoleteIds).update({ status: 'cancelled' });
    await trx('reminders').whereIn('id', reminderIds).update({ status: 'sent', sentAt: now });
    await insertDeliveries(trx, { familyIds, reminderIds, mailedReminderIds, channelNames, now });
    return dueReminders.length;
  });
}
