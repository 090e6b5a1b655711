const { execFile } = require('node:child_process');
const path = require('node:path');
const { promisify } = require('node:util');
const { expect, test } = require('@playwright/test');
const which = require('which');
const { buildPlayer } = require('../dev/jest/builders');
const {
  buildCreate,
  pullChanges,
  saveWrites,
  selectPendingCount,
  selectPlayers,
} = require('../src/store');
const { createDevice } = require('./convergence/device');
const { startApi } = require('./support/stack');

const RESET_SCRIPT = path.join(__dirname, '../server/scripts/resetAfterRestore.js');
const NO_FAULTS = { wrapStorage: (storage) => storage };

const runProgram = promisify(execFile);

test.skip(!which.sync('pg_dump', { nothrow: true }), 'pg_dump is not in PATH');

let api;
let devices;

test.beforeEach(async () => {
  api = await startApi();
  devices = [0, 1].map(() =>
    createDevice({ apiUrl: api.url, email: 'owner@example.com', faults: NO_FAULTS }),
  );
});

test.afterEach(async () => {
  await Promise.all(devices.map((device) => device.kill()));
  await api.stop();
});

async function signIn(device) {
  await device.kill();
  await device.renewToken();
  await device.restart();
  await synchronize(device);
}

function synchronize(device) {
  const isSynchronized = async () =>
    (await device.dispatch(pullChanges())) && device.select(selectPendingCount) === 0;
  return expect.poll(isSynchronized).toBe(true);
}

const savePlayer = (device, name) =>
  device.dispatch(saveWrites([buildCreate('players', buildPlayer({ name }))]));

async function saveAndSynchronize(device, name) {
  await savePlayer(device, name);
  await synchronize(device);
}

async function restoreDatabase(dumpPath) {
  const maintenanceUrl = new URL('/postgres', api.databaseUrl).href;
  const flags = ['--clean', '--create', '--no-owner', `--dbname=${maintenanceUrl}`];
  await runProgram('pg_restore', [...flags, dumpPath]);
  await runProgram(process.execPath, [RESET_SCRIPT], {
    env: { ...process.env, DATABASE_URL: api.databaseUrl },
  });
}

test('a phone that was ahead of a restore resets and keeps its unsent write', async () => {
  const [phone, otherPhone] = devices;
  const dumpPath = test.info().outputPath('changeover.dump');
  await signIn(phone);
  await saveAndSynchronize(phone, 'In the backup');
  await runProgram('pg_dump', ['--format=custom', '--file', dumpPath, api.databaseUrl]);
  await saveAndSynchronize(phone, 'After the backup');

  await api.stopServer();
  await savePlayer(phone, 'Unsent');
  await restoreDatabase(dumpPath);
  await api.startServer();
  await signIn(otherPhone);
  await saveAndSynchronize(otherPhone, 'After the restore');
  await phone.dispatch(pullChanges());
  await expect.poll(phone.isSignedIn).toBe(false);
  await signIn(phone);

  const names = phone.select(selectPlayers).map(({ name }) => name);
  expect(names.sort()).toEqual(['After the restore', 'In the backup', 'Unsent']);
});
