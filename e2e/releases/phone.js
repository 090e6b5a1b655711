const { createMemoryKeychain, createMemoryStorage } = require('../../dev/jest/createMemoryStorage');
const { addAssistantListeners } = require('../../src/features/assistant/listeners');
const { addReminderListeners } = require('../../src/features/reminders/listeners');
const { createStore, selectAccount, selectCollection } = require('../../src/store');
const { FAMILY_TIMEZONE } = require('../support/api');

const subscribeToNothing = () => () => {};
const doNothing = async () => {};

/** Runs the app's store, without screens, on the `storedValues` of a phone. */
async function startPhone({ apiUrl, token, storedValues }) {
  const storage = createMemoryStorage(storedValues);
  const services = {
    apiBaseUrl: apiUrl,
    storage,
    reportError: doNothing,
    keychain: createMemoryKeychain(token),
    connectivity: { onChange: subscribeToNothing },
    lifecycle: { onChange: subscribeToNothing },
    locale: { getTimezone: () => FAMILY_TIMEZONE, is24HourClock: () => false },
    push: {
      getPermission: async () => 'granted',
      getToken: async () => null,
      onMessage: subscribeToNothing,
    },
    notifications: {
      listScheduledIds: async () => [],
      display: doNothing,
      schedule: doNothing,
      cancelScheduled: doNothing,
      cancelAll: doNothing,
    },
  };
  const listeners = [addAssistantListeners, addReminderListeners];
  const { store, start, stop } = createStore({ services, listeners });
  await start();

  return {
    dispatch: store.dispatch,
    select: (selector, ...args) => selector(store.getState(), ...args),
    getStoredValues: () => Object.fromEntries(storage.values),
    stop,
  };
}

function findDemoRecords(phone) {
  const list = (collection) => Object.values(phone.select(selectCollection, collection));
  const findNamed = (collection, name) => list(collection).find((record) => record.name === name);
  return {
    ...phone.select(selectAccount),
    maya: findNamed('players', 'Maya'),
    leo: findNamed('players', 'Leo'),
    desert: findNamed('tournaments', 'Desert Winter Open'),
    coastal: findNamed('tournaments', 'Coastal Junior Classic'),
    checklistItem: list('checklistItems')[0],
    expense: list('expenses')[0],
    rating: list('ratings')[0],
  };
}

module.exports = { findDemoRecords, startPhone };
