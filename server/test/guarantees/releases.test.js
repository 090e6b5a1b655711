import pg from 'pg';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { listReleases } from '../../../dev/releases/index.js';
import { createApiClient } from '../apiClient.js';
import { createReminderHelpers } from '../reminderHelpers.js';
import { createEmptyDatabase } from '../testDatabase.js';
import { useTestServer } from '../useTestServer.js';

const indexById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

async function countRowsByTable(client) {
  const { rows: tables } = await client.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const rowCounts = {};
  for (const { tablename } of tables) {
    rowCounts[tablename] = (await client.query(`SELECT FROM public.${tablename}`)).rowCount;
  }
  return rowCounts;
}

describe.each(listReleases())('the migrated database of release $version', (release) => {
  const { account, changes } = release.pull;
  let client;
  let releasedRowCounts;
  let owner;

  const server = useTestServer(async () => {
    const databaseUrl = await createEmptyDatabase();
    client = new pg.Client(databaseUrl);
    await client.connect();
    await client.query(release.databaseDump);
    releasedRowCounts = await countRowsByTable(client);
    return { databaseUrl };
  });

  beforeAll(() => {
    owner = createApiClient(server.url, release.token);
  });

  afterAll(() => client.end());

  beforeEach(() => server.clock.set(release.recordedAt));

  it('keeps every row', async () => {
    const rowCounts = await countRowsByTable(client);

    for (const [table, releasedRowCount] of Object.entries(releasedRowCounts)) {
      expect(rowCounts[table], table).toBeGreaterThanOrEqual(releasedRowCount);
    }
  });

  it.each(Object.keys(changes))('returns the %s with their values', async (collection) => {
    const pull = await owner.pull();

    expect(indexById(pull.changes[collection])).toMatchObject(indexById(changes[collection]));
  });

  it('returns the settings, the members and the invites', async () => {
    const { user, family, members, invites } = account;

    const pull = await owner.pull();

    expect(pull.account).toMatchObject({
      user,
      family,
      members,
      invites: invites.map(({ email, code }) => ({ email, code })),
    });
  });

  it('gives each member the access that they had', async () => {
    const { members } = (await owner.pull()).account;

    expect(members.map(({ isScheduleOnly }) => isScheduleOnly)).toEqual(
      account.members.map(({ isScheduleOnly = false }) => isScheduleOnly),
    );
  });

  it('shares and links no expense that was not shared or linked', async () => {
    const toSharing = ({ id, splitId = null, payer = null, firstPayerPercent = null }) => ({
      id,
      splitId,
      payer,
      firstPayerPercent,
    });

    const { expenses } = (await owner.pull()).changes;

    expect(indexById(expenses)).toMatchObject(indexById(changes.expenses.map(toSharing)));
  });

  it('returns the chat history', async () => {
    const maya = changes.players.find(({ name }) => name === 'Maya');

    const { body } = await owner.get('/v1/assistant/messages').query({ playerId: maya.id });

    expect(body.messages.at(-1).text).toBe('How do I improve a second serve?');
  });

  it.each(account.calendarFeeds)('serves calendar feed %# at its address', async ({ url }) => {
    const { text } = await server.anonymous.get(new URL(url).pathname);

    expect(text).toContain('Desert Winter Open');
  });

  it('does not repeat a reminder that was sent', async () => {
    await createReminderHelpers(server).deliver();

    expect(server.inbox.list(account.user.email)).toEqual([]);
  });

  it.each([
    ['was waiting for delivery', /draw/],
    ['was scheduled', /pack/i],
  ])('sends a reminder that %s', async (_state, titlePattern) => {
    const { fireAt } = changes.reminders.find(({ title }) => titlePattern.test(title));
    server.clock.set(fireAt);

    await createReminderHelpers(server).deliver();

    const subjects = server.inbox.list(account.user.email).map(({ subject }) => subject);
    expect(subjects).toContainEqual(expect.stringMatching(titlePattern));
  });
});
