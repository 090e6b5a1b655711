import { combineReducers, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { createPersistence } from './createPersistence';
import { createSessionManager } from './createSessionManager';
import { queueSlice } from './queueSlice';
import { sessionSlice } from './sessionSlice';
import { syncSlice } from './syncSlice';

/**
 * Thunks and listeners receive `{ api, services, sessionManager }` as their extra argument.
 *
 * @param {object} options
 * @param {import('../services/types').Services} options.services
 * @param {Array<(startListening: Function) => void>} [options.listeners]
 */
export function createStore({ services, listeners = [] }) {
  const persistence = createPersistence(services);
  const extra = { services };
  const listenerMiddleware = createListenerMiddleware({ extra, onError: services.reportError });

  const store = configureStore({
    reducer: combineReducers({
      ...persistence.reducers,
      queue: queueSlice.reducer,
      session: sessionSlice.reducer,
      sync: syncSlice.reducer,
    }),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both development checks walk every cached record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listenerMiddleware.middleware),
  });

  const sessionManager = createSessionManager({ store, services, persistence });
  Object.assign(extra, { api: sessionManager.api, sessionManager });
  listeners.forEach((addListeners) => addListeners(listenerMiddleware.startListening));

  return {
    store,
    start: sessionManager.start,
    stop() {
      listenerMiddleware.clearListeners();
      return sessionManager.stop();
    },
  };
}
