// One statement leases the rows and reads everything that decides whether they are still sent.
const CLAIM_DELIVERIES = `
  with claimed as (
    update reminder_deliveries set available_at = :leaseEnd
    where id = any(array(
      select id from reminder_deliveries
      where channel = :channelName and available_at <= :now
      order by available_at
      limit :batchSize
      for update skip locked
    ))
    returning *
  )
  select
    claimed.id,
    (
      select max(push_token) from sessions
      where user_id = claimed.user_id and push_token = claimed.push_token and expires_at > :now
    ) as "pushToken",
    (
      select role from memberships
      where user_id = claimed.user_id and family_id = reminders.family_id
    ) as role,
    json_build_object(
      'id', reminders.id, 'key', key, 'kind', kind, 'title', title, 'fireAt', fire_at,
      'deadlineAt', deadline_at, 'status', status, 'sentAt', sent_at
    ) as reminder,
    (
      select json_build_object(
        'email', email, 'notifyByEmail', notify_by_email, 'notifyByPush', notify_by_push,
        'remindEntry', remind_entry, 'remindWithdrawal', remind_withdrawal,
        'remindCancellation', remind_cancellation, 'remindCustom', remind_custom,
        'remindFinal', remind_final
      ) from users where id = claimed.user_id
    ) as "user",
    (
      select json_build_object(
        'timezone', timezone, 'subscriptionExpiresAt', subscription_expires_at
      ) from families where id = reminders.family_id
    ) as family,
    (select json_build_object('name', name) from players where id = reminders.player_id) as player,
    (
      select json_build_object(
        'id', id, 'name', name, 'status', status, 'entryDeadline', entry_deadline,
        'withdrawalDeadline', withdrawal_deadline
      ) from tournaments where id = reminders.tournament_id
    ) as tournament,
    (
      select json_build_object(
        'id', id, 'type', type, 'name', name, 'company', company, 'isCancelled', is_cancelled,
        'freeCancelUntil', free_cancel_until
      ) from travel_items where id = reminders.travel_item_id
    ) as "travelItem"
  from claimed
  join reminders on reminders.id = claimed.reminder_id`;

/**
 * `role` is null when the recipient has left the family, `pushToken` when its session has ended.
 *
 * @param {{channelName: string, batchSize: number, now: Date, leaseEnd: Date}} claim
 */
export async function claimDeliveries(db, claim) {
  const { rows } = await db.raw(CLAIM_DELIVERIES, claim);
  return rows;
}

export const deleteDelivery = (db, id) => db('reminderDeliveries').where({ id }).delete();

export const postponeDelivery = (db, id, availableAt) =>
  db('reminderDeliveries').where({ id }).update({ availableAt });
