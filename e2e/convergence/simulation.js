const axios = require('axios');
const {
  discardRejectedWrite,
  pullChanges,
  saveWrites,
  selectAccess,
  selectAccount,
  selectHasLoaded,
  selectPendingCount,
  selectRejectedRecord,
  selectRejectedWrites,
} = require('../../src/store');
const { createDevice } = require('./device');
const { buildRandomWrites, buildRepairWrites } = require('./edits');
const { createFaultInjector } = require('./faults');
const { createRandom } = require('./random');

const EMAILS = ['owner@example.com', 'parent@example.com', 'coach@example.com'];

async function signIn(device) {
  await device.kill();
  await device.renewToken();
  await device.restart();
}

/** One family on three devices: the owner's, then two members'. */
async function startSimulation({ apiUrl, database, seed }) {
  const random = createRandom(seed);
  const faults = createFaultInjector(random);
  axios.defaults.adapter = faults.adapter;
  const devices = EMAILS.map((email) => createDevice({ apiUrl, email, faults }));
  const members = devices.slice(1);
  const savedEdits = [];
  const refusedEdits = [];

  await Promise.all(devices.map(signIn));
  const familyId = await database.getOwnFamilyId(EMAILS[0]);

  async function restoreAccess() {
    await database.setSubscription(familyId, true);
    for (const { email } of members) {
      await database.addMember(email, familyId);
    }
  }

  async function discardRejection(device) {
    const rejected = device.select(selectRejectedWrites)[0];
    if (rejected) {
      await device.dispatch(discardRejectedWrite(rejected.write.key)).catch(() => {});
    }
  }

  const canEdit = (device) =>
    device.select(selectHasLoaded) && device.select(selectAccess) === 'full';

  async function saveEdits(device, writes, replacedKey) {
    const { id } = device.select(selectAccount).family;
    const edits = writes.map((write) => ({ write, device, familyId: id, replacedKey }));
    await device.dispatch(saveWrites(writes, { replacedKey })).then(
      () => savedEdits.push(...edits),
      () => refusedEdits.push(...edits),
    );
  }

  async function repairRejection(device) {
    const isRepairable = ({ write }) =>
      write.collection === 'tournaments' && device.select(selectRejectedRecord, write.key);
    const rejected = canEdit(device) && device.select(selectRejectedWrites).find(isRepairable);
    if (rejected) {
      await saveEdits(device, buildRepairWrites(device, rejected.write), rejected.write.key);
    }
  }

  async function makeScheduleOnly() {
    const api = axios.create({ baseURL: apiUrl, adapter: 'http' });
    const { data } = await api.post('/dev/sessions', { email: EMAILS[0] });
    const userId = await database.getUserId(random.pickItem(members).email);
    await api.patch(
      `/v1/members/${userId}`,
      { isScheduleOnly: true },
      {
        headers: { Authorization: `Bearer ${data.token}` },
        // The member may have been removed.
        validateStatus: (status) => status < 300 || status === 404,
      },
    );
  }

  const events = [
    { name: 'sync', probability: 0.3, run: (device) => device.dispatch(pullChanges()) },
    { name: 'repair', probability: 0.5, run: repairRejection },
    { name: 'discard', probability: 0.1, run: discardRejection },
    { name: 'lateDelivery', probability: 0.05, run: faults.deliverDelayedRequests },
    { name: 'restart', probability: 0.03, run: (device) => device.restart() },
    { name: 'revocation', probability: 0.005, run: ({ email }) => database.revokeSessions(email) },
    { name: 'lapse', probability: 0.005, run: () => database.setSubscription(familyId, false) },
    {
      name: 'removal',
      probability: 0.005,
      run: () => database.removeMember(random.pickItem(members).email),
    },
    { name: 'scheduleOnly', probability: 0.01, run: makeScheduleOnly },
    { name: 'accessRestored', probability: 0.05, run: restoreAccess },
  ];

  async function runStep() {
    const device = random.pickItem(devices);
    if (!device.isSignedIn()) {
      await signIn(device);
    }
    if (canEdit(device)) {
      await saveEdits(device, buildRandomWrites(device, random, `Edit ${savedEdits.length}`));
    }
    for (const { name, probability, run } of events) {
      if (random.nextBoolean(probability)) {
        faults.countEvent(name);
        await run(device);
      }
    }
  }

  async function drainQueue(device) {
    while (!(await device.dispatch(pullChanges())) || device.select(selectPendingCount) > 0) {
      if (!device.isSignedIn()) {
        await signIn(device);
      }
    }
  }

  await restoreAccess();

  return {
    devices,
    familyId,
    savedEdits,
    refusedEdits,
    eventCounts: faults.counts,

    async runEdits(editCount) {
      const finalCount = savedEdits.length + editCount;
      faults.isEnabled = true;
      while (savedEdits.length < finalCount) {
        await runStep();
      }
      faults.isEnabled = false;
    },

    /** Sends every queue, and then lets every device pull what the others sent. */
    async synchronizeAll() {
      await faults.deliverDelayedRequests();
      await Promise.all(devices.map(drainQueue));
      await Promise.all(devices.map(drainQueue));
    },

    stop: () => Promise.all(devices.map((device) => device.kill())),
  };
}

module.exports = { startSimulation };
