import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { setTimeout as delay } from 'node:timers/promises';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { startMailInbox } from '../../dev/mailInbox.js';
import { createMailer, REQUEST_MAIL_TIMEOUT_MS } from '../../src/adapters/mailer.js';
import { createApiClient } from '../apiClient.js';
import { generateEmail } from '../deployment.js';
import { createReminderHelpers } from '../reminderHelpers.js';
import { startServerProcess } from '../serverProcess.js';
import { IS_SOAK } from '../soak.js';
import { useTestServer } from '../useTestServer.js';

const APP_TIMEOUT_MS = 15_000;
const LEASE_MS = 30_000;
const server = useTestServer();
const { createOwner, deliver, getInstant } = createReminderHelpers(server);

afterEach(async () => {
  vi.useRealTimers();
  vi.restoreAllMocks();
  await server.db('reminderDeliveries').delete();
});

/** A relay that withholds its reply to RCPT TO until `resume()`. */
async function startPausedRelay() {
  const onRcptTo = vi.fn();
  const onClose = vi.fn();
  const inbox = await startMailInbox({ onRcptTo, onClose });
  const mailer = createMailer({ smtpUrl: inbox.smtpUrl, from: 'no-reply@example.com' });
  onTestFinished(inbox.close);
  return {
    inbox,
    mailer,
    waitForRecipient: () => vi.waitUntil(() => onRcptTo.mock.calls.length > 0, 10_000),
    waitForDisconnect: () => vi.waitUntil(() => onClose.mock.calls.length > 0, 10_000),
    resume: () => onRcptTo.mock.calls.forEach(([, , callback]) => callback()),
  };
}

async function arrangeDueReminder() {
  const { owner, createTournament } = await createOwner();
  await createTournament({ entryDeadline: getInstant(48) });
  return owner;
}

it('sends one message when a send outlasts its first lease', async () => {
  const owner = await arrangeDueReminder();
  const relay = await startPausedRelay();
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const slowDelivery = deliver({ reminderMailer: relay.mailer });
  await relay.waitForRecipient();

  server.clock.advance(LEASE_MS);
  vi.advanceTimersByTime(LEASE_MS);
  await vi.waitUntil(() =>
    server.db('reminderDeliveries').where('availableAt', '>', server.clock.now()).first(),
  );
  await deliver();
  relay.resume();
  await slowDelivery;

  expect([...relay.inbox.list(owner.email), ...server.inbox.list(owner.email)]).toHaveLength(1);
});

it('cancels a send at its timeout', async () => {
  const relay = await startPausedRelay();

  const sending = relay.mailer.send({ to: generateEmail(), text: 'Text' }, { timeoutMs: 500 });

  await expect(sending).rejects.toMatchObject({ name: 'AbortError' });
  await relay.waitForDisconnect();
  expect(relay.inbox.list()).toEqual([]);
});

it.each([
  ['a full mailbox', { command: 'RCPT TO', responseCode: 452 }, 3600],
  ['a timeout', { name: 'AbortError' }, 3600],
  ['an outage', { command: 'CONN', code: 'ESOCKET' }, 120],
])('doubles the delay after %s up to its maximum', async (_title, errorFields, maxSeconds) => {
  await arrangeDueReminder();
  const reminderMailer = { send: () => Promise.reject(Object.assign(new Error(), errorFields)) };
  const expected = [10, 20, 40, 80, 160, 320, 640, 1280, 2560, 5120].map((seconds) =>
    Math.min(seconds, maxSeconds),
  );
  const delaysInSeconds = [];

  while (delaysInSeconds.length < expected.length) {
    await deliver({ reminderMailer });
    const { availableAt } = await server.db('reminderDeliveries').first();
    delaysInSeconds.push((Date.parse(availableAt) - server.clock.now()) / 1000);
    server.clock.set(availableAt);
  }

  expect(delaysInSeconds).toEqual(expected);
});

it('answers a sign-in request in time, and delivers its code afterwards', async () => {
  const relay = await startPausedRelay();
  vi.spyOn(server.dependencies.mailer, 'send').mockImplementation(relay.mailer.send);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
  const request = server.anonymous.post('/v1/auth/codes', { email: generateEmail() });
  const status = request.then((response) => response.status);
  await relay.waitForRecipient();

  vi.advanceTimersByTime(REQUEST_MAIL_TIMEOUT_MS);

  expect(await status).toBe(204);
  relay.resume();
  await expect.poll(() => relay.inbox.list()).toHaveLength(1);
});

/** A relay whose every reply is `delayMs` late. */
async function startSlowRelay(delayMs) {
  async function* delayReplies(replies) {
    for await (const reply of replies) {
      yield await delay(delayMs, reply);
    }
  }
  const inbox = await startMailInbox();
  const proxy = createServer((socket) => {
    const upstream = connect(new URL(inbox.smtpUrl).port, '127.0.0.1');
    pipeline(socket, upstream, delayReplies, socket, () => {});
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    proxy.close();
    return inbox.close();
  });
  return { inbox, smtpUrl: `smtp://127.0.0.1:${proxy.address().port}` };
}

it.runIf(IS_SOAK)(
  'sends each message once through a relay that takes 7 s per reply',
  { timeout: 180_000 },
  async () => {
    server.clock.set(new Date());
    const { owner, buildCustom } = await createOwner();
    await owner.create('/v1/reminders', buildCustom({ fireAt: getInstant(0) }));
    const { inbox, smtpUrl } = await startSlowRelay(7000);
    const production = await startServerProcess({ databaseUrl: server.databaseUrl, smtpUrl });
    onTestFinished(production.close);
    const email = generateEmail();

    await createApiClient(production.url)
      .post('/v1/auth/codes', { email })
      .timeout(APP_TIMEOUT_MS)
      .expect(204);
    await delay(3 * LEASE_MS);

    expect([inbox.list(owner.email).length, inbox.list(email).length]).toEqual([1, 1]);
  },
);
