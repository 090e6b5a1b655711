const { expect, test } = require('@playwright/test');
const { buildExpense, buildPlayer, buildTournament } = require('../dev/jest/builders');
const {
  buildPurchaseDeletion,
  buildPurchaseWrites,
  mergeShares,
} = require('../src/features/expenses/purchase');
const {
  buildCreate,
  generateId,
  saveWrites,
  selectRejectedWrites,
  selectShares,
} = require('../src/store');
const { connectDatabase } = require('./convergence/database');
const { startSimulation } = require('./convergence/simulation');
const { startApi } = require('./support/stack');

const players = ['Maya', 'Leo', 'Noor'].map((name) => buildPlayer({ name }));
const [maya, leo, noor] = players.map(({ id }) => ({ playerId: id, tournamentId: null }));
const tournament = buildTournament({ playerId: maya.playerId });

let api;
let database;
let simulation;
let owner;
let member;

async function saveAndSynchronize(device, writes) {
  await device.dispatch(saveWrites(writes));
  await simulation.synchronizeAll();
}

// In parallel, each worker would start a server of its own.
test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  api = await startApi();
  database = await connectDatabase(api.databaseUrl);
  simulation = await startSimulation({ apiUrl: api.url, database, seed: 1 });
  [owner, member] = simulation.devices;
  await simulation.synchronizeAll();
  await saveAndSynchronize(owner, [
    ...players.map((player) => buildCreate('players', player)),
    buildCreate('tournaments', tournament),
  ]);
});

test.afterAll(async () => {
  await simulation?.stop();
  await database?.close();
  await api?.stop();
});

/** Saves $120 for `targets`, and returns the writes that a phone could build for it offline. */
async function createPurchase(targets) {
  const expense = buildExpense({ amountCents: 12_000, note: 'Hotel' });
  await saveAndSynchronize(owner, buildPurchaseWrites(expense, { targets, savedShares: [] }));
  const readShares = () => owner.select(selectShares, expense.id);
  const savedShares = readShares();
  const getName = ({ playerId }) => players.find(({ id }) => id === playerId).name;

  return {
    buildEdit: (fields, newTargets = targets) =>
      buildPurchaseWrites(
        { ...mergeShares(savedShares), ...fields },
        { targets: newTargets, savedShares },
      ),
    buildDeletion: () => [buildPurchaseDeletion(savedShares)],
    readByName: (field) =>
      Object.fromEntries(readShares().map((share) => [getName(share), share[field]])),
  };
}

async function sendInOrder(earlierWrites, laterWrites) {
  await saveAndSynchronize(owner, earlierWrites);
  await saveAndSynchronize(member, laterWrites);
}

test("keeps the purchase when each parent removes the other's child", async () => {
  const { buildEdit, readByName } = await createPurchase([maya, leo]);

  await sendInOrder(buildEdit({}, [maya]), buildEdit({}, [leo]));

  expect(readByName('amountCents')).toEqual({ Leo: 12_000 });
});

test('keeps the later of two different splits of one expense', async () => {
  const { buildEdit, readByName } = await createPurchase([maya]);

  await sendInOrder(buildEdit({}, [maya, leo]), buildEdit({}, [maya, noor]));

  expect(readByName('amountCents')).toEqual({ Maya: 6000, Noor: 6000 });
});

for (const [order, arrangeEdits] of [
  ['before', (edits) => edits],
  ['after', (edits) => edits.reverse()],
]) {
  test.describe(`an edit that arrives ${order} the other parent changes the players`, () => {
    async function sendEdits(targets, newTargets, ...edit) {
      const { buildEdit, readByName } = await createPurchase(targets);
      await sendInOrder(...arrangeEdits([buildEdit(...edit), buildEdit({}, newTargets)]));
      return readByName;
    }

    test('divides its amount between the players of a new split', async () => {
      const readByName = await sendEdits([maya], [maya, leo], { amountCents: 15_000 });

      expect(readByName('amountCents')).toEqual({ Maya: 7500, Leo: 7500 });
    });

    test('divides its amount with an added player', async () => {
      const readByName = await sendEdits([maya, leo], [maya, leo, noor], { amountCents: 15_000 });

      expect(readByName('amountCents')).toEqual({ Maya: 5000, Leo: 5000, Noor: 5000 });
    });

    test('gives its whole refund to the player who remains', async () => {
      const readByName = await sendEdits([maya, leo], [leo], { refundCents: 3000 });

      expect(readByName('refundCents')).toEqual({ Leo: 3000 });
    });

    test('keeps its tournament', async () => {
      const targets = [{ ...maya, tournamentId: tournament.id }];

      const readByName = await sendEdits([maya], [maya, leo], {}, targets);

      expect(readByName('tournamentId')).toEqual({ Maya: tournament.id, Leo: null });
    });
  });
}

test('deletes a share that the deleting phone has not seen', async () => {
  const { buildDeletion, buildEdit, readByName } = await createPurchase([maya]);

  await sendInOrder(buildEdit({}, [maya, leo]), buildDeletion());

  expect(readByName('amountCents')).toEqual({});
});

test('rejects a split of a deleted expense whole', async () => {
  const { buildDeletion, buildEdit, readByName } = await createPurchase([maya]);
  const split = buildEdit({}, [maya, leo]);

  await sendInOrder(buildDeletion(), split);

  expect(readByName('amountCents')).toEqual({});
  expect(member.select(selectRejectedWrites).at(-1).write.key).toBe(split[0].key);
});

test('edits a split whose shares an earlier release queued one by one', async () => {
  const splitId = generateId();
  const savedShares = [maya, leo].map((target) => buildExpense({ ...target, splitId }));
  const purchase = { ...mergeShares(savedShares), amountCents: 9000 };

  await saveAndSynchronize(owner, [
    ...savedShares.map((share) => buildCreate('expenses', share)),
    ...buildPurchaseWrites(purchase, { targets: [maya, leo], savedShares }),
  ]);

  expect(member.select(selectShares, splitId)).toMatchObject([
    { amountCents: 4500 },
    { amountCents: 4500 },
  ]);
});
