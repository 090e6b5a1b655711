import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAccount, buildPlayer } from '../../../dev/jest/builders';
import { createProblem } from '../../../dev/jest/createFakeApi';
import { createTestDevice } from '../../../dev/jest/createTestDevice';
import { renderScreen } from '../../../dev/jest/render';
import { startTestStore } from '../../../dev/jest/startTestStore';
import { pullChanges } from '../../store';
import { addSubscriptionListeners } from './listeners';

const ACTIVE = { subscriptionActive: true, subscriptionExpiresAt: '2099-01-10T20:00:00.000Z' };

const rejectCall = () => Promise.reject(new Error('The store failed'));
const listSubmissions = (api) => api.requests.filter(({ url }) => url === '/v1/subscription');

function createDevice({ billing, account = buildAccount() } = {}) {
  const device = createTestDevice({ account, records: { players: [buildPlayer()] } });
  Object.assign(device.services.billing, billing);
  device.api.on('put', '/v1/subscription', () =>
    device.api.setAccount({ ...account, family: { ...account.family, ...ACTIVE } }),
  );
  return device;
}

const renderPaywall = (options) => renderScreen('Paywall', { device: createDevice(options) });
const pressSubscribe = (user) => user.press(screen.getByRole('button', { name: /^Subscribe for/ }));
const pressRestore = (user) => user.press(screen.getByRole('button', { name: 'Restore purchase' }));
const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

const failSubmissions = (api) =>
  api.on('put', '/v1/subscription', () => Promise.reject(createProblem(503, 'store_unavailable')));

async function reopenPaywall(navigation) {
  await act(async () => navigation.goBack());
  await act(async () => navigation.navigate('Paywall'));
}

describe('the offer', () => {
  it('is a skeleton while it loads', async () => {
    await renderPaywall({ billing: { getOffer: () => new Promise(() => {}) } });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('can be loaded again after a failure', async () => {
    const getOffer = jest
      .fn(async () => ({ price: '€5', period: 'month' }))
      .mockImplementationOnce(rejectCall);
    const { user } = await renderPaywall({ billing: { getOffer } });

    await user.press(screen.getByRole('button', { name: 'Try again' }));

    await expectText('€5 a month');
  });

  it('can be unavailable', async () => {
    await renderPaywall({ billing: { getOffer: async () => null } });

    await expectText(/aren’t available yet/);
  });

  it('is not shown to a member', async () => {
    await renderPaywall({ account: buildAccount({ role: 'member', access: 'calendar' }) });

    expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
  });
});

describe('a purchase', () => {
  it.each([
    ['succeeds', async () => ({ receipt: 'receipt' }), 'Everyone has full access'],
    ['is cancelled', async () => ({ receipt: null }), /You weren’t charged/],
    ['fails', rejectCall, /Check your payment method/],
  ])('says when it %s', async (_title, purchase, text) => {
    const { user } = await renderPaywall({ billing: { purchase } });

    await pressSubscribe(user);

    await expectText(text);
  });

  it('says when the store is slow', async () => {
    await renderPaywall({ billing: { purchase: () => new Promise(() => {}) } });

    fireEvent.press(screen.getByRole('button', { name: /^Subscribe for/ }));
    await act(async () => jest.advanceTimersByTime(10_000));

    await expectText(/You can leave this screen/);
  });

  it('says when the receipt serves another family', async () => {
    const { api, user } = await renderPaywall();
    api.failNext('put', '/v1/subscription', createProblem(409, 'receipt_in_use'));

    await pressSubscribe(user);

    await expectText(/Sign in with the address that bought/);
  });

  it('cannot be repeated while it is unconfirmed', async () => {
    const { api, navigation, user } = await renderPaywall();
    failSubmissions(api);
    await pressSubscribe(user);

    await reopenPaywall(navigation);

    await expectText(/Don’t buy it again/);
    expect(screen.getByRole('button', { name: /^Subscribe for/ })).toBeDisabled();
  });

  it('cannot be repeated after a relaunch while it is unconfirmed', async () => {
    const { api, device, stop, store, user } = await renderPaywall();
    failSubmissions(api);
    await pressSubscribe(user);
    await act(() => store.dispatch(pullChanges()));
    await stop();
    screen.unmount();

    await renderScreen('Paywall', { device });

    expect(await screen.findByRole('button', { name: /^Subscribe for/ })).toBeDisabled();
  });

  it('cannot be repeated while the store is slow', async () => {
    const purchase = jest.fn(() => new Promise(() => {}));
    const { navigation, user } = await renderPaywall({ billing: { purchase } });
    await pressSubscribe(user);
    await reopenPaywall(navigation);

    await pressSubscribe(user);

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('can be repeated when the app was killed before the store answered', async () => {
    const billing = { purchase: () => new Promise(() => {}) };
    const { device, stop, store, user } = await renderPaywall({ billing });
    await pressSubscribe(user);
    await act(() => store.dispatch(pullChanges()));
    await stop();
    screen.unmount();

    await renderScreen('Paywall', { device });

    expect(await screen.findByRole('button', { name: /^Subscribe for/ })).toBeEnabled();
  });

  it('is no longer thanked for after a lapse', async () => {
    const account = buildAccount();
    const { api, store, user } = await renderPaywall({ account });
    await pressSubscribe(user);
    await expectText(/Thank you/);

    api.setAccount(account);
    await act(() => store.dispatch(pullChanges()));

    expect(screen.queryByText(/Thank you/)).toBeNull();
  });

  it('is submitted again without a restart when its confirmation failed', async () => {
    const { api, services, store, user } = await renderPaywall();
    api.failNext('put', '/v1/subscription', createProblem(503, 'store_unavailable'));
    services.billing.getStatus = async () => ({ receipt: 'receipt' });

    await pressSubscribe(user);
    await act(() => store.dispatch(pullChanges()));

    await expectText('Everyone has full access');
  });

  it('is submitted after the paywall has closed', async () => {
    let finishPurchase;
    const purchase = () =>
      new Promise((resolve) => {
        finishPurchase = resolve;
      });
    const { api, navigation, user } = await renderPaywall({ billing: { purchase } });
    await pressSubscribe(user);
    await act(async () => navigation.goBack());

    await act(async () => finishPurchase({ receipt: 'receipt' }));

    await waitFor(() => expect(listSubmissions(api)).toHaveLength(1));
  });
});

it.each([
  ['receipt', /Your subscription is back/],
  [null, /no active subscription/],
])('reports a restore whose receipt is %s', async (receipt, text) => {
  const { user } = await renderPaywall({ billing: { restore: async () => ({ receipt }) } });

  await pressRestore(user);

  await expectText(text);
});

describe('at launch', () => {
  async function launch(account) {
    const billing = { getStatus: async () => ({ receipt: 'receipt' }) };
    const device = createDevice({ billing, account });
    const { store } = await startTestStore({ device, listeners: [addSubscriptionListeners] });
    await store.dispatch(pullChanges());
    await store.dispatch(pullChanges());
    return device.api;
  }

  it("sends the owner's receipt once", async () => {
    expect(listSubmissions(await launch())).toMatchObject([{ data: { receipt: 'receipt' } }]);
  });

  it("does not send a member's receipt", async () => {
    expect(listSubmissions(await launch(buildAccount({ role: 'member' })))).toEqual([]);
  });
});
