/* eslint-env node */
import { buildExpense, buildPlayer } from '../../dev/jest/builders';
import { startTestStore } from '../../dev/jest/startTestStore';
import {
  buildCreate,
  buildDelete,
  buildUpdate,
  pullChanges,
  saveWrites,
  selectCollection,
  selectIsQueueUnreadable,
  selectPendingCount,
  selectRecord,
} from '.';

const player = buildPlayer();
const expense = buildExpense({ playerId: player.id });
const saveExpense = () => saveWrites([buildCreate('expenses', expense)]);
const startStore = (records) => startTestStore({ records: { players: [player], ...records } });

/** Makes `storage[method]` fail for the keys that start with `prefix`. */
function failStorageWrites(storage, method, prefix) {
  const original = storage[method];
  return jest
    .spyOn(storage, method)
    .mockImplementation((key, value) =>
      key.startsWith(prefix) ? Promise.reject(new Error('Storage failure')) : original(key, value),
    );
}

async function stopWithQueuedExpense() {
  const context = await startStore();
  context.api.isReachable = false;
  await context.store.dispatch(saveExpense());
  await context.stop();
  return context;
}

// redux-persist logs each failed write.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

it('starts offline with the cached records and the queued writes', async () => {
  const { device } = await stopWithQueuedExpense();

  const { store } = await startTestStore({ device });

  expect(selectRecord(store.getState(), 'players', player.id)).toEqual(player);
  expect(selectRecord(store.getState(), 'expenses', expense.id)).toEqual(expense);
});

it('sends a queued expense and downloads the cache again when the cache is unreadable', async () => {
  const { api, device, services } = await stopWithQueuedExpense();
  failStorageWrites(services.storage, 'getItem', 'cache');
  api.isReachable = true;

  const { store } = await startTestStore({ device });
  await store.dispatch(pullChanges());

  expect(api.list('expenses')).toEqual([expense]);
  expect(selectRecord(store.getState(), 'players', player.id)).toEqual(player);
});

it('discards a cache of another format version', async () => {
  const { device, services } = await stopWithQueuedExpense();
  const { values } = services.storage;
  values.set(JSON.parse(values.get('cache'))._persist[0], '{"version":0}');

  const { store } = await startTestStore({ device });

  expect(store.getState().cache.cursor).toBeNull();
});

it('refuses to overwrite a queue that it cannot read', async () => {
  const { device, services } = await stopWithQueuedExpense();
  failStorageWrites(services.storage, 'getItem', 'queue');

  const { store } = await startTestStore({ device });

  expect(selectIsQueueUnreadable(store.getState())).toBe(true);
  await expect(store.dispatch(saveExpense())).rejects.toThrow('Storage failure');
});

it('sends the queue once it is readable again', async () => {
  const { api, device, services } = await stopWithQueuedExpense();
  const getItem = failStorageWrites(services.storage, 'getItem', 'queue');
  api.isReachable = true;
  const { store } = await startTestStore({ device });

  getItem.mockRestore();
  await store.dispatch(pullChanges());

  expect(api.list('expenses')).toEqual([expense]);
});

it('rejects a save that storage refuses, and does not show it', async () => {
  const { store, services } = await startStore();
  failStorageWrites(services.storage, 'setItem', 'queue');

  await expect(store.dispatch(saveExpense())).rejects.toThrow('Storage failure');

  expect(selectCollection(store.getState(), 'expenses')).toEqual({});
});

it('keeps a sent write queued until the cache is stored', async () => {
  const { store, services } = await startStore();
  const setItem = failStorageWrites(services.storage, 'setItem', 'cache');
  await store.dispatch(saveExpense());
  await store.dispatch(pullChanges());
  expect(selectPendingCount(store.getState())).toBe(1);

  setItem.mockRestore();
  await store.dispatch(pullChanges());

  expect(selectPendingCount(store.getState())).toBe(0);
});

it('does not apply a queued write to a cache that already has its effect', async () => {
  const sibling = buildPlayer();
  const shares = [expense, buildExpense({ playerId: sibling.id })].map((share) => ({
    ...share,
    splitId: expense.id,
  }));
  const context = await startStore({ players: [player, sibling], expenses: shares });
  const { api, device, services, store, stop } = context;
  api.isReachable = false;
  await store.dispatch(
    saveWrites([
      buildUpdate('purchases', expense.id, { amountCents: 7000 }),
      buildDelete('players', sibling.id),
    ]),
  );
  const setItem = failStorageWrites(services.storage, 'setItem', 'queue');
  api.on('delete', `/v1/players/${sibling.id}`, () => api.remove('expenses', shares[1].id));
  api.isReachable = true;
  await store.dispatch(pullChanges());
  await stop();
  setItem.mockRestore();
  api.isReachable = false;

  const state = (await startTestStore({ device })).store.getState();

  expect(selectPendingCount(state)).toBe(2);
  expect(selectRecord(state, 'expenses', expense.id).amountCents).toBe(3500);
});

it('pulls a change again after a restart when it could not be stored', async () => {
  const { api, device, services, store, stop } = await startStore();
  const setItem = failStorageWrites(services.storage, 'setItem', 'cache/');
  api.put('expenses', expense);
  await store.dispatch(pullChanges());
  await stop();
  setItem.mockRestore();

  const restarted = await startTestStore({ device });

  expect(selectRecord(restarted.store.getState(), 'expenses', expense.id)).toEqual(expense);
});

it('stores 20,000 expenses in values under 1 MB of UTF-8', async () => {
  const note = '網球🎾'.repeat(40);
  const expenses = Array.from({ length: 20_000 }, () =>
    buildExpense({ playerId: player.id, note }),
  );
  const { api, device, services, stop } = await startStore({ expenses });
  await stop();
  api.isReachable = false;
  const { values } = services.storage;
  const encodedValues = [...values].map(([key, value]) => [key, Buffer.from(value)]);
  encodedValues.forEach(([key, bytes]) => values.set(key, bytes.toString()));

  const { store } = await startTestStore({ device });

  const restored = Object.values(selectCollection(store.getState(), 'expenses'));
  expect(Math.max(...encodedValues.map(([, bytes]) => bytes.length))).toBeLessThan(1_000_000);
  expect(restored.filter((record) => record.note === note)).toHaveLength(20_000);
});
