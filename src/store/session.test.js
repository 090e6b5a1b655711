import { waitFor } from '@testing-library/react-native';
import { buildAccount, buildExpense, buildPlayer } from '../../dev/jest/builders';
import { createProblem } from '../../dev/jest/createFakeApi';
import { createTestDevice } from '../../dev/jest/createTestDevice';
import { startTestStore } from '../../dev/jest/startTestStore';
import {
  buildCreate,
  callApi,
  clearSession,
  pullChanges,
  saveWrites,
  selectAccount,
  selectCollection,
  selectFamilyValue,
  selectPendingCount,
  selectRejectedWrites,
  selectSessionStatus,
  setFamilyValue,
  signIn,
  signOut,
} from '.';

const player = buildPlayer();
const saveExpense = () =>
  saveWrites([buildCreate('expenses', buildExpense({ playerId: player.id }))]);
const startStore = () => startTestStore({ records: { players: [player] } });

async function signInAndSync(store) {
  await store.dispatch(signIn({ email: 'dana@example.com', code: '123456' }));
  await store.dispatch(pullChanges());
  await store.dispatch(pullChanges());
}

async function expireWithQueuedExpense() {
  const context = await startStore();
  context.api.failNext('post', '/v1/expenses', createProblem(401, 'unauthorized'));
  await context.store.dispatch(saveExpense());
  await context.store.dispatch(pullChanges());
  return context;
}

describe('sign-out', () => {
  it('revokes the session and clears the token and the notifications', async () => {
    const { api, services, store } = await startStore();

    await store.dispatch(signOut());

    expect(api.requests.at(-1)).toMatchObject({
      method: 'delete',
      url: '/v1/auth/sessions/current',
    });
    expect(await services.keychain.getToken()).toBeNull();
    expect(services.notifications.cancelAll).toHaveBeenCalled();
  });

  it('leaves no record or write in storage, also offline', async () => {
    const { api, services, store } = await startStore();
    api.isReachable = false;
    await store.dispatch(saveExpense());

    await store.dispatch(signOut());

    expect([...services.storage.values.values()].join()).not.toContain(player.id);
  });

  it('removes the queue when the session turns out to be expired', async () => {
    const { api, services, store } = await startStore();
    api.on('post', '/v1/expenses', () => Promise.reject('timeout'));
    await store.dispatch(saveExpense());
    api.failNext('delete', '/v1/auth/sessions', createProblem(401, 'unauthorized'));

    await store.dispatch(signOut());

    expect([...services.storage.values.values()].join()).not.toContain(player.id);
  });

  it("ignores the first user's response that arrives after the second has signed in", async () => {
    const { api, account, store } = await startStore();
    let respond;
    const requestStarted = new Promise((resolveStarted) => {
      api.on('get', '/v1/sync', () => {
        resolveStarted();
        return new Promise((resolve) => (respond = resolve));
      });
    });
    const firstPull = store.dispatch(pullChanges());
    await requestStarted;
    await store.dispatch(signOut());
    const reset = { isReset: true, changes: {}, deletions: {} };
    const secondAccount = buildAccount();
    api.on('get', '/v1/sync', () => ({ ...reset, cursor: 'second', account: secondAccount }));
    await signInAndSync(store);

    respond({ ...reset, cursor: 'first', account, changes: { players: [player] } });
    await firstPull;

    expect(selectAccount(store.getState()).user).toEqual(secondAccount.user);
    expect(selectCollection(store.getState(), 'players')).toEqual({});
  });

  it('rejects a call whose response arrives after the session ended', async () => {
    const { api, store } = await startStore();
    api.on('get', '/v1/chat', () => store.dispatch(clearSession()));

    const call = store.dispatch(callApi({ url: '/v1/chat' }));

    await expect(call).rejects.toMatchObject({ code: 'session_ended' });
  });
});

