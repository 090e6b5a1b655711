const axios = require('axios');
const { createMemoryKeychain, createMemoryStorage } = require('../../dev/jest/createMemoryStorage');
const { createStore, selectRejectedWrites, selectSessionStatus } = require('../../src/store');
const { createPullDownloader } = require('../../src/store/createPullDownloader');

const subscribeToNothing = () => () => {};

/** A phone that runs the app's real store for the user `email`. */
function createDevice({ apiUrl, email, faults }) {
  const storage = createMemoryStorage();
  const keychain = createMemoryKeychain();
  const api = axios.create({ baseURL: apiUrl, adapter: 'http' });
  /** The rejected writes that the user has been shown, by key. */
  const shownRejections = new Map();
  let app = null;

  async function launch() {
    let isKilled = false;
    const services = {
      apiBaseUrl: apiUrl,
      storage: faults.wrapStorage(storage, () => isKilled),
      keychain,
      connectivity: { onChange: subscribeToNothing },
      lifecycle: { onChange: subscribeToNothing },
      push: { onMessage: subscribeToNothing },
      // The injected faults cause storage errors.
      reportError: () => {},
      notifications: { cancelAll: async () => {} },
    };
    const { store, start, stop } = createStore({ services });
    store.subscribe(() => {
      for (const rejected of selectRejectedWrites(store.getState())) {
        shownRejections.set(rejected.write.key, rejected);
      }
    });
    app = {
      store,
      kill() {
        isKilled = true;
        return stop();
      },
    };
    await start();
  }

  return {
    email,
    shownRejections,
    dispatch: (action) => app.store.dispatch(action),
    select: (selector, ...args) => selector(app.store.getState(), ...args),
    isSignedIn: () => selectSessionStatus(app.store.getState()) === 'signedIn',
    kill: () => app?.kill(),

    async restart() {
      await app?.kill();
      await launch();
    },

    /** Stores a new token, which the next launch uses. */
    async renewToken() {
      const { data } = await api.post('/dev/sessions', { email });
      await keychain.setToken(data.token);
    },

    /** Returns what a new phone of this user would download. */
    async downloadSnapshot() {
      const headers = { Authorization: `Bearer ${await keychain.getToken()}` };
      return createPullDownloader(api.create({ headers }))(null);
    },
  };
}

module.exports = { createDevice };
