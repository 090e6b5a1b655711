import { buildPlayer, buildTournament } from '../dev/jest/builders';
import { createProblem } from '../dev/jest/createFakeApi';
import { startTestStore } from '../dev/jest/startTestStore';
import { addReminderListeners } from './features/reminders/listeners';
import { pullChanges, signOut } from './store';

const failure = new Error('Native failure');

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-10T12:00:00Z') }));

it('reports an error that a reducer throws during a pull', async () => {
  const { api, services, store } = await startTestStore();
  api.on('get', '/v1/sync', () => ({ cursor: 'without-changes' }));

  await store.dispatch(pullChanges());

  expect(services.reportError).toHaveBeenCalledWith(expect.any(TypeError));
});

it.each([['unreachable'], [createProblem(503, 'unavailable')]])(
  'does not report a failed request: %j',
  async (requestFailure) => {
    const { api, services, store } = await startTestStore();
    api.failNext('get', '/v1/sync', requestFailure);

    await store.dispatch(pullChanges());

    expect(services.reportError).not.toHaveBeenCalled();
  },
);

it('reports a failure to schedule a notification', async () => {
  const { api, services, store } = await startTestStore({ listeners: [addReminderListeners] });
  const player = buildPlayer();
  api.put('players', player);
  api.put(
    'tournaments',
    buildTournament({ playerId: player.id, entryDeadline: '2027-01-20T18:00:00.000Z' }),
  );
  services.notifications.schedule.mockRejectedValue(failure);

  await store.dispatch(pullChanges());
  await jest.advanceTimersByTimeAsync(0);

  expect(services.reportError).toHaveBeenCalledWith(failure);
});

it('reports a failure to clear the notifications at sign-out', async () => {
  const { services, store } = await startTestStore();
  services.notifications.cancelAll.mockRejectedValue(failure);

  await store.dispatch(signOut());

  expect(services.reportError).toHaveBeenCalledWith(failure);
});
