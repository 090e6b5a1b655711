import { buildAccount, buildPlayer, buildTournament } from '../../dev/jest/builders';
import { startTestStore } from '../../dev/jest/startTestStore';
import { buildCreate, saveWrites, selectAccount, selectCollection, selectRecord } from '.';
import { createStoredObject } from './createStoredObject';

const player = buildPlayer();
const tournament = buildTournament({ playerId: player.id });

/** Stores the cache as a release that knew only what `changeCache` leaves in it. */
async function stopAsEarlierRelease(changeCache = () => {}) {
  const records = { players: [player], tournaments: [tournament] };
  const { api, device, services, stop } = await startTestStore({
    account: buildAccount(),
    records,
  });
  await stop();
  const storedCache = createStoredObject(services.storage, 'cache');
  const cache = JSON.parse(JSON.stringify(await storedCache.read()));
  changeCache(cache);
  await storedCache.write({ ...cache, schema: 'players' });
  api.requests.length = 0;
  return device;
}

const getFirstCursor = ({ api }) =>
  api.requests.find(({ url }) => url === '/v1/sync').params.cursor;

it('downloads a collection that the earlier release dropped', async () => {
  const device = await stopAsEarlierRelease((cache) => delete cache.tournaments);

  const { store } = await startTestStore({ device });

  expect(selectRecord(store.getState(), 'tournaments', tournament.id)).toEqual(tournament);
});

it('opens offline with an unknown collection empty', async () => {
  const device = await stopAsEarlierRelease((cache) => delete cache.tournaments);
  device.api.isReachable = false;

  const { store } = await startTestStore({ device });

  expect(selectCollection(store.getState(), 'tournaments')).toEqual({});
});

it('gives a cached record the fields that it lacks', async () => {
  const device = await stopAsEarlierRelease((cache) => {
    const { notes, isAlternate, entryDeadline, ...earlierRecord } = tournament;
    cache.tournaments[tournament.id] = earlierRecord;
  });
  device.api.isReachable = false;

  const { store } = await startTestStore({ device });

  expect(selectRecord(store.getState(), 'tournaments', tournament.id)).toMatchObject(tournament);
});

it('gives a cached member the fields that it lacks', async () => {
  const device = await stopAsEarlierRelease((cache) => delete cache.account.members[0].displayName);
  device.api.isReachable = false;

  const { store } = await startTestStore({ device });

  expect(selectAccount(store.getState()).members[0].displayName).toBe('');
});

it('gives a queued record the fields that it lacks', async () => {
  const { api, store } = await startTestStore({ records: { players: [player] } });
  api.isReachable = false;
  const { notes, ...earlierRecord } = tournament;

  await store.dispatch(saveWrites([buildCreate('tournaments', earlierRecord)]));

  expect(selectRecord(store.getState(), 'tournaments', tournament.id).notes).toBe('');
});

it('still pulls in full after a launch without a connection', async () => {
  const device = await stopAsEarlierRelease();
  device.api.isReachable = false;
  await (await startTestStore({ device })).stop();
  device.api.isReachable = true;

  await startTestStore({ device });

  expect(getFirstCursor(device)).toBeNull();
});

it('pulls in full only once', async () => {
  const device = await stopAsEarlierRelease();
  await (await startTestStore({ device })).stop();
  device.api.requests.length = 0;

  await startTestStore({ device });

  expect(getFirstCursor(device)).not.toBeNull();
});
