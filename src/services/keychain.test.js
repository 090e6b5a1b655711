import { waitFor } from '@testing-library/react-native';
import * as Keychain from 'react-native-keychain';
import { startTestStore } from '../../dev/jest/startTestStore';
import { selectSessionStatus } from '../store';
import { keychain } from './keychain';
import { storage } from './storage';

jest.mock('./storage', () => ({
  storage: require('../../dev/jest/createMemoryStorage').createMemoryStorage(),
}));

// The library ships no mock. Its functions resolve with `false` when they have no result.
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(async (_username, _password, { service }) => ({ service })),
  resetGenericPassword: jest.fn(async () => true),
}));

test('returns the stored token', async () => {
  Keychain.getGenericPassword.mockResolvedValueOnce({ username: 'session', password: 'token-1' });

  expect(await keychain.getToken()).toBe('token-1');
});

test('returns null when no token is stored', async () => {
  Keychain.getGenericPassword.mockResolvedValueOnce(false);

  expect(await keychain.getToken()).toBeNull();
});

test('stores the token for this device only', async () => {
  await keychain.setToken('token-1');

  expect(Keychain.setGenericPassword).toHaveBeenLastCalledWith(
    'session',
    'token-1',
    expect.objectContaining({ accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' }),
  );
});

test('rejects when the keychain does not store the token', async () => {
  Keychain.setGenericPassword.mockResolvedValueOnce(false);

  await expect(keychain.setToken('token-1')).rejects.toThrow('did not store the token');
});

test('clears the entry that holds the token', async () => {
  await keychain.setToken('token-1');
  const [, , { service }] = Keychain.setGenericPassword.mock.lastCall;

  await keychain.clearToken();

  expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({ service });
});

test('has no signed-out tokens at first', async () => {
  Keychain.getGenericPassword.mockResolvedValueOnce(false);

  expect(await keychain.getSignedOutTokens()).toEqual([]);
});

test('stores signed-out tokens apart from the current one', async () => {
  await keychain.setToken('token-2');
  await keychain.setSignedOutTokens(['token-1']);

  const [current, signedOut] = Keychain.setGenericPassword.mock.calls.slice(-2);
  expect(signedOut[2].service).not.toBe(current[2].service);
});

describe('at launch, with a token in the keychain', () => {
  const launchApp = () => startTestStore({ services: { keychain, storage } });

  beforeEach(async () => {
    const secrets = new Map();
    Keychain.getGenericPassword.mockImplementation(async ({ service }) => secrets.get(service));
    Keychain.resetGenericPassword.mockImplementation(async ({ service }) =>
      secrets.delete(service),
    );
    Keychain.setGenericPassword.mockImplementation(async (_username, password, { service }) =>
      secrets.set(service, { password }),
    );
    storage.values.clear();
    await keychain.setToken('token-1');
  });

  test('a reinstall starts signed out', async () => {
    const { store } = await launchApp();

    expect(selectSessionStatus(store.getState())).toBe('signedOut');
  });

  test("a reinstall revokes the earlier installation's session", async () => {
    const { api } = await launchApp();

    await waitFor(() =>
      expect(api.requests).toMatchObject([
        { method: 'delete', headers: { Authorization: 'Bearer token-1' } },
      ]),
    );
  });

  test('an update stays signed in', async () => {
    await storage.setItem('persist:preferences', '{}');

    const { store } = await launchApp();

    expect(selectSessionStatus(store.getState())).toBe('signedIn');
  });
});
