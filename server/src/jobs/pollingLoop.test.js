import { afterEach, expect, it, vi } from 'vitest';
import { HOUR_MS } from '../domain/dates.js';
import { createLogger } from '../logger.js';
import { startPollingLoop } from './pollingLoop.js';

const startLoop = (step, intervalMs = 1) =>
  startPollingLoop({
    name: 'test',
    step,
    intervalMs,
    logger: createLogger({ level: 'silent' }),
  });

afterEach(() => vi.useRealTimers());

it('keeps polling after a step fails', async () => {
  const step = vi.fn().mockRejectedValueOnce(new Error('Step failed')).mockResolvedValue(0);
  const loop = startLoop(step);

  await vi.waitUntil(() => step.mock.calls.length > 1, { timeout: 10_000 });

  expect(loop.isRunning()).toBe(true);
  await loop.stop();
});

it('runs the next step before the interval ends when it is resumed', async () => {
  const step = vi.fn().mockResolvedValue(0);
  const loop = startLoop(step, HOUR_MS);

  loop.resume();

  await expect.poll(() => step.mock.calls.length, { timeout: 10_000 }).toBe(2);
  await loop.stop();
});

it('reports a step that hangs as not running', () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  const loop = startLoop(() => new Promise(() => {}));

  vi.advanceTimersByTime(120_000);

  expect(loop.isRunning()).toBe(false);
});

it('finishes the step in progress before it stops', async () => {
  let hasFinished = false;
  const loop = startLoop(async () => {
    await new Promise((resolve) => setImmediate(resolve));
    hasFinished = true;
    return 0;
  });

  await loop.stop();

  expect(hasFinished).toBe(true);
});
