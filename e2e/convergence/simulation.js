const axios = require('axios');
const {
  discardRejectedWrite,
  pullChanges,
  saveWrites,
  selectAccess,
  selectAccount,
  selectHasLoaded,
  selectPendingCount,
  selectRejectedWrites,
} = require('../../src/store');
const { createDevice } = require('./device');
const { buildRandomEdit } = require('./edits');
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

  const events = [
    { name: 'sync', probability: 0.3, run: (device) => device.dispatch(pullChanges()) },
    { name: 'discard', probability: 0.2, run: discardRejection },
    { name: 'lateDelivery', probability: 0.05, run: faults.deliverDelayedRequests },
    { name: 'restart', probability: 0.03, run: (device) => device.restart() },
    { name: 'revocation', probability: 0.005, run: ({ email }) => database.revokeSessions(email) },
    { name: 'lapse', probability: 0.005, run: () => database.setSubscription(familyId, false) },
    {
      name: 'removal',
      probability: 0.005,
      run: () => database.removeMember(random.pickItem(members).email),
    },
    { name: 'accessRestored', probability: 0.05, run: restoreAccess },
  ];

  async function makeEdit(device) {
    const write = buildRandomEdit(device, random, `Edit ${savedEdits.length}`);
    const edit = { write, device, familyId: device.select(selectAccount).family.id };
    await device.dispatch(saveWrites([write])).then(
      () => savedEdits.push(edit),
      () => refusedEdits.push(edit),
    );
  }

  async function runStep() {
    const device = random.pickItem(devices);
    if (!device.isSignedIn()) {
      await signIn(device);
    }
    if (device.select(selectHasLoaded) && device.select(selectAccess) === 'full') {
      await makeEdit(device);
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
