import { createSerialRunner } from './createSerialRunner';
import { createStoredObject } from './createStoredObject';
import { queueReadFailed, queueStored } from './queueSlice';

// A queue cannot be downloaded again: a new version needs a migration in `readQueue`.
const QUEUE_VERSION = 1;
const EMPTY_QUEUE = { version: QUEUE_VERSION, pending: [], rejected: [] };

/** The stored write queue of one session. It needs `account`, because each user has their own. */
export function createWriteQueue({ store, storage, reportError }) {
  const runSerially = createSerialRunner();
  let storedQueue = null;
  let isClosed = false;

  function dispatchIfOpen(action) {
    if (!isClosed) {
      store.dispatch(action);
    }
  }

  async function readQueue() {
    const queue = (await storedQueue.read()) ?? EMPTY_QUEUE;
    if (queue.version !== QUEUE_VERSION) {
      throw new Error(`The stored queue's version (${queue.version}) must be ${QUEUE_VERSION}`);
    }
    return queue;
  }

  // Precedes every write, so that a queue that could not be read is never overwritten.
  async function loadQueue() {
    if (isClosed) {
      throw new Error('The write queue is closed because its session ended');
    }
    const { queue, cache } = store.getState();
    if (queue.status === 'ready') {
      return queue;
    }
    storedQueue ??= createStoredObject(storage, `queue:${cache.account.user.id}`, reportError);
    try {
      const loadedQueue = await readQueue();
      dispatchIfOpen(queueStored(loadedQueue));
      return loadedQueue;
    } catch (error) {
      dispatchIfOpen(queueReadFailed());
      throw error;
    }
  }

  return {
    load: () => runSerially(loadQueue),

    /** Stores `transform(queue)`, and only then shows it. Rejects when storage fails. */
    update: (transform) =>
      runSerially(async () => {
        const { pending, rejected } = transform(await loadQueue());
        await storedQueue.write({ version: QUEUE_VERSION, pending, rejected });
        dispatchIfOpen(queueStored({ pending, rejected }));
      }),

    close({ shouldRemove }) {
      isClosed = true;
      return runSerially(() => (shouldRemove ? storedQueue?.remove() : undefined));
    },
  };
}
