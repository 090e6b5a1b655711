const { mock } = require('node:test');
const { expect, test } = require('@playwright/test');
const { buildChecklistItem, buildPlayer, buildTournament } = require('../dev/jest/builders');
const {
  buildCreate,
  buildUpdate,
  pullChanges,
  saveWrites,
  selectCollection,
  selectPendingCount,
  selectRecord,
} = require('../src/store');
const { connectDatabase } = require('./convergence/database');
const { EDITED_COLLECTIONS, buildRandomWrites } = require('./convergence/edits');
const { createRandom } = require('./convergence/random');
const { replayWrites } = require('./convergence/replayWrites');
const { startSimulation } = require('./convergence/simulation');
const { startApi } = require('./support/stack');

const ROUND_COUNT = process.env.SOAK ? 100 : 6;
const EDITS_PER_ROUND = 100;
const SEED = Number(process.env.SEED ?? 20_270_110);

const indexById = (records = []) =>
  Object.fromEntries(records.map((record) => [record.id, record]));

async function expectDeviceToMatchServer(device) {
  const { changes } = await device.downloadSnapshot();
  for (const name of EDITED_COLLECTIONS) {
    expect(device.select(selectCollection, name), `${name} of ${device.email}`).toEqual(
      indexById(changes[name]),
    );
  }
}

/** An edit of a record whose create was rejected is shown as part of that create. */
function isShownAsRejected({ write, device }) {
  return [...device.shownRejections.values()].some(
    (rejected) =>
      [rejected.write, ...rejected.dependents].some(({ key }) => key === write.key) ||
      (write.type === 'update' &&
        rejected.write.type === 'create' &&
        rejected.write.id === write.id),
  );
}

const listTargets = ({ fields: { addAllergies = [], removeAllergies = [], ...fields } }) => [
  ...Object.keys(fields).filter((name) => name !== 'playerIds'),
  ...addAllergies,
  ...removeAllergies,
];

const listWritesToSameRecord = ({ write, device }, edits) =>
  edits
    .filter((edit) => edit.device === device && edit.write.id === write.id)
    .map((edit) => edit.write);

/** The user's own later edits replaced every value of an update, or repeated another write. */
function isSuperseded(edit, laterEdits) {
  const { write } = edit;
  const laterWrites = listWritesToSameRecord(edit, laterEdits);
  const laterTargets = laterWrites.flatMap(listTargets);
  return write.type === 'update'
    ? listTargets(write).every((target) => laterTargets.includes(target))
    : laterWrites.some(({ type }) => type === write.type);
}

function expectRepairsToKeepNewestNotes({ savedEdits }) {
  const repairs = savedEdits.filter(({ replacedKey, write }) => replacedKey && write.fields.notes);
  const getNewestNotes = (repair) =>
    listWritesToSameRecord(repair, savedEdits.slice(0, savedEdits.indexOf(repair))).findLast(
      ({ fields }) => fields.notes,
    ).fields.notes;
  expect(repairs).not.toEqual([]);
  expect(repairs.map(({ write }) => write.fields.notes)).toEqual(repairs.map(getNewestNotes));
}

function expectEveryEditAppliedOrShown({ savedEdits, refusedEdits }, appliedKeys) {
  const isApplied = ({ write }) => appliedKeys.has(write.key);
  const lostEdits = savedEdits.filter(
    (edit, index) =>
      !isApplied(edit) &&
      !isShownAsRejected(edit) &&
      !isSuperseded(edit, savedEdits.slice(index + 1)),
  );
  expect(
    lostEdits.map(({ write }) => write),
    'writes lost in silence',
  ).toEqual([]);
  expect(
    refusedEdits.filter(isApplied).map(({ write }) => write),
    'refused writes applied',
  ).toEqual([]);
}

