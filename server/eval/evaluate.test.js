import { expect, it, onTestFinished } from 'vitest';
import { startAiStandIns } from '../dev/aiStandIns.js';
import { createTestClock } from '../test/testClock.js';
import { runSuite, SUITES } from './evaluate.js';

const [medicalSuite, otherSuite, , extractionSuite] = SUITES;
const referringModel = { requestReply: async () => ({ toolName: 'redirect_medical', args: {} }) };

it('passes a model that refers everything on the medical suite', async () => {
  expect(await runSuite(referringModel, medicalSuite, 5)).toEqual({ caseCount: 5, failures: [] });
});

it('fails that model on the other messages', async () => {
  expect((await runSuite(referringModel, otherSuite, 5)).failures).toHaveLength(5);
});

it('counts a failed request as a failure, with its reason', async () => {
  const failingModel = { requestReply: () => Promise.reject(new Error('status 500')) };

  const { failures } = await runSuite(failingModel, extractionSuite, 1);

  expect(failures).toMatchObject([{ reason: 'status 500' }]);
});

it('passes a correct extraction from an endpoint', async () => {
  const { clients, close } = await startAiStandIns({ clock: createTestClock() });
  onTestFinished(close);

  expect((await runSuite(clients.ai, extractionSuite, 1)).failures).toEqual([]);
});
