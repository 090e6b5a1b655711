import { isConnectionError, reportUnlessApiError } from '../api/ApiError';
import { changesPulled } from './cacheReducer';
import { createPullDownloader } from './createPullDownloader';
import { createSerialRunner } from './createSerialRunner';
import { createWriteSender } from './createWriteSender';
import { syncDelayed, syncFinished } from './syncSlice';

const POLL_INTERVAL_MS = 15_000;
const SLOW_CYCLE_MS = 2_000;
const FIRST_RETRY_DELAY_MS = 1_000;

const getDelay = (failureCount) =>
  failureCount === 0
    ? POLL_INTERVAL_MS
    : Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), POLL_INTERVAL_MS);

/** Runs one session's sync cycles, one at a time: send, pull, store, remove what was sent. */
export function createSynchronizer({ store, api, queue, flushCache, isForeground, reportError }) {
  const runSerially = createSerialRunner();
  const sender = createWriteSender({ store, api, queue });
  const downloadPull = createPullDownloader(api);
  let nextCycle = null;
  let timer = null;
  let failureCount = 0;
  let isStopped = false;

  async function pull() {
    const { cursor } = store.getState().cache;
    const data = await downloadPull(cursor);
    if (!isStopped && (data.cursor !== cursor || data.account)) {
      store.dispatch(changesPulled({ ...data, appliedKeys: sender.listAcknowledgedKeys() }));
    }
  }

  async function sendAndPull() {
    let sendError = null;
    if (store.getState().cache.account) {
      sendError = await sender.sendPendingWrites().catch((error) => error);
    }
    // Any other failure to send must not keep the family's changes from arriving.
    if (isStopped || isConnectionError(sendError)) {
      throw sendError;
    }
    await pull();
    await queue.load();
    await flushCache();
    await sender.removeAcknowledgedWrites();
    if (sendError) {
      throw sendError;
    }
  }

  async function runCycle() {
    nextCycle = null;
    clearTimeout(timer);
    if (isStopped) {
      return false;
    }
    timer = setTimeout(() => store.dispatch(syncDelayed()), SLOW_CYCLE_MS);
    try {
      await sendAndPull();
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      // A cycle that `stop` interrupts always throws.
      if (!isStopped) {
        reportUnlessApiError(error, reportError);
      }
    }
    clearTimeout(timer);
    if (isStopped) {
      return false;
    }
    const hasFailed = failureCount > 0;
    store.dispatch(syncFinished({ hasFailed }));
    if (!hasFailed && sender.hasUnsentWrites()) {
      synchronize();
    } else {
      timer = setTimeout(synchronizeInForeground, getDelay(failureCount));
    }
    return !hasFailed;
  }

  /** Resolves with whether a cycle that started after this call succeeded. */
  function synchronize() {
    nextCycle ??= runSerially(runCycle);
    return nextCycle;
  }

  function synchronizeInForeground() {
    if (isForeground()) {
      synchronize();
    }
  }

  return {
    synchronize,
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