async function expectEachWriteAppliedOnce({ devices: [owner], familyId, savedEdits }, appliedKeys) {
  const familyEdits = savedEdits.filter((edit) => edit.familyId === familyId);
  const writesByKey = new Map(familyEdits.map(({ write }) => [write.key, write]));
  const expected = replayWrites([...appliedKeys].flatMap((key) => writesByKey.get(key) ?? []));
  const { changes } = await owner.downloadSnapshot();
  const actual = indexById(EDITED_COLLECTIONS.flatMap((name) => changes[name] ?? []));
  expect(Object.keys(actual).sort()).toEqual(Object.keys(expected).sort());
  expect(actual).toMatchObject(expected);
}

let api;
let database;
let simulation;

test.beforeEach(async () => {
  // redux-persist logs every injected storage failure.
  mock.method(console, 'error', () => {});
  api = await startApi();
  database = await connectDatabase(api.databaseUrl);
  simulation = await startSimulation({ apiUrl: api.url, database, seed: SEED });
});

test.afterEach(async () => {
  await simulation?.stop();
  await database?.close();
  await api?.stop();
  mock.restoreAll();
});

test('three devices converge with the server and lose no write under faults', async () => {
  test.setTimeout(ROUND_COUNT * 120_000);

  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
    await simulation.runEdits(EDITS_PER_ROUND);
    await simulation.synchronizeAll();

    const appliedKeys = new Set(await database.listAppliedKeys());
    await Promise.all(simulation.devices.map(expectDeviceToMatchServer));
    await expectEachWriteAppliedOnce(simulation, appliedKeys);
  }

  const appliedKeys = new Set(await database.listAppliedKeys());
  expectEveryEditAppliedOrShown(simulation, appliedKeys);
  expectRepairsToKeepNewestNotes(simulation);
  const { savedEdits, refusedEdits, eventCounts } = simulation;
  const appliedEdits = savedEdits.filter(({ write }) => appliedKeys.has(write.key));
  expect(new Set(appliedEdits.map(({ write }) => write.collection))).toEqual(
    new Set([...EDITED_COLLECTIONS, 'purchases']),
  );
  const editCounts = {
    saved: savedEdits.length,
    applied: appliedKeys.size,
    refused: refusedEdits.length,
    repaired: savedEdits.filter(({ replacedKey }) => replacedKey).length,
  };
  process.stdout.write(`${JSON.stringify({ seed: SEED, ...editCounts, ...eventCounts })}\n`);
});

test('a phone shows the expenses that the server stores once it accepts the edit', async () => {
  const [owner] = simulation.devices;
  const random = createRandom(SEED);
  await simulation.synchronizeAll();

  for (let editIndex = 0; editIndex < EDITS_PER_ROUND * 2; editIndex += 1) {
    const writes = buildRandomWrites(owner, random, `Edit ${editIndex}`);
    await owner.dispatch(saveWrites(writes));
    const pendingExpenses = owner.select(selectCollection, 'expenses');

    await owner.dispatch(pullChanges());

    if (!writes.some(({ key }) => owner.shownRejections.has(key))) {
      expect(owner.select(selectCollection, 'expenses')).toEqual(pendingExpenses);
    }
  }
  expect(owner.select(selectPendingCount)).toBe(0);
  expect(owner.select(selectCollection, 'expenses')).not.toEqual({});
});

test('an item that a member checks stays checked on both phones', async () => {
  const [owner, member] = simulation.devices;
  const player = buildPlayer();
  const tournament = buildTournament({ playerId: player.id });
  const item = buildChecklistItem({ tournamentId: tournament.id });
  await simulation.synchronizeAll();
  await owner.dispatch(
    saveWrites([
      buildCreate('players', player),
      buildCreate('tournaments', { ...tournament, checklistItems: [item] }),
    ]),
  );
  await simulation.synchronizeAll();

  await member.dispatch(saveWrites([buildUpdate('checklistItems', item.id, { done: true })]));
  await simulation.synchronizeAll();

  expect(owner.select(selectRecord, 'checklistItems', item.id).done).toBe(true);
  expect(member.select(selectRecord, 'checklistItems', item.id).done).toBe(true);
});