describe('an offline sign-out', () => {
  const listRevocations = (api) =>
    api.requests
      .filter(({ method }) => method === 'delete')
      .map(({ headers }) => headers.Authorization);

  async function signOutOffline() {
    const context = await startStore();
    context.api.isReachable = false;
    await context.store.dispatch(signOut());
    context.api.isReachable = true;
    return context;
  }

  it('revokes the session on reconnect', async () => {
    const { api, services } = await signOutOffline();

    services.connectivity.emit(true);

    await waitFor(() => expect(listRevocations(api)).toEqual(['Bearer token']));
  });

  it('revokes the session at the next launch', async () => {
    const { api, device, stop } = await signOutOffline();
    await stop();

    await startTestStore({ device });

    await waitFor(() => expect(listRevocations(api)).toEqual(['Bearer token']));
  });

  it('keeps the next session when the old one has already expired', async () => {
    const { api, services, store } = await signOutOffline();
    api.failNext('delete', '/v1/auth/sessions', createProblem(401, 'unauthorized'));

    await signInAndSync(store);

    await waitFor(async () => expect(await services.keychain.getSignedOutTokens()).toEqual([]));
    expect(selectSessionStatus(store.getState())).toBe('signedIn');
  });
});

describe('a 401 in the middle of the queue', () => {
  it('returns to sign-in', async () => {
    const { store } = await expireWithQueuedExpense();

    expect(selectSessionStatus(store.getState())).toBe('signedOut');
  });

  it('keeps the queue for the same user', async () => {
    const { api, store } = await expireWithQueuedExpense();

    await signInAndSync(store);

    expect(api.list('expenses')).toHaveLength(1);
  });

  it('never sends the queue for another user', async () => {
    const { api, account, store } = await expireWithQueuedExpense();
    api.setAccount(buildAccount({ family: account.family }));

    await signInAndSync(store);

    expect(api.list('expenses')).toEqual([]);
    expect(selectPendingCount(store.getState())).toBe(0);
  });
});

describe('a change of family or access', () => {
  it('names the family of each write, so that the server can refuse it for another', async () => {
    const { api, account, store } = await startStore();

    await store.dispatch(saveExpense());
    await store.dispatch(pullChanges());

    const { headers } = api.requests.find(({ method }) => method === 'post');
    expect(headers['Family-Id']).toBe(account.family.id);
  });

  it("lists the old family's unsent writes as rejected", async () => {
    const { api, account, store } = await startStore();
    api.failNext('post', '/v1/expenses', createProblem(429, 'rate_limited'));
    api.setAccount(buildAccount({ user: account.user }));

    await store.dispatch(saveExpense());
    await store.dispatch(pullChanges());
    await store.dispatch(pullChanges());

    expect(selectRejectedWrites(store.getState())).toMatchObject([
      { problem: { code: 'family_changed' } },
    ]);
    expect(api.list('expenses')).toEqual([]);
  });

  it('drops the cached records and family values that a reset leaves out', async () => {
    const { api, account, store } = await startStore();
    api.put('expenses', buildExpense({ playerId: player.id }));
    await store.dispatch(pullChanges());
    store.dispatch(setFamilyValue('chat', ['Hello']));
    api.on('get', '/v1/sync', () => ({
      cursor: 'calendar',
      isReset: true,
      account: { ...account, access: 'calendar' },
      changes: { players: [player] },
      deletions: {},
    }));

    await store.dispatch(pullChanges());

    expect(selectCollection(store.getState(), 'expenses')).toEqual({});
    expect(selectFamilyValue(store.getState(), 'chat')).toBeUndefined();
  });
});

it('does not sign the user out when the keychain is locked', async () => {
  const device = createTestDevice();
  jest.spyOn(device.services.keychain, 'getToken').mockRejectedValue(new Error('Locked'));

  const { store } = await startTestStore({ device });

  expect(selectSessionStatus(store.getState())).toBe('restoreFailed');
});
