import { setImmediate } from 'node:timers/promises';
import pRetry from 'p-retry';
import { HOUR_MS } from '../../domain/dates.js';
import { composeMessage, isSuspended } from './deliveryMessage.js';
import { claimDeliveries, deleteDeliveries, updateDelivery } from './deliveryQueries.js';
import { getRetryDelayMs } from './retryDelay.js';

/** A whole batch is sent at once, so no claimed delivery waits while its check goes stale. */
export const DELIVERY_BATCH_SIZE = 5;
const LEASE_MS = 30_000;
const LEASE_RENEWAL_INTERVAL_MS = 10_000;
const EXPIRED_LEASE_GRACE_MS = 10_000;
const SUSPENSION_POLL_INTERVAL_MS = 60_000;
const ACKNOWLEDGE_RETRY_OPTIONS = {
  forever: true,
  maxRetryTime: HOUR_MS,
  minTimeout: 500,
  factor: 1,
};

function postponeDelivery({ db, clock }, { id, failureCount }, delayMs) {
  const availableAt = new Date(clock.now().getTime() + delayMs);
  return updateDelivery(db, id, { availableAt, failureCount, isLeased: false });
}

function renewLease({ db, clock }, { id }) {
  return updateDelivery(db, id, { availableAt: new Date(clock.now().getTime() + LEASE_MS) });
}

/** Renews the lease until the send has ended, so that no other sender repeats a slow one. */
async function sendUnderLease(dependencies, channel, delivery, message) {
  const logFailure = (error) => dependencies.logger.warn({ err: error }, 'Lease renewal failed');
  const interval = setInterval(
    () => renewLease(dependencies, delivery).catch(logFailure),
    LEASE_RENEWAL_INTERVAL_MS,
  );
  try {
    await channel.send(delivery, message);
  } finally {
    clearInterval(interval);
  }
}

/** @returns {Promise<import('./retryDelay.js').FailureType | null>} Null when nothing failed. */
async function attemptDelivery(dependencies, channel, delivery) {
  const { clock, logger } = dependencies;
  try {
    const message = channel.isEnabled(delivery) && composeMessage(delivery, clock.now());
    if (message) {
      await sendUnderLease(dependencies, channel, delivery, message);
    }
    return null;
  } catch (error) {
    const failureType = channel.classifyFailure(error);
    // The error's message is left out because an SMTP response quotes the recipient's address.
    const { name, code, responseCode } = error;
    logger.warn(
      {
        deliveryId: delivery.id,
        channel: channel.name,
        failureType,
        error: { name, code, responseCode },
      },
      'Reminder delivery failed',
    );
    return failureType;
  }
}

/** Returns a function that deletes a delivery, with the others that end in the same loop iteration. */
function createAcknowledger(db, signal) {
  const retryOptions = { ...ACKNOWLEDGE_RETRY_OPTIONS, shouldRetry: () => !signal?.aborted };
  const pendingIds = [];
  return async function acknowledgeDelivery({ id }) {
    pendingIds.push(id);
    await setImmediate();
    const ids = pendingIds.splice(0);
    if (ids.length > 0) {
      // A sent message repeats unless its row is deleted, so the delete outlasts a database restart.
      await pRetry(() => deleteDeliveries(db, ids), retryOptions);
    }
  };
}

async function processDelivery(dependencies, channel, delivery, acknowledgeDelivery) {
  if (isSuspended(delivery, dependencies.clock.now().getTime())) {
    await postponeDelivery(dependencies, delivery, SUSPENSION_POLL_INTERVAL_MS);
    return;
  }
  const failureType = await attemptDelivery(dependencies, channel, delivery);
  if (failureType && failureType !== 'permanent') {
    const failureCount = delivery.failureCount + 1;
    const delayMs = getRetryDelayMs(failureType, failureCount);
    await postponeDelivery(dependencies, { ...delivery, failureCount }, delayMs);
    return;
  }
  await acknowledgeDelivery(delivery);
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
    graceEnd: new Date(now.getTime() + EXPIRED_LEASE_GRACE_MS),
  });
  const acknowledgeDelivery = createAcknowledger(dependencies.db, signal);
  const results = await Promise.allSettled(
    deliveries.map((delivery) =>
      processDelivery(dependencies, channel, delivery, acknowledgeDelivery),
    ),
  );
  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
  return deliveries.length;
}
