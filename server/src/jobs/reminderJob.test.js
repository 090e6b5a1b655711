import { setTimeout as delay } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { startMailInbox } from '../../dev/mailInbox.js';
import { buildPlayer, buildTournament } from '../../test/builders.js';
import { startServerProcess } from '../../test/serverProcess.js';
import { IS_SOAK } from '../../test/soak.js';
import { startTcpProxy } from '../../test/tcpProxy.js';
import { startTestServer } from '../../test/testServer.js';
import { addDays, HOUR_MS } from '../domain/dates.js';
import { getDateInZone } from '../domain/timezones.js';
import { createRecords } from '../records/recordService.js';
import { writeFamily } from '../sync/familyWrite.js';
import { tournamentResource } from '../features/tournaments/tournamentResource.js';
import { MAX_CONCURRENT_SENDS } from './reminderJob.js';

const FAMILY_COUNT = IS_SOAK ? 100 : 5;
const REMINDERS_PER_FAMILY = 10;
const MESSAGE_COUNT = FAMILY_COUNT * REMINDERS_PER_FAMILY * 2;
const OUTAGE_MS = IS_SOAK ? 60_000 : 0;
const RECOVERY_TIMEOUT_MS = 180_000;
const POLL_OPTIONS = { timeout: RECOVERY_TIMEOUT_MS, interval: 200 };

vi.setConfig({ testTimeout: 2 * RECOVERY_TIMEOUT_MS, maxConcurrency: 2 });

/** A database whose families have two recipients each. Its API runs no delivery job. */
async function arrangeFamilies({ onTestFinished, annotate }) {
  const server = await startTestServer();
  onTestFinished(server.close);
  server.clock.set(new Date());
  const families = [];
  while (families.length < FAMILY_COUNT) {
    const owner = await server.signIn();
    const member = await server.addMember(owner);
    families.push({ owner, member, player: await owner.create('/v1/players', buildPlayer()) });
  }

  async function createDueReminders() {
    const startDate = addDays(getDateInZone(server.clock.now(), 'UTC'), 20);
    const entryDeadline = new Date(Date.now() + 48 * HOUR_MS).toISOString();
    for (const { owner, player } of families) {
      const inputs = Array.from({ length: REMINDERS_PER_FAMILY }, (_, index) =>
        buildTournament({
          playerId: player.id,
          name: `Open ${index}`,
          startDate,
          endDate: startDate,
          entryDeadline,
        }),
      );
      await writeFamily(server.dependencies, owner.familyId, (write) =>
        createRecords(write, tournamentResource, inputs),
      );
    }
  }

  // One statement, so that a dispatch cannot commit between reading the two tables.
  async function isDrained() {
    const { rows } = await server.db.raw(`
      select 1 from reminders where status = 'scheduled' and not is_final
      union all select 1 from reminder_deliveries`);
    return rows.length === 0;
  }

  async function waitUntilDrained() {
    const startTime = performance.now();
    await vi.waitUntil(isDrained, POLL_OPTIONS);
    await annotate(`Drained in ${Math.round(performance.now() - startTime)} ms`);
  }

  return {
    databaseUrl: server.databaseUrl,
    db: server.db,
    families,
    createDueReminders,
    waitUntilDrained,
  };
}

async function startOwned({ onTestFinished }, resourcePromise) {
  const resource = await resourcePromise;
  onTestFinished(() => resource.close());
  return resource;
}

const startTwoProcesses = (context, options) =>
  Promise.all([0, 1].map(() => startOwned(context, startServerProcess(options))));

/** An inbox whose `midpoint` resolves when a quarter of the messages have been addressed. */
async function startObservedInbox(context) {
  let recipientCount = 0;
  let resolveMidpoint;
  const midpoint = new Promise((resolve) => (resolveMidpoint = resolve));
  function onRcptTo(_address, _session, callback) {
    recipientCount += 1;
    if (recipientCount === Math.floor(MESSAGE_COUNT / 4)) {
      resolveMidpoint();
    }
    callback();
  }
  return { ...(await startOwned(context, startMailInbox({ onRcptTo }))), midpoint };
}

function countDeliveries(keys) {
  const distinctCount = new Set(keys).size;
  return { distinctCount, repeatCount: keys.length - distinctCount };
}

// The subject's first part is the time left, which can differ in a repeat.
const countMail = (messages) =>
  countDeliveries(messages.map(({ to, subject }) => `${to} ${subject.split(' · ').at(-1)}`));

