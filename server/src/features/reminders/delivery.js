import { DateTime } from 'luxon';
import pRetry from 'p-retry';
import pTimeout from 'p-timeout';
import { composeNotification, composeSummary } from '../../domain/reminderText.js';
import {
  applyPreferences,
  DEADLINE_LEAD_MS,
  planBookingReminders,
  planCustomReminder,
  planTournamentReminders,
} from '../../domain/reminders.js';
import { getZone } from '../../timezones.js';
import { getAccess } from '../../access/policy.js';
import { claimDeliveries, deleteDelivery, postponeDelivery } from './deliveryQueries.js';

/** A whole batch is sent at once, so no claimed delivery waits while its check goes stale. */
export const DELIVERY_BATCH_SIZE = 5;
const SEND_TIMEOUT_MS = 20_000;
export const LEASE_MS = 30_000;
export const RETRY_DELAY_MS = 10_000;
const ACKNOWLEDGE_RETRY_OPTIONS = { retries: 120, minTimeout: 500, factor: 1 };
const DEADLINE_FORMAT = 'ccc, LLL d, h:mm a ZZZZ';

/** Null when the reminder was cancelled, moved or overtaken by its deadline since its dispatch. */
function findCurrentPlan({ reminder, tournament, travelItem }, now) {
  if (reminder.status !== 'sent') {
    return null;
  }
  if (reminder.kind === 'custom') {
    const isExpired = now - Date.parse(reminder.sentAt) > DEADLINE_LEAD_MS;
    return isExpired ? null : planCustomReminder(reminder);
  }
  const plans = travelItem
    ? planBookingReminders(travelItem, now)
    : planTournamentReminders(tournament, now);
  return plans.find(({ key }) => key === reminder.key) ?? null;
}

/** A withdrawal, or a booking's cancellation, can be undone while the deadline is open. */
function isSuspended(delivery, now) {
  const { key, deadlineAt } = delivery.reminder;
  return key !== null && Date.parse(deadlineAt) > now && !findCurrentPlan(delivery, now);
}

const formatInZone = (instant, zone) =>
  DateTime.fromJSDate(new Date(instant), { zone: getZone(zone), locale: 'en-US' }).toFormat(
    DEADLINE_FORMAT,
  );

/** Null when the delivery is no longer due or permitted. */
function composeMessage(delivery, now) {
  const { role, family, user } = delivery;
  const sendTime = now.getTime();
  const plan = role && findCurrentPlan(delivery, sendTime);
  const permittedPlan =
    plan && applyPreferences(plan, { user, access: getAccess({ role, family, now }) });
  if (!permittedPlan) {
    return null;
  }
  const formatDeadline = (instant) => formatInZone(instant, family.timezone);
  return {
    summary: composeSummary(permittedPlan, sendTime),
    notification: composeNotification(permittedPlan, { ...delivery, sendTime, formatDeadline }),
  };
}

/** Resolves to false when the delivery must be retried. */
async function attemptDelivery({ clock, logger }, channel, delivery) {
  try {
    const message = channel.isEnabled(delivery) && composeMessage(delivery, clock.now());
    if (message) {
      await pTimeout(channel.send(delivery, message), { milliseconds: SEND_TIMEOUT_MS });
    }
    return true;
  } catch (error) {
    const isPermanent = channel.isPermanentFailure(error);
    // The error's message is left out because an SMTP response quotes the recipient's address.
    const { name, code, responseCode } = error;
    logger.warn(
      {
        deliveryId: delivery.id,
        channel: channel.name,
        isPermanent,
        error: { name, code, responseCode },
      },
      'Reminder delivery failed',
    );
    return isPermanent;
  }
}

async function processDelivery(dependencies, channel, delivery, signal) {
  const { db, clock } = dependencies;
  const isFinished =
    !isSuspended(delivery, clock.now().getTime()) &&
    (await attemptDelivery(dependencies, channel, delivery));
  if (!isFinished) {
    await postponeDelivery(db, delivery.id, new Date(clock.now().getTime() + RETRY_DELAY_MS));
    return;
  }
  // A sent message repeats unless its row is deleted, so the delete outlasts a database restart.
  await pRetry(() => deleteDelivery(db, delivery.id), {
    ...ACKNOWLEDGE_RETRY_OPTIONS,
    shouldRetry: () => !signal?.aborted,
  });
}

/**
 * Claims and sends one batch of a channel's deliveries.
 *
 * @param {import('./channels.js').Channel} channel
 * @param {AbortSignal} [signal] Ends the waiting for an unavailable database.
 * @returns {Promise<number>} How many deliveries were claimed.
 */
export async function sendDeliveryBatch(dependencies, channel, signal) {
  const now = dependencies.clock.now();
  const deliveries = await claimDeliveries(dependencies.db, {
    channelName: channel.name,
    batchSize: DELIVERY_BATCH_SIZE,
    now,
    leaseEnd: new Date(now.getTime() + LEASE_MS),
  });
  const results = await Promise.allSettled(
    deliveries.map((delivery) => processDelivery(dependencies, channel, delivery, signal)),
  );
  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
  return deliveries.length;
}
