import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A loopback SMTP server that keeps the messages that it receives in memory. */
export async function startMailInbox({ port = 0, ...smtpOptions } = {}) {
  const messages = [];

  async function storeMessage(stream, { envelope }) {
    const { subject, text, html, headers } = await simpleParser(stream);
    const content = { subject, text, html: html || '', listHeaders: headers.get('list') };
    const receivedAt = new Date().toISOString();
    for (const { address } of envelope.rcptTo) {
      messages.push({ id: randomUUID(), to: address, ...content, receivedAt });
    }
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    ...smtpOptions,
    onData: (stream, session, callback) =>
      storeMessage(stream, session).then(() => callback(), callback),
  });
  await once(smtpServer.listen(port, '127.0.0.1'), 'listening');
  // Without a listener, a client that disconnects in mid-message would crash the process.
  smtpServer.on('error', (error) => console.warn(`Mail inbox: ${error.message}`));

  return {
    smtpUrl: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    /** Newest first. Without `to`, the messages of all recipients. */
    list: (to) => messages.filter((message) => !to || message.to === to).reverse(),
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
