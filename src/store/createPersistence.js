import { persistReducer, persistStore } from 'redux-persist';
import { cacheReducer } from './cacheReducer';
import { createStoredObject } from './createStoredObject';
import { preferencesSlice } from './preferencesSlice';
import { upgradeCache } from './upgradeCache';

// New fields and collections need no new version. A cache of another version is discarded, which
// empties the app of a user who updates offline, so a new version needs a step in `migrate`.
const CACHE_VERSION = 1;

/** Configures redux-persist for the cache and the preferences. */
export function createPersistence({ storage, reportError }) {
  const storedCache = createStoredObject(storage, 'cache', reportError);
  let flushedCache = null;
  let persistor;

  const cacheConfig = {
    key: 'cache',
    version: CACHE_VERSION,
    // The cursor and the records are one stored object, so neither can be ahead of the other.
    // An unreadable cache rehydrates as empty, without a cursor.
    storage: {
      getItem: () => storedCache.read().catch(reportError),
      setItem: (_key, cache) => storedCache.write(cache),
      removeItem: storedCache.remove,
    },
    serialize: false,
    deserialize: false,
    migrate: async (cache) =>
      cache?._persist.version === CACHE_VERSION ? upgradeCache(cache) : undefined,
    // By default, a read that takes 5 seconds is abandoned and the cache is overwritten.
    timeout: 0,
    writeFailHandler: reportError,
  };

  return {
    reducers: {
      cache: persistReducer(cacheConfig, cacheReducer),
      preferences: persistReducer(
        { key: 'preferences', storage, timeout: 0, writeFailHandler: reportError },
        preferencesSlice.reducer,
      ),
    },

    rehydrate: (store) =>
      new Promise((resolve) => {
        persistor = persistStore(store, null, resolve);
      }),

    /** Resolves once the current cache is stored. */
    async flushCache(store) {
      if (store.getState().cache === flushedCache) {
        return;
      }
      await persistor.flush();
      // `flush` resolves after a failed write too. This write rejects, and skips what is stored.
      const { cache } = store.getState();
      await storedCache.write(cache);
      flushedCache = cache;
    },
  };
}
