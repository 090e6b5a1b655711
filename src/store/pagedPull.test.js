import { buildAccount, buildPlayer } from '../../dev/jest/builders';
import { startTestStore } from '../../dev/jest/startTestStore';
import { pullChanges } from '.';

const [MAYA, LEO, NORA] = ['Maya', 'Leo', 'Nora'].map((name) => buildPlayer({ name }));

const buildPage = (fields) => ({ isReset: false, changes: {}, deletions: {}, ...fields });
const buildReset = (players, fields) =>
  buildPage({ isReset: true, account: buildAccount(), changes: { players }, ...fields });

const listNames = (store) => Object.values(store.getState().cache.players).map(({ name }) => name);

/** Caches Maya, then pulls a reset whose first page holds Leo. `readNextPage` serves the second. */
async function pullTwoPages(readNextPage) {
  const testStore = await startTestStore({ records: { players: [MAYA] } });
  const firstPage = buildReset([LEO], { cursor: 'next', hasMore: true });
  testStore.api.on('get', '/v1/sync', ({ params }) =>
    params.cursor === 'next' ? readNextPage() : firstPage,
  );
  await testStore.store.dispatch(pullChanges());
  return testStore;
}

const LAST_PAGE = buildPage({ cursor: 'end', changes: { players: [NORA] } });
const failRequest = () => Promise.reject('unreachable');

it('replaces the cache with the records of every page', async () => {
  const { store } = await pullTwoPages(() => LAST_PAGE);

  expect(listNames(store)).toEqual(['Leo', 'Nora']);
});

it('drops a record that a later page deletes', async () => {
  const { store } = await pullTwoPages(() => ({ ...LAST_PAGE, deletions: { players: [LEO.id] } }));

  expect(listNames(store)).toEqual(['Nora']);
});

it('keeps the later version of a record that two pages hold', async () => {
  const changes = { players: [{ ...LEO, name: 'Leon' }] };

  const { store } = await pullTwoPages(() => ({ ...LAST_PAGE, changes }));

  expect(listNames(store)).toEqual(['Leon']);
});

it('drops the earlier pages when a later one is a reset', async () => {
  const { store } = await pullTwoPages(() => buildReset([NORA], { cursor: 'end' }));

  expect(listNames(store)).toEqual(['Nora']);
});

it('keeps the old cache when a later page fails', async () => {
  const { store } = await pullTwoPages(failRequest);

  expect(listNames(store)).toEqual(['Maya']);
});

it('continues at the page that failed', async () => {
  const { api, store } = await pullTwoPages(failRequest);
  api.on('get', '/v1/sync', ({ params }) => (params.cursor === 'next' ? LAST_PAGE : failRequest()));

  await store.dispatch(pullChanges());

  expect(listNames(store)).toEqual(['Leo', 'Nora']);
});

it('opens the old cache after the app stopped between pages', async () => {
  const { device, stop } = await pullTwoPages(failRequest);
  await stop();

  const { store } = await startTestStore({ device });

  expect(listNames(store)).toEqual(['Maya']);
});
