import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { createDatabase } from '../../src/database/connection.js';
import { buildExpense, buildPlayer } from '../builders.js';
import { startDeployment } from '../deployment.js';
import { hasPostgresProgram, startCluster } from '../postgresPrograms.js';
import { IS_SOAK } from '../soak.js';
import { SILENT_LOGGER } from '../testDatabase.js';

const RESTART_COUNT = IS_SOAK ? 15 : 1;
const WRITER_COUNT = 4;
const POLL_OPTIONS = { timeout: 60_000 };

vi.setConfig({ testTimeout: RESTART_COUNT * 120_000, hookTimeout: 120_000 });

/** Like the app's queue, each writer repeats a write with its key for as long as it gets a 503. */
function startWriters(owner, playerId) {
  const savedIds = [];
  let unavailableCount = 0;
  let isStopped = false;

  async function saveExpense() {
    const expense = buildExpense({ playerId });
    const key = randomUUID();
    const response = await vi.waitUntil(async () => {
      const attempt = await owner.post('/v1/expenses', expense).set('Idempotency-Key', key);
      unavailableCount += Number(attempt.status === 503);
      return attempt.status !== 503 && attempt;
    }, POLL_OPTIONS);
    return { id: expense.id, response };
  }

  const unexpectedBodies = [];
  const writers = Array.from({ length: WRITER_COUNT }, async () => {
    while (!isStopped) {
      const { id, response } = await saveExpense();
      if (response.ok) {
        savedIds.push(id);
      } else {
        unexpectedBodies.push(response.body);
      }
    }
  });

  function waitForIncrease(getCount) {
    const expectedCount = getCount() + WRITER_COUNT;
    return vi.waitUntil(() => getCount() >= expectedCount, POLL_OPTIONS);
  }

  return {
    waitForSaves: () => waitForIncrease(() => savedIds.length),
    waitForUnavailableResponses: () => waitForIncrease(() => unavailableCount),
    async stop() {
      isStopped = true;
      await Promise.all(writers);
      return { savedIds, unavailableCount, unexpectedBodies };
    },
  };
}

describe.runIf(await hasPostgresProgram('initdb'))('a production process', () => {
  let cluster;
  let deployment;

  beforeAll(async () => {
    cluster = await startCluster();
    const db = createDatabase(cluster.url, SILENT_LOGGER);
    await db.migrate.latest().finally(() => db.destroy());
    deployment = await startDeployment({ databaseUrl: cluster.url });
  });

  afterAll(async () => {
    await deployment?.close();
    await cluster?.close();
  });

  it.for(['fast', 'immediate'])(
    'answers 503 and loses no write across a PostgreSQL restart in %s mode',
    async (mode, { annotate }) => {
      const owner = await deployment.signIn();
      const player = await owner.create('/v1/players', buildPlayer());
      const writers = startWriters(owner, player.id);

      for (let index = 0; index < RESTART_COUNT; index += 1) {
        await writers.waitForSaves();
        await cluster.stop(mode);
        await writers.waitForUnavailableResponses();
        await cluster.start();
      }

      const { savedIds, unavailableCount, unexpectedBodies } = await writers.stop();
      await annotate(`${savedIds.length} writes saved, ${unavailableCount} responses of 503`);
      const { body: expenses } = await owner.get('/v1/expenses');
      expect(unexpectedBodies).toEqual([]);
      expect(expenses.map(({ id }) => id).sort()).toEqual(savedIds.sort());
    },
  );

  it('starts while PostgreSQL is down, and becomes healthy when it is up', async (context) => {
    await cluster.stop('fast');
    const { anonymous, close } = await startDeployment({ databaseUrl: cluster.url });
    context.onTestFinished(close);
    await anonymous.get('/health').expect(503);

    await cluster.start();

    await expect.poll(async () => (await anonymous.get('/health')).status, POLL_OPTIONS).toBe(200);
  });
});
