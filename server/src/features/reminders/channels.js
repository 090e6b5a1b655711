import { composeReminderMail } from './reminderMail.js';

/**
 * @typedef {object} Channel
 * @property {'email' | 'push'} name
 * @property {(delivery: object) => boolean} isEnabled
 * @property {(delivery: object, message: {summary: string, notification: object}) => Promise<void>} send
 * @property {(error: Error) => boolean} isPermanentFailure
 */

/**
 * @typedef {object} PushSender
 * @property {(token: string, notification: object) => Promise<void>} send Rejects with an error
 *   whose `code` is `invalid_token` when a retry cannot succeed.
 */

const createEmailChannel = (mailer) => ({
  name: 'email',
  isEnabled: ({ user }) => user.notifyByEmail,
  send: ({ user }, message) => mailer.send({ to: user.email, ...composeReminderMail(message) }),
  // A 5xx reply to any other command is about this server's login or sender, not the recipient.
  isPermanentFailure: (error) => error.command === 'RCPT TO' && error.responseCode >= 500,
});

const createPushChannel = (pushSender) => ({
  name: 'push',
  isEnabled: ({ user, pushToken }) => user.notifyByPush && pushToken !== null,
  send: ({ pushToken }, { notification }) => pushSender.send(pushToken, notification),
  isPermanentFailure: (error) => error.code === 'invalid_token',
});

/**
 * @param {{reminderMailer: object, pushSender: PushSender | null}} dependencies
 * @returns {Channel[]}
 */
export function createChannels({ reminderMailer, pushSender }) {
  const emailChannel = createEmailChannel(reminderMailer);
  return pushSender ? [emailChannel, createPushChannel(pushSender)] : [emailChannel];
}
