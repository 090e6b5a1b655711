import { persistReducer, persistStore } from 'redux-persist';
import { cacheReducer, cacheWriteRetried } from './cacheReducer';
import { createStoredObject } from './createStoredObject';
import { preferencesSlice } from './preferencesSlice';

// Increment when the shape of a stored record changes: the cache is then downloaded again.
const CACHE_VERSION = 1;

/** Configures redux-persist for the cache and the preferences. */
export function createPersistence(storage) {
  const storedCache = createStoredObject(storage, 'cache');
  let hasWriteFailed = false;
  let flushedCache = null;
  let persistor;

  const cacheConfig = {
    key: 'cache',
    version: CACHE_VERSION,
    // The cursor and the records are one stored object, so neither can be ahead of the other.
    // An unreadable cache rehydrates as empty, without a cursor.
    storage: {
      getItem: storedCache.read,
      setItem: (_key, cache) => storedCache.write(cache),
      removeItem: storedCache.remove,
    },
    serialize: false,
    deserialize: false,
    migrate: async (cache) => (cache?._persist.version === CACHE_VERSION ? cache : undefined),
    // By default, a read that takes 5 seconds is abandoned and the cache is overwritten.
    timeout: 0,
    writeFailHandler() {
      hasWriteFailed = true;
    },
  };

  return {
    reducers: {
      cache: persistReducer(cacheConfig, cacheReducer),
      preferences: persistReducer(
        { key: 'preferences', storage, timeout: 0 },
        preferencesSlice.reducer,
      ),
    },

    rehydrate: (store) =>
      new Promise((resolve) => {
        persistor = persistStore(store, null, resolve);
      }),

    /** Resolves once the current cache is stored. `flush()` alone also resolves after a failure. */
    async flushCache(store) {
      if (store.getState().cache === flushedCache) {
        return;
      }
      if (hasWriteFailed) {
        hasWriteFailed = false;
        // redux-persist writes again only after a state change.
        store.dispatch(cacheWriteRetried());
      }
      const flushed = persistor.flush();
      // Read after the call, because the flush action replaces the state object.
      const { cache } = store.getState();
      await flushed;
      if (hasWriteFailed) {
        throw new Error('The cache could not be written to storage');
      }
      flushedCache = cache;
    },
  };
}
