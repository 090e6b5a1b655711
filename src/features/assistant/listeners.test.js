import { act, screen } from '@testing-library/react-native';
import { buildAccount, buildChatMessage, buildPlayer } from '../../../dev/jest/builders';
import { createProblem } from '../../../dev/jest/createFakeApi';
import { createTestDevice } from '../../../dev/jest/createTestDevice';
import { renderApp } from '../../../dev/jest/render';
import { buildDelete, pullChanges, saveWrites, setActivePlayerId } from '../../store';
import { fetchLatestPage, selectCachedPage } from './chatPages';

const URL = '/v1/assistant/messages';
const maya = buildPlayer({ name: 'Maya', createdAt: '2026-01-01T00:00:00.000Z' });
const leo = buildPlayer({ name: 'Leo', createdAt: '2026-01-02T00:00:00.000Z' });

const listPageRequests = (api) => api.requests.filter(({ url }) => url === URL);

function createDeviceWithChats({ players = [maya, leo], account } = {}) {
  const device = createTestDevice({ account, records: { players } });
  device.api.on('get', URL, ({ params: { playerId } }) => {
    const { name } = players.find(({ id }) => id === playerId);
    return { messages: [buildChatMessage({ playerId, text: `Tip for ${name}` })], hasMore: false };
  });
  return device;
}

async function openAssistantOffline({ api, services, user }) {
  api.isReachable = false;
  await act(async () => services.connectivity.emit(false));
  await user.press(screen.getByRole('tab', { name: 'Assistant' }));
}

it('shows a chat offline on its first visit', async () => {
  const context = await renderApp({ device: createDeviceWithChats() });
  await act(async () => context.store.dispatch(setActivePlayerId(leo.id)));

  await openAssistantOffline(context);

  expect(screen.getByText('Tip for Leo')).toBeOnTheScreen();
});

it('caches a page after the next sync when its request failed', async () => {
  const device = createDeviceWithChats({ players: [maya] });
  device.api.on('get', URL, () => Promise.reject(createProblem(500, 'internal_error')));
  const context = await renderApp({ device });
  device.api.on('get', URL, () => ({
    messages: [buildChatMessage({ playerId: maya.id, text: 'Tip for Maya' })],
    hasMore: false,
  }));

  await act(() => context.store.dispatch(pullChanges()));

  await openAssistantOffline(context);
  expect(screen.getByText('Tip for Maya')).toBeOnTheScreen();
});

it('does not request a cached page again after a sync', async () => {
  const { api, store } = await renderApp({ device: createDeviceWithChats() });
  const requestCount = listPageRequests(api).length;

  await act(() => store.dispatch(pullChanges()));

  expect(listPageRequests(api)).toHaveLength(requestCount);
});

it('requests no chat for a view-only member', async () => {
  const account = buildAccount({ access: 'calendar', role: 'member' });

  const { api } = await renderApp({ device: createDeviceWithChats({ account }) });

  expect(listPageRequests(api)).toEqual([]);
});

it('starts no second request while one is in flight', async () => {
  const device = createDeviceWithChats({ players: [maya] });
  device.api.on('get', URL, () => new Promise(() => {}));
  const { api, store } = await renderApp({ device });

  await act(() => store.dispatch(pullChanges()));

  expect(listPageRequests(api)).toHaveLength(1);
});

it('keeps a page that was cached while its request was in flight', async () => {
  const device = createDeviceWithChats({ players: [maya] });
  const newerPage = { messages: [buildChatMessage({ playerId: maya.id })], hasMore: false };
  let resolveRequest;
  device.api.on('get', URL, () => new Promise((resolve) => (resolveRequest = resolve)));
  const { api, store } = await renderApp({ device });
  api.on('get', URL, () => newerPage);
  await act(() => store.dispatch(fetchLatestPage(maya.id)));

  await act(async () => resolveRequest({ messages: [], hasMore: false }));

  expect(selectCachedPage(store.getState(), maya.id)).toEqual(newerPage);
});

it('shows the remaining player’s chat after the active one was deleted', async () => {
  const { store, user } = await renderApp({ device: createDeviceWithChats() });
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await act(() => store.dispatch(saveWrites([buildDelete('players', maya.id)])));

  await user.press(screen.getByRole('tab', { name: 'Assistant' }));

  expect(await screen.findByText('Tip for Leo')).toBeOnTheScreen();
});
