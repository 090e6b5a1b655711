import { afterEach, expect, it } from 'vitest';
import { DELIVERY_BATCH_SIZE } from '../../src/features/reminders/delivery.js';
import { reminderResource } from '../../src/features/reminders/reminderResource.js';
import { tournamentResource } from '../../src/features/tournaments/tournamentResource.js';
import { createRecords } from '../../src/records/recordService.js';
import { writeFamily } from '../../src/sync/familyWrite.js';
import { buildTournament } from '../builders.js';
import { createReminderHelpers } from '../reminderHelpers.js';
import { useTestServer } from '../useTestServer.js';

const BACKLOG_SIZE = 2000;
const QUOTA = 50;
const server = useTestServer();
const helpers = createReminderHelpers(server);
const { createOwner, dispatch, getInstant, listPushes, registerPushToken, sendBatch } = helpers;

afterEach(() => server.db('families').delete());

function createMany({ owner }, resource, count, buildRecord) {
  const inputs = Array.from({ length: count }, buildRecord);
  return writeFamily(server.dependencies, owner.familyId, (write) =>
    createRecords(write, resource, inputs),
  );
}

const createDueCustoms = (family, count) =>
  createMany(family, reminderResource, count, () => family.buildCustom({ fireAt: getInstant(0) }));

const createDueDeadlines = (family, count) =>
  createMany(family, tournamentResource, count, () =>
    buildTournament({
      playerId: family.player.id,
      entryDeadline: getInstant(48),
      checklistItems: [],
    }),
  );

/** A mailer that only lists its recipients. */
function createRecorder() {
  const recipients = [];
  return { recipients, reminderMailer: { send: async ({ to }) => recipients.push(to) } };
}

async function countDeliveredMail() {
  const { recipients, reminderMailer } = createRecorder();
  await helpers.deliver({ reminderMailer });
  return recipients.length;
}

async function dispatchAll() {
  while (await dispatch());
}

it.each([
  ['custom reminders', createDueCustoms],
  ['deadlines', createDueDeadlines],
])("sends a later family's reminder in the next batch behind 2,000 %s", async (_title, create) => {
  await create(await createOwner(), BACKLOG_SIZE);
  await dispatchAll();
  server.clock.advance(1000);
  const laterFamily = await createOwner();
  await createDueDeadlines(laterFamily, 1);
  const { recipients, reminderMailer } = createRecorder();

  await dispatch();
  await sendBatch({ reminderMailer });

  expect(recipients).toHaveLength(DELIVERY_BATCH_SIZE);
  expect(recipients).toContain(laterFamily.owner.email);
});

it("dispatches a later family's reminder in the first batch of 2,000", async () => {
  await createDueCustoms(await createOwner(), BACKLOG_SIZE);
  server.clock.advance(1000);
  const laterFamily = await createOwner();
  await createDueDeadlines(laterFamily, 1);

  await dispatch();

  expect(await helpers.listReminders(laterFamily.owner)).toMatchObject([{ status: 'sent' }]);
});

it("e-mails only a day's quota of custom reminders, and pushes them all", async () => {
  const family = await createOwner();
  const pushToken = await registerPushToken(family.owner);
  await createDueCustoms(family, QUOTA + 1);

  const mailCount = await countDeliveredMail();

  expect([mailCount, listPushes(pushToken).length]).toEqual([QUOTA, QUOTA + 1]);
});

async function arrangeExhaustedQuota() {
  const family = await createOwner();
  const [reminder] = await createDueCustoms(family, QUOTA);
  await countDeliveredMail();
  return { family, reminder };
}

it('counts a moved reminder against the quota again', async () => {
  const { family, reminder } = await arrangeExhaustedQuota();

  await family.owner.patch(`/v1/reminders/${reminder.id}`, { fireAt: getInstant(-1) }).expect(200);

  expect(await countDeliveredMail()).toBe(0);
});

it('e-mails every deadline, whatever the quota', async () => {
  const { family } = await arrangeExhaustedQuota();

  await createDueDeadlines(family, QUOTA + 1);

  expect(await countDeliveredMail()).toBe(QUOTA + 1);
});

it('e-mails custom reminders again on the next day', async () => {
  const { family } = await arrangeExhaustedQuota();

  server.clock.set(getInstant(24));
  await createDueCustoms(family, 1);

  expect(await countDeliveredMail()).toBe(1);
});
