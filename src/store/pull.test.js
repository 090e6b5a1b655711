import { startTestStore } from '../../dev/jest/startTestStore';
import { pullChanges, selectIsOffline } from '.';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function countPulls(api, milliseconds) {
  api.requests.length = 0;
  await jest.advanceTimersByTimeAsync(milliseconds);
  return api.requests.length;
}

it('keeps the same state after a pull that changes nothing', async () => {
  const { store } = await startTestStore();
  const state = store.getState();

  await store.dispatch(pullChanges());

  expect(store.getState()).toBe(state);
});

it('pulls every 15 seconds in the foreground', async () => {
  const { api } = await startTestStore();

  expect(await countPulls(api, 45_000)).toBe(3);
});

it('stops polling in the background', async () => {
  const { api, services } = await startTestStore();

  services.lifecycle.emit(false);

  expect(await countPulls(api, 60_000)).toBe(0);
});

it.each([
  ['on foreground', 'lifecycle', true],
  ['on reconnect', 'connectivity', true],
])('pulls %s', async (_title, serviceName, event) => {
  const { api, services } = await startTestStore();

  services[serviceName].emit(event);

  expect(await countPulls(api, 0)).toBe(1);
});

it('retries after 1, 2 and 4 seconds', async () => {
  const { api, store } = await startTestStore();
  api.on('get', '/v1/sync', () => Promise.reject('unreachable'));

  await store.dispatch(pullChanges());

  expect(await countPulls(api, 7_000)).toBe(3);
});

it('is offline when a request times out although the radio is connected', async () => {
  const { api, store } = await startTestStore();
  api.failNext('get', '/v1/sync', 'timeout');

  await store.dispatch(pullChanges());

  expect(selectIsOffline(store.getState())).toBe(true);
});
