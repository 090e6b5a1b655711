// A delivery's turn is its position among its own family's, and the lowest turn is claimed first.
// A family's first delivery is therefore sent before another family's second.
const INSERT_DELIVERIES = `
  with backlogs as materialized (
    select family_id, channel, count(*) as delivery_count
    from reminder_deliveries join memberships using (user_id)
    where family_id = any(:familyIds)
    group by family_id, channel
  )
  insert into reminder_deliveries (reminder_id, user_id, channel, push_token, available_at, turn)
  select
    reminders.id, memberships.user_id, channel, target.push_token, :now,
    coalesce(backlogs.delivery_count, 0) + row_number() over (
      partition by family_id, channel order by reminders.deadline_at, reminders.fire_at
    )
  from reminders
  join memberships using (family_id)
  cross join lateral (
    select 'email' as channel, null as push_token where reminders.id = any(:mailedReminderIds)
    union
    select 'push', push_token from sessions
    where user_id = memberships.user_id and push_token is not null
  ) as target
  left join backlogs using (family_id, channel)
  where reminders.id = any(:reminderIds) and channel = any(:channelNames)`;

// One statement leases the rows and reads everything that decides whether they are still sent.
// An expired lease is only released, and claimed after `graceEnd`: it may have expired during a
// database outage, and its sender then needs that time to record that the message was sent.
const CLAIM_DELIVERIES = `
  with claimed as (
    update reminder_deliveries set
      is_leased = not is_leased,
      available_at = case when is_leased then :graceEnd::timestamptz else :leaseEnd end
    where id = any(array(
      select id from reminder_deliveries
      where channel = :channelName and available_at <= :now
      order by turn, id
      limit :batchSize
      for update skip locked
    ))
    returning *
  )
  select
    claimed.id,
    claimed.failure_count as "failureCount",
    (
      select max(push_token) from sessions
      where user_id = claimed.user_id and push_token = claimed.push_token and expires_at > :now
    ) as "pushToken",
    (
      select json_build_object('role', role, 'isScheduleOnly', is_schedule_only) from memberships
      where user_id = claimed.user_id and family_id = reminders.family_id
    ) as membership,
    json_build_object(
      'id', reminders.id, 'key', key, 'kind', kind, 'title', title, 'fireAt', fire_at,
      'deadlineAt', deadline_at, 'status', status, 'sentAt', sent_at,
      'changedByUserId', changed_by_user_id
    ) as reminder,
    (
      select json_build_object(
        'id', id, 'email', email, 'notifyByEmail', notify_by_email, 'notifyByPush', notify_by_push,
        'remindEntry', remind_entry, 'remindWithdrawal', remind_withdrawal,
        'remindCancellation', remind_cancellation, 'remindCustom', remind_custom,
        'remindFinal', remind_final, 'remindMatch', remind_match, 'remindChanges', remind_changes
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
        'id', id, 'name', name, 'status', status, 'isAlternate', is_alternate,
        'entryDeadline', entry_deadline, 'withdrawalDeadline', withdrawal_deadline,
        'timezone', timezone, 'venueTimezone', venue_timezone
      ) from tournaments where id = reminders.tournament_id
    ) as tournament,
    (
      select json_build_object(
        'id', id, 'type', type, 'name', name, 'company', company, 'isCancelled', is_cancelled,
        'freeCancelUntil', free_cancel_until
      ) from travel_items where id = reminders.travel_item_id
    ) as "travelItem",
    (
      select json_build_object(
        'id', id, 'event', event, 'date', date, 'time', time, 'isNotBefore', is_not_before,
        'round', round, 'isConsolation', is_consolation, 'siteName', site_name, 'court', court,
        'result', result
      ) from matches where id = reminders.match_id
    ) as match
  from claimed
  join reminders on reminders.id = claimed.reminder_id
  where claimed.is_leased`;

/**
 * Queues a delivery for each reminder, member and channel.
 *
 * @param {object} batch
 * @param {string[]} batch.familyIds
 * @param {string[]} batch.reminderIds
 * @param {string[]} batch.mailedReminderIds Those of `reminderIds` that also go by e-mail.
 * @param {string[]} batch.channelNames
 * @param {Date} batch.now
 */
export const insertDeliveries = (trx, batch) => trx.raw(INSERT_DELIVERIES, batch);

/**
 * `membership` is null when the recipient has left the family, `pushToken` when its session ended.
 *
 * @param {{channelName: string, batchSize: number, now: Date, leaseEnd: Date, graceEnd: Date}} claim
 */
export async function claimDeliveries(db, claim) {
  // Not prepared: a plan that was cached while the queue was empty would scan it once it is full.
  const { rows } = await db.raw(CLAIM_DELIVERIES, claim);
  return rows;
}

export const deleteDeliveries = (db, ids) => db('reminderDeliveries').whereIn('id', ids).delete();

export const updateDelivery = (db, id, fields) =>
  db('reminderDeliveries').where({ id }).update(fields);
