import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { DEMO_LOGINS } from '../../dev/seed/accounts.js';
import { seedDemoFamily } from '../../dev/seed/index.js';
import { createApiClient } from '../apiClient.js';
import { buildExpense } from '../builders.js';
import { copyRecord } from '../copyRecord.js';
import { hasPostgresProgram, runPostgresProgram, runProgram } from '../postgresPrograms.js';
import { SERVER_DIRECTORY } from '../serverProcess.js';
import { IS_SOAK } from '../soak.js';
import { createEmptyDatabase } from '../testDatabase.js';
import { startTestServer } from '../testServer.js';

const EXTRA_EXPENSE_COUNT = IS_SOAK ? 19_000 : 10;
const LOST_WRITE_COUNT = 3;
const [OWNER, MEMBER] = DEMO_LOGINS.map(({ email }) => ({ email }));

vi.setConfig({ hookTimeout: 180_000 });

// These three run the commands of docs/deployment.md.
const backUp = (databaseUrl, dumpPath) =>
  runPostgresProgram('pg_dump', ['--format=custom', '--file', dumpPath, databaseUrl]);

const restore = (databaseUrl, dumpPath) =>
  runPostgresProgram('pg_restore', [
    '--no-owner',
    '--no-privileges',
    '--single-transaction',
    `--dbname=${databaseUrl}`,
    dumpPath,
  ]);

const resetAfterRestore = (databaseUrl) =>
  runProgram(process.execPath, ['scripts/resetAfterRestore.js'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });

function indexPull(pages) {
  const [{ account }] = pages;
  const records = pages.flatMap(({ changes }) => Object.values(changes).flat());
  return { account, records: Object.fromEntries(records.map((record) => [record.id, record])) };
}

async function createExpenses(user, count) {
  const [{ id: playerId }] = (await user.get('/v1/players')).body;
  for (let index = 0; index < count; index += 1) {
    await user.create('/v1/expenses', buildExpense({ playerId }));
  }
}

describe.runIf(await hasPostgresProgram('pg_dump'))('a restored database', () => {
  let directory;
  let original;
  let restored;
  let owner;
  let pullsAtBackup;
  let cursorAfterBackup;

  beforeAll(async () => {
    directory = await mkdtemp(path.join(tmpdir(), 'changeover-backup-'));
    const dumpPath = path.join(directory, 'changeover.dump');
    original = await startTestServer();
    await seedDemoFamily(original.dependencies);
    owner = await original.signIn(OWNER);
    const member = await original.signIn(MEMBER);
    await copyRecord(original, owner.familyId, 'expenses', EXTRA_EXPENSE_COUNT);
    pullsAtBackup = { owner: await owner.pullPages(), member: await member.pullPages() };
    await backUp(original.databaseUrl, dumpPath);

    await createExpenses(owner, LOST_WRITE_COUNT);
    ({ cursor: cursorAfterBackup } = (await owner.pullPages()).at(-1));

    const databaseUrl = await createEmptyDatabase();
    await restore(databaseUrl, dumpPath);
    await resetAfterRestore(databaseUrl);
    restored = await startTestServer({ databaseUrl });
  });

  afterAll(async () => {
    await Promise.all([original?.close(), restored?.close()]);
    await rm(directory, { recursive: true });
  });

  it.each([
    ['owner', OWNER],
    ['member', MEMBER],
  ])('serves the %s the data of the backup', async (role, login) => {
    const user = await restored.signIn(login);

    expect(indexPull(await user.pullPages())).toEqual(indexPull(pullsAtBackup[role]));
  });

  it('rejects the sessions that the backup holds', async () => {
    expect((await createApiClient(restored.url, owner.token).get('/v1/sync')).status).toBe(401);
  });

  it('resets a phone that was ahead, before, at and past the revision that it had', async () => {
    const user = await restored.signIn(OWNER);

    for (let writeCount = 0; writeCount <= LOST_WRITE_COUNT + 1; writeCount += 1) {
      expect(await user.pull(cursorAfterBackup)).toMatchObject({ isReset: true });
      await createExpenses(user, 1);
    }
  });

  it('syncs new changes and deletions incrementally', async () => {
    const user = await restored.signIn(OWNER);
    const pages = await user.pullPages();
    const { cursor } = pages.at(-1);
    const [updated, deleted] = pages
      .flatMap(({ changes }) => changes.expenses ?? [])
      .filter(({ splitId }) => !splitId);

    await user.patch(`/v1/expenses/${updated.id}`, { note: 'Parking' }).expect(200);
    await user.delete(`/v1/expenses/${deleted.id}`).expect(204);

    expect(await user.pull(cursor)).toMatchObject({
      isReset: false,
      changes: { expenses: [{ id: updated.id }] },
      deletions: { expenses: [deleted.id] },
    });
  });
});
