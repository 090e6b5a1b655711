import pTimeout from 'p-timeout';
import { isRecipientRejected } from '../../adapters/mailer.js';
import { composeReminderMail } from './reminderMail.js';
import { buildUnsubscribeUrl } from './unsubscribe.js';

const PUSH_TIMEOUT_MS = 20_000;

/**
 * @typedef {object} Channel
 * @property {'email' | 'push'} name
 * @property {(delivery: object) => boolean} isEnabled
 * @property {(delivery: object, message: {summary: string, notification: object}) => Promise<unknown>} send
 * @property {(error: Error) => import('./retryDelay.js').FailureType} classifyFailure
 */

/**
 * @typedef {object} PushSender
 * @property {(token: string, notification: object) => Promise<void>} send Rejects with an error
 *   whose `code` is `invalid_token` when a retry cannot succeed.
 */

function classifyMailFailure(error) {
  if (isRecipientRejected(error)) {
    return 'permanent';
  }
  // After a timeout the relay may have the message, so a frequent retry could flood the recipient.
  const isTimeout = error.name === 'AbortError';
  return isTimeout || ['RCPT TO', 'DATA'].includes(error.command) ? 'message' : 'outage';
}

const createEmailChannel = (mailer, config) => ({
  name: 'email',
  isEnabled: ({ user }) => user.notifyByEmail,
  send: ({ user }, message) =>
    mailer.send({
      to: user.email,
      ...composeReminderMail(message, buildUnsubscribeUrl(config, user.id)),
    }),
  classifyFailure: classifyMailFailure,
});

const createPushChannel = (pushSender) => ({
  name: 'push',
  isEnabled: ({ user, pushToken }) => user.notifyByPush && pushToken !== null,
  // A push that outlasts its timeout can repeat. The phone shows each notification ID once.
  send: ({ pushToken }, { notification }) =>
    pTimeout(pushSender.send(pushToken, notification), { milliseconds: PUSH_TIMEOUT_MS }),
  classifyFailure: (error) => (error.code === 'invalid_token' ? 'permanent' : 'outage'),
});

/**
 * @param {{config: object, reminderMailer: object, pushSender: PushSender | null}} dependencies
 * @returns {Channel[]}
 */
export function createChannels({ config, reminderMailer, pushSender }) {
  const emailChannel = createEmailChannel(reminderMailer, config);
  return pushSender ? [emailChannel, createPushChannel(pushSender)] : [emailChannel];
}