const EXACTLY_ONCE = { distinctCount: MESSAGE_COUNT, repeatCount: 0 };

it.concurrent('loses nothing when a process is killed in mid-delivery', async (context) => {
  const { databaseUrl, createDueReminders, waitUntilDrained } = await arrangeFamilies(context);
  const inbox = await startObservedInbox(context);
  const [killed] = await startTwoProcesses(context, { databaseUrl, smtpUrl: inbox.smtpUrl });

  await Promise.all([createDueReminders(), inbox.midpoint.then(killed.close)]);
  await waitUntilDrained();

  const { distinctCount, repeatCount } = countMail(inbox.list());
  await context.annotate(`${repeatCount} messages repeated`);
  expect(distinctCount).toBe(MESSAGE_COUNT);
  expect(repeatCount).toBeLessThanOrEqual(MAX_CONCURRENT_SENDS);
});

it.concurrent('sends each e-mail once after PostgreSQL was down', async (context) => {
  const { databaseUrl, createDueReminders, waitUntilDrained } = await arrangeFamilies(context);
  const inbox = await startObservedInbox(context);
  const proxy = await startOwned(context, startTcpProxy(databaseUrl, 5432));
  const processes = await startTwoProcesses(context, {
    databaseUrl: proxy.url,
    smtpUrl: inbox.smtpUrl,
  });

  await Promise.all([createDueReminders(), inbox.midpoint.then(proxy.disconnect)]);
  await vi.waitUntil(
    async () => (await fetch(`${processes[0].url}/health`)).status === 503,
    POLL_OPTIONS,
  );
  await delay(OUTAGE_MS);
  proxy.reconnect();
  await waitUntilDrained();

  expect(countMail(inbox.list())).toEqual(EXACTLY_ONCE);
});

it.concurrent('sends each e-mail once after SMTP was down', async (context) => {
  const { databaseUrl, createDueReminders, waitUntilDrained } = await arrangeFamilies(context);
  const inbox = await startOwned(context, startMailInbox());
  const proxy = await startOwned(context, startTcpProxy(inbox.smtpUrl));
  proxy.disconnect();
  await startTwoProcesses(context, { databaseUrl, smtpUrl: proxy.url });

  await createDueReminders();
  await vi.waitUntil(() => proxy.getRefusedCount() >= MESSAGE_COUNT / 4, POLL_OPTIONS);
  await delay(OUTAGE_MS);
  proxy.reconnect();
  await waitUntilDrained();

  expect(countMail(inbox.list())).toEqual(EXACTLY_ONCE);
});

it.concurrent('sends to everyone else when one address is rejected', async (context) => {
  const { databaseUrl, families, createDueReminders, waitUntilDrained } =
    await arrangeFamilies(context);
  const rejection = Object.assign(new Error('Unknown recipient'), { responseCode: 550 });
  const onRcptTo = ({ address }, _session, callback) =>
    callback(address === families[0].owner.email ? rejection : null);
  const inbox = await startOwned(context, startMailInbox({ onRcptTo }));
  await startTwoProcesses(context, { databaseUrl, smtpUrl: inbox.smtpUrl });

  await createDueReminders();
  await waitUntilDrained();

  expect(countMail(inbox.list())).toEqual({
    distinctCount: MESSAGE_COUNT - REMINDERS_PER_FAMILY,
    repeatCount: 0,
  });
});

it.concurrent('sends each reminder once per recipient and channel', async (context) => {
  const { databaseUrl, families, createDueReminders, waitUntilDrained } =
    await arrangeFamilies(context);
  for (const user of families.flatMap(({ owner, member }) => [owner, member])) {
    await user.put('/v1/auth/sessions/current/push-token', { pushToken: user.userId });
  }
  // Only the dev entry point has a push sender. Each process keeps what it has sent.
  const processes = await startTwoProcesses(context, { databaseUrl, entryPoint: 'dev/index.js' });
  const listSent = async (path) =>
    (await Promise.all(processes.map(async ({ url }) => (await fetch(url + path)).json()))).flat();

  await createDueReminders();
  await waitUntilDrained();

  const pushes = await listSent('/dev/pushes');
  expect({
    email: countMail(await listSent('/dev/mail')),
    push: countDeliveries(pushes.map(({ token, notification }) => `${token} ${notification.id}`)),
  }).toEqual({ email: EXACTLY_ONCE, push: EXACTLY_ONCE });
});
