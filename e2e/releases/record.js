const { execFileSync } = require('node:child_process');
const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { expect, test } = require('@playwright/test');
const axios = require('axios');
const { RELEASES_DIRECTORY } = require('../../dev/releases');
const { version } = require('../../package.json');
const { postMessage } = require('../../src/features/assistant/chatPages');
const store = require('../../src/store');
const { toRequest } = require('../../src/store/writes');
const { getInstantInHours } = require('../support/api');
const { startApi } = require('../support/stack');
const { findDemoRecords, startPhone } = require('./phone');
const { buildPendingWrites, buildRejectedWrites, buildSyncedWrites } = require('./writes');

const OWNER_EMAIL = 'dana@example.com';
// These commands are psql's own, and the tests load the dump through a plain connection.
const PSQL_COMMAND = /^\\(un)?restrict .*\n/gm;

async function useOnlineFeatures(phone, client, { maya }) {
  await client.put('/v1/subscription', { receipt: 'dev-receipt-release' });
  await client.post('/v1/invites', { email: 'trainer@example.com', isScheduleOnly: true });
  await client.post('/v1/calendar-feeds');
  await client.post(`/v1/players/${maya.id}/calendar-feed`);
  await client.post('/v1/auth/codes', { email: 'sam@example.com' });
  for (const text of ['How do I improve a second serve?', 'Remind me tomorrow at 6pm to pack']) {
    await phone.dispatch(postMessage({ id: store.generateId(), playerId: maya.id, text }));
  }
  await expect
    .poll(async () => (await client.get('/v1/reminders')).data.map(({ status }) => status))
    .toContain('sent');
}

async function deleteOtherAccount(apiUrl) {
  const { data } = await axios.post(`${apiUrl}/dev/sessions`, { email: 'former@example.com' });
  await axios.delete(`${apiUrl}/v1/me`, { headers: { Authorization: `Bearer ${data.token}` } });
}

/** Leaves a delivery unsent, by dispatching a reminder ahead of the running server's clock. */
async function queueDelivery(databaseUrl, client, { leo }) {
  const fireAt = getInstantInHours(1);
  const reminder = { id: store.generateId(), playerId: leo.id, title: 'Check the draw', fireAt };
  await client.post('/v1/reminders', reminder);
  execFileSync(process.execPath, [require.resolve('./dispatchReminders.mjs'), databaseUrl, fireAt]);
}

function dumpDatabase(databaseUrl) {
  const options = ['--column-inserts', '--rows-per-insert=500', '--no-owner', '--no-privileges'];
  return execFileSync('pg_dump', [...options, databaseUrl], { encoding: 'utf8' }).replace(
    PSQL_COMMAND,
    '',
  );
}

const listTables = (dump, pattern) => new Set([...dump.matchAll(pattern)].map(([, name]) => name));

test(`records what release ${version} stores`, async () => {
  const directory = path.join(RELEASES_DIRECTORY, version);
  const api = await startApi();
  try {
    const { token } = (await axios.post(`${api.url}/dev/sessions`, { email: OWNER_EMAIL })).data;
    const headers = { Authorization: `Bearer ${token}` };
    const client = axios.create({ baseURL: api.url, headers });
    const phone = await startPhone({ apiUrl: api.url, token });
    await phone.dispatch(store.pullChanges());
    const records = findDemoRecords(phone);

    await phone.dispatch(store.saveWrites(buildSyncedWrites(records)));
    await phone.dispatch(store.pullChanges());
    expect(phone.select(store.selectRejectedWrites)).toEqual([]);
    await useOnlineFeatures(phone, client, records);
    await deleteOtherAccount(api.url);
    await queueDelivery(api.databaseUrl, client, records);
    await phone.dispatch(store.saveWrites(buildRejectedWrites(records)));
    phone.dispatch(store.setActivePlayerId(records.maya.id));
    phone.dispatch(store.setThemePreference('dark'));
    await phone.dispatch(store.pullChanges());

    // The server applies the first pending write, but the phone never gets the response.
    const pendingWrites = buildPendingWrites(records);
    await client.request(toRequest({ ...pendingWrites[0], familyId: records.family.id }));
    const { data: pull } = await client.get('/v1/sync');
    await api.stopServer();
    await phone.dispatch(store.saveWrites(pendingWrites));
    await phone.dispatch(store.pullChanges());
    await phone.stop();

    const dump = dumpDatabase(api.databaseUrl);
    expect(listTables(dump, /^INSERT INTO (\S+)/gm)).toEqual(
      listTables(dump, /^CREATE TABLE (\S+)/gm),
    );
    const files = {
      'database.sql': dump,
      'phone.json': JSON.stringify(phone.getStoredValues(), null, 2),
      'session.json': JSON.stringify({ recordedAt: new Date(), token, pull }),
    };
    // Fails when the directory exists: a release's files are never written again.
    mkdirSync(directory);
    for (const [fileName, content] of Object.entries(files)) {
      writeFileSync(path.join(directory, fileName), content);
    }
  } finally {
    await api.stop();
  }
});
