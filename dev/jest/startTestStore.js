/* eslint-env jest */
import { createStore, pullChanges } from '../../src/store';
import { createTestDevice } from './createTestDevice';

const runningStores = [];

afterEach(() => Promise.all(runningStores.splice(0).map(({ stop }) => stop())));

/**
 * Starts the real store on a test device and waits for its first sync.
 * Pass the `device` of a stopped store to simulate a restart.
 */
export async function startTestStore({ listeners, device, ...deviceOptions } = {}) {
  const testDevice = device ?? createTestDevice(deviceOptions);
  const { store, start, stop } = createStore({ services: testDevice.services, listeners });
  runningStores.push({ stop });
  await start();
  await store.dispatch(pullChanges());
  return { ...testDevice, device: testDevice, store, stop };
}
