import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildExpense, buildPlayer } from '../../../../dev/jest/builders';
import { createProblem } from '../../../../dev/jest/createFakeApi';
import { renderApp, renderComponent } from '../../../../dev/jest/render';
import { startTestStore } from '../../../../dev/jest/startTestStore';
import { WaitingToSync } from '../../../components';
import { buildCreate, pullChanges, saveWrites } from '../../../store';
import { SyncBanner } from './SyncBanner';

const player = buildPlayer();
const expense = buildExpense({ playerId: player.id });

async function renderBanner() {
  const context = await renderComponent(
    <>
      <SyncBanner />
      <WaitingToSync id={expense.id} />
    </>,
    { records: { players: [player] } },
  );
  const saveExpense = () =>
    act(() => context.store.dispatch(saveWrites([buildCreate('expenses', expense)])));
  return { ...context, saveExpense };
}

it('counts and marks the pending changes while offline', async () => {
  const { services, saveExpense } = await renderBanner();
  await act(async () => services.connectivity.emit(false));

  await saveExpense();

  expect(screen.getByText('Offline · 1 change waiting to sync')).toBeOnTheScreen();
  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
});

it('clears the banner and the mark when the connection returns', async () => {
  const { services, saveExpense } = await renderBanner();
  await act(async () => services.connectivity.emit(false));
  await saveExpense();

  await act(async () => services.connectivity.emit(true));

  expect(screen.queryByText(/Offline|waiting to sync/i)).toBeNull();
});

it('reports a write only once it has taken two seconds', async () => {
  const { api, saveExpense } = await renderBanner();
  api.on('post', '/v1/expenses', () => new Promise(() => {}));
  await saveExpense();
  expect(screen.queryByText(/waiting to sync/i)).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(2_000));

  expect(screen.getByText('1 change waiting to sync')).toBeOnTheScreen();
});

it('offers a retry when the server answers with an error', async () => {
  const { api, store, user } = await renderBanner();
  api.failNext('get', '/v1/sync', createProblem(503, 'database_unavailable'));
  await act(() => store.dispatch(pullChanges()));

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.queryByText(/Can’t sync right now/)).toBeNull();
});

it('reports a rejected change', async () => {
  const { api, saveExpense } = await renderBanner();
  api.failNext('post', '/v1/expenses', createProblem(403, 'forbidden'));

  await saveExpense();

  expect(screen.getByRole('alert', { name: '1 change couldn’t be saved' })).toBeOnTheScreen();
});

it('announces a rejected change once after a launch, although every tab has the banner', async () => {
  const { api, store, device, stop } = await startTestStore({ records: { players: [player] } });
  api.failNext('post', '/v1/expenses', createProblem(403, 'forbidden'));
  await store.dispatch(saveWrites([buildCreate('expenses', expense)]));
  await store.dispatch(pullChanges());
  await stop();
  AccessibilityInfo.announceForAccessibility.mockClear();

  await renderApp({ device });

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['1 change couldn’t be saved'],
  ]);
});

it('announces a change that was rejected behind another screen once it is shown again', async () => {
  const { api, navigation, saveExpense } = await renderBanner();
  api.failNext('post', '/v1/expenses', createProblem(403, 'forbidden'));
  await act(async () => navigation.navigate('Previous'));
  await saveExpense();
  AccessibilityInfo.announceForAccessibility.mockClear();

  await act(async () => navigation.goBack());

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['1 change couldn’t be saved'],
  ]);
});
