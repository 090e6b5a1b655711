import { randomUUID } from 'node:crypto';

const MAX_PUSH_COUNT = 5000;

/** A push sender that keeps its deliveries for the app's `PushService` stand-in to poll. */
export function createPushInbox(logger) {
  const pushes = [];

  /** Newest first; every device's without `token`. */
  const list = (token) => pushes.filter((push) => !token || push.token === token);

  async function send(token, notification) {
    pushes.unshift({ id: randomUUID(), token, notification, sentAt: new Date().toISOString() });
    pushes.splice(MAX_PUSH_COUNT);
    logger.info({ notificationId: notification.id }, 'Push delivered');
  }

  return { send, list };
}
