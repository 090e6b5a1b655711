import { setTimeout as delay } from 'node:timers/promises';

const STALL_TIMEOUT_MS = 120_000;

/**
 * Runs `step` until stopped, pausing for `intervalMs` after it fails or processes no item.
 *
 * @param {object} options
 * @param {(signal: AbortSignal) => Promise<number>} options.step Resolves to its item count.
 */
export function startPollingLoop({ name, step, intervalMs, logger }) {
  const abortController = new AbortController();
  const { signal } = abortController;
  let lastSuccessTime = performance.now();

  async function runStep() {
    try {
      const itemCount = await step(signal);
      lastSuccessTime = performance.now();
      return itemCount;
    } catch (error) {
      logger.error({ err: error, loop: name }, 'Polling step failed');
      return 0;
    }
  }

  async function runUntilAborted() {
    while (!signal.aborted) {
      if ((await runStep()) === 0) {
        // The delay rejects only on abort, which ends the loop.
        await delay(intervalMs, undefined, { signal }).catch(() => {});
      }
    }
  }

  const completion = runUntilAborted();

  return {
    isRunning: () => !signal.aborted && performance.now() - lastSuccessTime < STALL_TIMEOUT_MS,

    /** Resolves once the step in progress has finished. */
    stop() {
      abortController.abort();
      return completion;
    },
  };
}
