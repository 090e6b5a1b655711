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
  let pauseController;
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
      pauseController = new AbortController();
      if ((await runStep()) === 0) {
        // The delay rejects only on abort, which ends the pause.
        await delay(intervalMs, undefined, { signal: pauseController.signal }).catch(() => {});
      }
    }
  }

  const completion = runUntilAborted();

  return {
    isRunning: () => !signal.aborted && performance.now() - lastSuccessTime < STALL_TIMEOUT_MS,

    /** Ends the current pause, or skips the one after the step in progress. */
    resume: () => pauseController.abort(),

    /** Resolves once the step in progress has finished. */
    stop() {
      abortController.abort();
      pauseController.abort();
      return completion;
    },
  };
}
