import { createChannels } from '../features/reminders/channels.js';
import { DELIVERY_BATCH_SIZE, sendDeliveryBatch } from '../features/reminders/delivery.js';
import { dispatchDueReminders } from '../features/reminders/dispatch.js';
import { startPollingLoop } from './pollingLoop.js';

const POLL_INTERVAL_MS = 1000;
const SENDERS_PER_CHANNEL = 2;

/** Per process and channel. The reminder mailer's pool has as many connections. */
export const MAX_CONCURRENT_SENDS = SENDERS_PER_CHANNEL * DELIVERY_BATCH_SIZE;

/**
 * Dispatches and sends reminders until stopped. Each channel has its own senders, so that a slow
 * SMTP server delays neither pushes nor the dispatch.
 */
export function startReminderJob(dependencies) {
  const channels = createChannels(dependencies);
  const channelNames = channels.map(({ name }) => name);
  const startLoop = (name, step) =>
    startPollingLoop({ name, step, intervalMs: POLL_INTERVAL_MS, logger: dependencies.logger });

  const senders = channels.flatMap((channel) =>
    Array.from({ length: SENDERS_PER_CHANNEL }, () =>
      startLoop(channel.name, (signal) => sendDeliveryBatch(dependencies, channel, signal)),
    ),
  );

  async function dispatchAndResumeSenders() {
    const reminderCount = await dispatchDueReminders(dependencies, channelNames);
    if (reminderCount > 0) {
      senders.forEach((sender) => sender.resume());
    }
    return reminderCount;
  }

  const loops = [startLoop('dispatch', dispatchAndResumeSenders), ...senders];

  return {
    isRunning: () => loops.every((loop) => loop.isRunning()),
    stop: () => Promise.all(loops.map((loop) => loop.stop())),
  };
}
