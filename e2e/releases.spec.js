const { expect, test } = require('@playwright/test');
const axios = require('axios');
const { listReleases } = require('../dev/releases');
const {
  pullChanges,
  saveWrites,
  selectAccount,
  selectCollection,
  selectPendingCount,
  selectRejectedWrites,
} = require('../src/store');
const { COLLECTION_NAMES } = require('../src/store/collections');
const { findDemoRecords, startPhone } = require('./releases/phone');
const { buildMatchAndCostWrites } = require('./releases/writes');
const { startApi } = require('./support/stack');

// The server changes its reminders whenever a deadline passes, and adds the pending writes' own.
const COMPARED_COLLECTIONS = COLLECTION_NAMES.filter((name) => name !== 'reminders');

function readShownData(phone) {
  const { user, family } = phone.select(selectAccount);
  const collections = COMPARED_COLLECTIONS.map((name) => [
    name,
    phone.select(selectCollection, name),
  ]);
  return { user, currency: family.currency, ...Object.fromEntries(collections) };
}

for (const { version, databaseDump, storedValues, pull } of listReleases()) {
  test.describe(`a phone that updates from release ${version}`, () => {
    let api;
    let phone;

    // The phone starts without a connection.
    test.beforeEach(async () => {
      api = await startApi({ databaseDump });
      // The recorded session expires by the server's clock.
      const { data } = await axios.post(`${api.url}/dev/sessions`, pull.account.user);
      await api.stopServer();
      phone = await startPhone({ apiUrl: api.url, token: data.token, storedValues });
    });

    test.afterEach(async () => {
      await phone.stop();
      await api.stop();
    });

    async function reconnect() {
      await api.startServer();
      expect(await phone.dispatch(pullChanges())).toBe(true);
    }

    test('sends every pending write and keeps the rejected ones', async () => {
      const rejectedWrites = phone.select(selectRejectedWrites);
      expect(phone.select(selectPendingCount)).toBeGreaterThan(0);

      await reconnect();

      expect(phone.select(selectPendingCount)).toBe(0);
      expect(phone.select(selectRejectedWrites)).toEqual(rejectedWrites);
    });

    test('shows offline what the server holds once the queue is sent', async () => {
      const offlineData = readShownData(phone);

      await reconnect();

      expect(offlineData).toEqual(readShownData(phone));
    });

    test('adds a match, shared costs and a split to its records before its first pull', async () => {
      await phone.dispatch(saveWrites(buildMatchAndCostWrites(findDemoRecords(phone), 'Tolls')));
      const offlineData = readShownData(phone);

      await reconnect();

      expect(offlineData).toEqual(readShownData(phone));
    });
  });
}
