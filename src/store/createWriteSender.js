import { rejectWrite, removePendingWrites } from './queueRules';
import { isWriteForFamily, toRequest } from './writes';

const MAX_SERVER_ERROR_COUNT = 5;
const RETRIED_CLIENT_STATUSES = [401, 408, 429];

const isRejection = ({ status }) =>
  status >= 400 && status < 500 && !RETRIED_CLIENT_STATUSES.includes(status);

/** Sends the queue in order. An acknowledged write stays in it until a pull has stored its effect. */
export function createWriteSender({ store, api, queue }) {
  // In memory only: after a restart these are sent again, and the server ignores the repeats.
  const acknowledgedKeys = new Set();
  let serverErrorCount = 0;

  const findUnsentWrite = () =>
    store.getState().queue.pending.find((write) => !acknowledgedKeys.has(write.key));

  const checkHealth = () =>
    api.get('/health').then(
      () => true,
      () => false,
    );

  /** Resolves with the problem that rejects `write`, or null. Throws when it is to be retried. */
  async function sendWrite(write) {
    if (!isWriteForFamily(write, store.getState().cache.account.family.id)) {
      return { code: 'family_changed' };
    }
    try {
      await api.request(toRequest(write));
      return null;
    } catch (error) {
      if (write.type === 'delete' && error.status === 404) {
        return null;
      }
      const isCausedByWrite = error.status === 500 && (await checkHealth());
      serverErrorCount = isCausedByWrite ? serverErrorCount + 1 : 0;
      if (isRejection(error) || serverErrorCount >= MAX_SERVER_ERROR_COUNT) {
        return error.problem;
      }
      throw error;
    }
  }

  return {
    hasUnsentWrites: () => Boolean(findUnsentWrite()),

    listAcknowledgedKeys: () => [...acknowledgedKeys],

    async sendPendingWrites() {
      for (;;) {
        // Throws once the session has ended, so that the next session's queue is never read here.
        await queue.load();
        const write = findUnsentWrite();
        if (!write) {
          return;
        }
        const problem = await sendWrite(write);
        serverErrorCount = 0;
        if (problem) {
          await queue.update((current) => rejectWrite(current, write.key, problem));
        } else {
          acknowledgedKeys.add(write.key);
        }
      }
    },

    async removeAcknowledgedWrites() {
      if (acknowledgedKeys.size > 0) {
        await queue.update((current) => removePendingWrites(current, acknowledgedKeys));
        acknowledgedKeys.clear();
      }
    },
  };
}
