import ipaddr from 'ipaddr.js';
import nodemailer from 'nodemailer';

const CONNECTION_TIMEOUT_MS = 10_000;
// Long enough for a relay that takes ten seconds over each of its nine replies.
const SEND_TIMEOUT_MS = 100_000;

/** How long a request waits for its mail. The app's request timeout is 15 seconds. */
export const REQUEST_MAIL_TIMEOUT_MS = 11_000;

function isLoopback(smtpUrl) {
  const host = new URL(smtpUrl).hostname.replace(/^\[(.*)\]$/, '$1');
  return (
    host === 'localhost' || (ipaddr.isValid(host) && ipaddr.process(host).range() === 'loopback')
  );
}

/**
 * @typedef {object} Mailer
 * @property {(message: object, options?: {timeoutMs?: number}) => Promise<unknown>} send At
 *   `timeoutMs` it closes the connection, which cancels the message, and rejects with an AbortError.
 * @property {() => void} close
 */

/**
 * A pooled mailer queues messages, so mail that a request waits for needs an unpooled one.
 *
 * @param {{smtpUrl: string, from: string, poolSize?: number}} options
 * @returns {Mailer}
 */
export function createMailer({ smtpUrl, from, poolSize = 0 }) {
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      // Otherwise the relay's login and the message go out as plain text when STARTTLS is not offered.
      requireTLS: !isLoopback(smtpUrl),
      pool: poolSize > 0,
      maxConnections: poolSize,
      // The caller retries, after checking that the message is still due.
      maxRequeues: 0,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      greetingTimeout: CONNECTION_TIMEOUT_MS,
    },
    { from },
  );
  return {
    send: (message, { timeoutMs = SEND_TIMEOUT_MS } = {}) =>
      transport.sendMail({ ...message, signal: AbortSignal.timeout(timeoutMs) }),
    close: () => transport.close(),
  };
}

/** A 5xx reply to any other command is about this server's login or sender, not the recipient. */
export const isRecipientRejected = (error) =>
  error.command === 'RCPT TO' && error.responseCode >= 500;
