/** How many reminders of a kind a family has e-mailed per UTC day. A deadline has no quota. */
const DAILY_MAIL_QUOTA_BY_KIND = { custom: 50, tournament_change: 50 };

const getUsageKey = ({ familyId, kind }) => `${familyId} ${kind}`;

/**
 * Counts `reminders` against their families' quotas. `trx` must hold those families' locks.
 *
 * @param {{familyId: string, kind: string}[]} reminders
 * @param {Date} now
 * @returns {Promise<object[]>} The reminders that may be e-mailed.
 */
export async function consumeMailQuota(trx, reminders, now) {
  const hasQuota = ({ kind }) => kind in DAILY_MAIL_QUOTA_BY_KIND;
  const limitedReminders = reminders.filter(hasQuota);
  if (limitedReminders.length === 0) {
    return reminders;
  }

  const date = now.toISOString().slice(0, 10);
  const familyIds = limitedReminders.map(({ familyId }) => familyId);
  const usages = await trx('mailUsages').where({ date }).whereIn('familyId', familyIds);
  const usagesByKey = new Map(usages.map((usage) => [getUsageKey(usage), usage]));
  const mailedReminders = reminders.filter((reminder) => !hasQuota(reminder));
  for (const reminder of limitedReminders) {
    const { familyId, kind } = reminder;
    const reminderCount = (usagesByKey.get(getUsageKey(reminder))?.reminderCount ?? 0) + 1;
    usagesByKey.set(getUsageKey(reminder), { familyId, kind, date, reminderCount });
    if (reminderCount <= DAILY_MAIL_QUOTA_BY_KIND[kind]) {
      mailedReminders.push(reminder);
    }
  }

  await trx('mailUsages')
    .insert([...usagesByKey.values()])
    .onConflict(['familyId', 'kind'])
    .merge();
  return mailedReminders;
}
