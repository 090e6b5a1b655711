import { once } from 'node:events';
import { connect } from 'node:net';
import nodemailer from 'nodemailer';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { startMailInbox } from '../../dev/mailInbox.js';
import { createMailer } from './mailer.js';

const MESSAGE = { to: 'parent@example.com', subject: '123456 is your code', text: '123456' };
const { createTransport } = nodemailer;

afterEach(() => vi.restoreAllMocks());

/** Whatever host the URL names, the socket goes to a loopback inbox that has no STARTTLS. */
async function arrangePlainTextRelay(host) {
  const onAuth = vi.fn((_login, _session, callback) => callback(null, { user: 'relay' }));
  const inbox = await startMailInbox({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    onAuth,
  });
  onTestFinished(inbox.close);
  const connection = connect(new URL(inbox.smtpUrl).port, '127.0.0.1');
  await once(connection, 'connect');
  const getSocket = (_options, callback) => callback(null, { connection });
  vi.spyOn(nodemailer, 'createTransport').mockImplementation((options, defaults) =>
    createTransport({ ...options, getSocket }, defaults),
  );
  const smtpUrl = `smtp://user:password@${host}:587`;
  return { inbox, onAuth, mailer: createMailer({ smtpUrl, from: 'no-reply@example.com' }) };
}

it('sends neither the login nor the message to a remote relay without TLS', async () => {
  const { inbox, onAuth, mailer } = await arrangePlainTextRelay('relay.invalid');

  await expect(mailer.send(MESSAGE)).rejects.toMatchObject({ code: 'ETLS' });

  expect([onAuth.mock.calls, inbox.list()]).toEqual([[], []]);
});

it.each(['localhost', '127.0.0.1', '[::1]'])('sends without TLS to %s', async (host) => {
  const { inbox, mailer } = await arrangePlainTextRelay(host);

  await mailer.send(MESSAGE);

  expect(inbox.list()).toMatchObject([{ subject: MESSAGE.subject }]);
});
