import { createApiClient } from '../api/createApiClient';
import { createSerialRunner } from './createSerialRunner';
import { createSessionRevoker } from './createSessionRevoker';
import { createSynchronizer } from './createSynchronizer';
import { createWriteQueue } from './createWriteQueue';
import { countWritesInStorage, removeQueuesFromStorage } from './keptQueues';
import { sessionEnded, sessionRestoreFailed, sessionStarted } from './sessionSlice';
import { reachabilityChanged } from './syncSlice';

/** Owns what lives as long as a session: the token, the write queue and the synchronizer. */
export function createSessionManager({ store, services, persistence }) {
  const { keychain, storage, reportError } = services;
  const runSerially = createSerialRunner();
  const revoker = createSessionRevoker(services);
  const flushCache = () => persistence.flushCache(store);
  let session = null;
  // Not cleared with `session`: `signOut` must still remove it when a 401 ends the session first.
  let queue = null;
  let isForeground = true;
  let isStopped = false;
  let unsubscribers = [];

  const api = createApiClient({
    baseUrl: services.apiBaseUrl,
    getToken: () => session?.token ?? null,
    onReachabilityChange: (isReachable) => store.dispatch(reachabilityChanged(isReachable)),
    onUnauthorized: ({ code }) =>
      endSession(code === 'account_deleted' ? 'accountDeleted' : 'expired'),
  });

  const synchronize = async () => (session ? session.synchronizer.synchronize() : false);

  async function openSession(token) {
    queue = createWriteQueue({ store, storage, reportError });
    if (store.getState().cache.account) {
      // The banner shows an unreadable queue, and every sync cycle reads it again.
      await queue.load().catch(reportError);
    }
    if (isStopped) {
      return;
    }
    const synchronizer = createSynchronizer({
      store,
      api,
      queue,
      flushCache,
      reportError,
      isForeground: () => isForeground,
    });
    session = { token, synchronizer };
    store.dispatch(sessionStarted());
    synchronize();
  }

  function closeSession({ shouldRemoveQueue }) {
    session?.synchronizer.stop();
    session = null;
    return queue?.close({ shouldRemove: shouldRemoveQueue });
  }

  /** The one teardown. An expired session keeps its queue for the same user's next sign-in. */
  function endSession(reason = null) {
    const queueClosed = closeSession({ shouldRemoveQueue: reason !== 'expired' });
    store.dispatch(sessionEnded({ reason }));
    const cleanupTasks = [
      queueClosed,
      keychain.clearToken(),
      flushCache(),
      services.notifications.cancelAll(),
    ];
    const cleanup = Promise.all(cleanupTasks.map((task) => task?.catch(reportError)));
    return runSerially(() => cleanup);
  }

  /** Clears the phone at once, whether or not the server can be reached. */
  async function signOut() {
    if (session) {
      await revoker.addToken(session.token);
    }
    await endSession();
    await revoker.revokeSessions();
  }

  async function restoreSession() {
    let token;
    try {
      token = await keychain.getToken();
    } catch (error) {
      reportError(error);
      // A locked keychain does not mean that the user signed out.
      store.dispatch(sessionRestoreFailed());
      return;
    }
    await (token ? openSession(token) : endSession());
  }

  const beginSession = (token) =>
    runSerially(async () => {
      // The previous user's cache must be gone from storage before the next user's token is in it.
      await flushCache();
      await keychain.setToken(token);
      await openSession(token);
      revoker.revokeSessions();
    });

  function handleConnectivityChange(isConnected) {
    // Without a session, no pull would correct the state.
    if (!isConnected || !session) {
      store.dispatch(reachabilityChanged(isConnected));
    }
    synchronize();
    revoker.revokeSessions();
  }

  function handleLifecycleChange(isNowForeground) {
    isForeground = isNowForeground;
    if (isForeground) {
      synchronize();
      revoker.revokeSessions();
    }
  }

  return {
    api,
    synchronize,
    restoreSession,
    beginSession,
    endSession,
    signOut,
    // Serial, so that the queue of the session that is ending has been closed first.
    countKeptWrites: () => runSerially(() => countWritesInStorage(services)),
    discardKeptWrites: () => runSerially(() => removeQueuesFromStorage(services)),

    async updateQueue(transform) {
      if (!session) {
        throw new Error('The write queue cannot be updated without a session');
      }
      await queue.update(transform);
      synchronize();
    },

    async start() {
      unsubscribers = [
        services.connectivity.onChange(handleConnectivityChange),
        services.lifecycle.onChange(handleLifecycleChange),
      ];
      await keychain.discardOrphanedToken().catch(reportError);
      await persistence.rehydrate(store);
      await restoreSession();
      revoker.revokeSessions();
    },

    async stop() {
      isStopped = true;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      await closeSession({ shouldRemoveQueue: false });
    },
  };
}
