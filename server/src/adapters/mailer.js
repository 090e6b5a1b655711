import nodemailer from 'nodemailer';

// Below the app's 15-second request timeout; nodemailer's defaults are minutes.
const SMTP_TIMEOUT_MS = 10_000;

/** A pooled mailer queues messages, so mail that a request waits for needs an unpooled one. */
export function createMailer({ smtpUrl, from, poolSize = 0 }) {
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      pool: poolSize > 0,
      maxConnections: poolSize,
      // The caller retries, after checking that the message is still due.
      maxRequeues: 0,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from },
  );
  return {
    send: (message) => transport.sendMail(message),
    close: () => transport.close(),
  };
}
