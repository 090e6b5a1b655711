import {
  buildAccount,
  buildMatch,
  buildPlayer,
  buildReminder,
  buildTournament,
  buildTravelItem,
} from '../../../dev/jest/builders';
import { createTestDevice } from '../../../dev/jest/createTestDevice';
import { startTestStore } from '../../../dev/jest/startTestStore';
import { HOUR_MS } from '../../../server/src/domain/dates.js';
import { buildCreate, buildUpdate, clearSession, pullChanges, saveWrites } from '../../store';
import { addReminderListeners } from './listeners';

const NOW = Date.parse('2027-01-10T12:00:00Z');
const PUSH = { id: 'tournament:deadline:1', title: 'Maya', body: 'Entry closes in 48h', data: {} };
const player = buildPlayer();

const getInstant = (hours) => new Date(NOW + hours * HOUR_MS).toISOString();
const flushTasks = () => jest.advanceTimersByTimeAsync(10);

const buildWithDeadline = (hours, fields) =>
  buildTournament({ playerId: player.id, entryDeadline: getInstant(hours), ...fields });

function createDevice({ account, pushToken = null, permission = 'granted', ...records } = {}) {
  const device = createTestDevice({ account, records: { players: [player], ...records } });
  device.services.push.getToken.mockResolvedValue(pushToken);
  device.services.push.getPermission.mockResolvedValue(permission);
  return device;
}

async function launchApp(device) {
  const { store, stop } = await startTestStore({ device, listeners: [addReminderListeners] });
  await flushTasks();

  async function dispatch(action) {
    await store.dispatch(action);
    await flushTasks();
  }
  return { dispatch, stop };
}

const listScheduledHours = ({ services }) =>
  [...services.notifications.scheduled.values()]
    .map(({ timestamp }) => (timestamp - NOW) / HOUR_MS)
    .sort((left, right) => left - right);

const listDisplayedBodies = ({ services }) =>
  services.notifications.displayed.map(({ body }) => body);

const listTokenRequests = ({ api }) =>
  api.requests.filter(({ method }) => method === 'put').map(({ data }) => data);

beforeEach(() => jest.useFakeTimers({ now: NOW, advanceTimers: true }));
afterEach(() => jest.useRealTimers());

describe('a match, without a push token', () => {
  const tournament = buildTournament({ playerId: player.id, venueTimezone: 'America/Phoenix' });
  // 10:00 in Phoenix is five hours from NOW.
  const match = buildMatch({ tournamentId: tournament.id, date: '2027-01-10', time: '10:00' });
  const moveMatch = (time) => saveWrites([buildUpdate('matches', match.id, { time })]);

  it('is scheduled when it was saved offline', async () => {
    const device = createDevice({ tournaments: [tournament] });
    const { dispatch } = await launchApp(device);
    device.services.connectivity.emit(false);

    await dispatch(saveWrites([buildCreate('matches', match)]));

    expect(listScheduledHours(device)).toEqual([4]);
  });

  it.each([
    ['10:30', [4.5]],
    [null, []],
  ])('takes its reminder along when its time becomes %s', async (time, expectedHours) => {
    const device = createDevice({ tournaments: [tournament], matches: [match] });
    const { dispatch } = await launchApp(device);

    await dispatch(moveMatch(time));

    expect(listScheduledHours(device)).toEqual(expectedHours);
  });

  it("is shown once, in the venue's time, when it starts within the hour", async () => {
    const device = createDevice({
      tournaments: [tournament],
      matches: [{ ...match, time: '05:45' }],
    });
    const { dispatch } = await launchApp(device);

    await dispatch(pullChanges());

    expect(listDisplayedBodies(device)).toEqual(['Match in 45m (Sun, Jan 10 · 5:45\u00a0AM MST).']);
  });
});

describe('a change notice, without a push token', () => {
  const account = buildAccount();
  const buildNotice = (changedByUserId) =>
    buildReminder({
      playerId: player.id,
      kind: 'tournament_change',
      title: 'Withdrawn by Sam',
      status: 'sent',
      fireAt: getInstant(-30),
      changedByUserId,
    });

  it('is shown once across a restart', async () => {
    const device = createDevice({ account, reminders: [buildNotice(buildPlayer().id)] });
    await (await launchApp(device)).stop();

    await launchApp(device);

    expect(listDisplayedBodies(device)).toEqual(['Withdrawn by Sam']);
  });

  it('is not shown to the user who made the change', async () => {
    const device = createDevice({ account, reminders: [buildNotice(account.user.id)] });

    await launchApp(device);

    expect(listDisplayedBodies(device)).toEqual([]);
  });
});

describe('without a push token', () => {
  it('schedules the first and the final reminder of a deadline', async () => {
    const device = createDevice({ tournaments: [buildWithDeadline(240)] });

    await launchApp(device);

    expect(listScheduledHours(device)).toEqual([168, 216]);
  });

  it('schedules cancellation and custom reminders', async () => {
    const tournament = buildTournament({ playerId: player.id });
    const device = createDevice({
      tournaments: [tournament],
      travelItems: [
        buildTravelItem({ tournamentId: tournament.id, freeCancelUntil: getInstant(30) }),
      ],
      reminders: [buildReminder({ playerId: player.id, fireAt: getInstant(2) })],
    });

    await launchApp(device);

    expect(listScheduledHours(device)).toEqual([2, 6]);
  });

  it('schedules a tournament that was saved offline', async () => {
    const device = createDevice();
    const { dispatch } = await launchApp(device);
    device.services.connectivity.emit(false);

    await dispatch(saveWrites([buildCreate('tournaments', buildWithDeadline(240))]));

    expect(listScheduledHours(device)).toEqual([168, 216]);
  });

  it.each([
    [{ entryDeadline: getInstant(100) }, [28, 76]],
    [{ status: 'withdrawn' }, []],
  ])('rebuilds the schedule after the edit %j', async (fields, expectedHours) => {
    const tournament = buildWithDeadline(240);
    const device = createDevice({ tournaments: [tournament] });
    const { dispatch } = await launchApp(device);

    await dispatch(saveWrites([buildUpdate('tournaments', tournament.id, fields)]));

    expect(listScheduledHours(device)).toEqual(expectedHours);
  });

  it('does not schedule an unchanged notification again', async () => {
    const device = createDevice({ tournaments: [buildWithDeadline(240)] });
    const { dispatch } = await launchApp(device);

    await dispatch(pullChanges());

    expect(device.services.notifications.schedule).toHaveBeenCalledTimes(2);
  });

  it('schedules only the 50 nearest notifications', async () => {
    const tournaments = Array.from({ length: 60 }, (_, index) =>
      buildWithDeadline(200 - index, { status: 'entered' }),
    );
    const device = createDevice({ tournaments });

    await launchApp(device);

    expect(listScheduledHours(device)).toEqual(
      Array.from({ length: 50 }, (_, index) => 69 + index),
    );
  });

  it('shows a due reminder once across a restart', async () => {
    const device = createDevice({ tournaments: [buildWithDeadline(48)] });
    await (await launchApp(device)).stop();

    await launchApp(device);

    expect(listDisplayedBodies(device)).toEqual([
      'Entry closes in 48h (Tue, Jan 12 · 4:00\u00a0AM PST).',
    ]);
  });

  it('does not repeat a notification that the system showed while the app was closed', async () => {
    const device = createDevice({ tournaments: [buildWithDeadline(80, { status: 'entered' })] });
    await (await launchApp(device)).stop();
    jest.setSystemTime(NOW + 9 * HOUR_MS);
    device.services.notifications.scheduled.clear();

    await launchApp(device);

    expect(listDisplayedBodies(device)).toEqual([]);
  });

  it('shows an overdue notification that the system still holds', async () => {
    const device = createDevice({ tournaments: [buildWithDeadline(80, { status: 'entered' })] });
    await (await launchApp(device)).stop();
    jest.setSystemTime(NOW + 9 * HOUR_MS);

    await launchApp(device);

    expect(listDisplayedBodies(device)).toEqual([expect.stringContaining('closes in 71h')]);
  });

  it('shows a final reminder whose alarm is late when the app opens', async () => {
    const device = createDevice({ tournaments: [buildWithDeadline(48)] });
    await (await launchApp(device)).stop();
    jest.setSystemTime(NOW + 24.5 * HOUR_MS);

    await launchApp(device);

    expect(listDisplayedBodies(device).at(-1)).toMatch(/^Final reminder: Entry closes in 23h/);
  });

  it('skips the final reminder when the first has only just been shown', async () => {
    const device = createDevice({ tournaments: [buildWithDeadline(30)] });

    await launchApp(device);

    expect(listScheduledHours(device)).toEqual([]);
  });

  it.each([
    [{ remindFinal: false }, [168]],
    [{ notifyByPush: false }, []],
  ])('follows the preference %j', async (user, expectedHours) => {
    const account = buildAccount({ user });
    const device = createDevice({ account, tournaments: [buildWithDeadline(240)] });

    await launchApp(device);

    expect(listScheduledHours(device)).toEqual(expectedHours);
  });

  it('schedules again on the next sync after the system refuses', async () => {
    const device = createDevice();
    const { dispatch } = await launchApp(device);
    const { schedule } = device.services.notifications;
    const scheduleNotification = schedule.getMockImplementation();
    schedule.mockRejectedValue(new Error('Scheduling failed'));
    await dispatch(saveWrites([buildCreate('tournaments', buildWithDeadline(240))]));

    schedule.mockImplementation(scheduleNotification);
    await dispatch(pullChanges());

    expect(listScheduledHours(device)).toEqual([168, 216]);
  });

  it('reports a notification that the system refuses, and schedules the next', async () => {
    const device = createDevice({ tournaments: [buildWithDeadline(240)] });
    const error = new Error('Scheduling failed');
    const { schedule } = device.services.notifications;
    const scheduleNotification = schedule.getMockImplementation();
    schedule.mockImplementation((notification, timestamp) =>
      timestamp === NOW + 168 * HOUR_MS
        ? Promise.reject(error)
        : scheduleNotification(notification, timestamp),
    );

    await launchApp(device);

    expect(device.services.reportError).toHaveBeenCalledWith(error);
    expect(listScheduledHours(device)).toEqual([216]);
  });

  it('schedules afresh at launch, because a force stop removes alarms that stay listed', async () => {
    const device = createDevice({ tournaments: [buildWithDeadline(240)] });
    await (await launchApp(device)).stop();
    device.services.notifications.schedule.mockClear();

    await launchApp(device);

    expect(device.services.notifications.schedule).toHaveBeenCalledTimes(2);
  });

  it('schedules afresh in another zone, without waiting for a sync', async () => {
    const reminder = buildReminder({ playerId: player.id, fireAt: getInstant(30) });
    const device = createDevice({ reminders: [reminder] });
    await launchApp(device);
    device.services.notifications.schedule.mockClear();
    device.api.on('get', '/v1/sync', () => new Promise(() => {}));

    device.services.locale.setTimezone('America/New_York');
    device.services.lifecycle.emit(true);
    await flushTasks();

    expect(device.services.notifications.schedule).toHaveBeenCalledTimes(1);
  });

  it('leaves nothing scheduled when the session ends during a rebuild', async () => {
    const device = createDevice();
    const { dispatch } = await launchApp(device);
    const { schedule } = device.services.notifications;
    const scheduleNotification = schedule.getMockImplementation();
    schedule.mockImplementationOnce(async (...scheduleArguments) => {
      await dispatch(clearSession());
      await scheduleNotification(...scheduleArguments);
    });

    await dispatch(saveWrites([buildCreate('tournaments', buildWithDeadline(240))]));
    await flushTasks();

    expect(listScheduledHours(device)).toEqual([]);
  });
});

describe('with a push token', () => {
  it('registers the token once per session', async () => {
    const device = createDevice({ pushToken: 'token-1' });
    await (await launchApp(device)).stop();

    await launchApp(device);

    expect(listTokenRequests(device)).toEqual([{ pushToken: 'token-1' }]);
  });

  it('schedules on the phone while the token cannot be registered', async () => {
    const device = createDevice();
    const { dispatch } = await launchApp(device);
    device.api.on('get', '/v1/sync', () => Promise.reject('timeout'));
    device.api.on('post', '/v1/tournaments', () => Promise.reject('timeout'));
    await dispatch(pullChanges());
    device.api.on('put', '/v1/auth/sessions/current/push-token', () => new Promise(() => {}));
    device.services.push.getToken.mockResolvedValue('push-token');

    await dispatch(saveWrites([buildCreate('tournaments', buildWithDeadline(240))]));

    expect(listScheduledHours(device)).toEqual([168, 216]);
  });

  it('leaves the scheduling to the server', async () => {
    const device = createDevice({ pushToken: 'token-1', tournaments: [buildWithDeadline(48)] });

    await launchApp(device);

    expect([listScheduledHours(device), listDisplayedBodies(device)]).toEqual([[], []]);
  });

  it('shows a repeated push once', async () => {
    const device = createDevice({ pushToken: 'token-1' });
    await launchApp(device);

    device.services.push.emit(PUSH);
    device.services.push.emit(PUSH);
    await flushTasks();

    expect(listDisplayedBodies(device)).toEqual([PUSH.body]);
  });

  it('pulls on a push', async () => {
    const device = createDevice({ pushToken: 'token-1' });
    await launchApp(device);
    device.api.requests.length = 0;

    device.services.push.emit(PUSH);
    await flushTasks();

    expect(device.api.requests).toMatchObject([{ url: '/v1/sync' }]);
  });

  it('ignores a push after sign-out', async () => {
    const device = createDevice({ pushToken: 'token-1' });
    const { dispatch } = await launchApp(device);
    await dispatch(clearSession());

    device.services.push.emit(PUSH);
    await flushTasks();

    expect(listDisplayedBodies(device)).toEqual([]);
  });
});

describe('permission', () => {
  it('is not requested before there is a deadline', async () => {
    const device = createDevice({ permission: 'undetermined' });

    await launchApp(device);

    expect(device.services.push.requestPermission).not.toHaveBeenCalled();
  });

  it('is requested once when the first deadline is saved', async () => {
    const device = createDevice({ permission: 'undetermined' });
    const { dispatch } = await launchApp(device);

    await dispatch(saveWrites([buildCreate('tournaments', buildWithDeadline(240))]));

    expect(device.services.push.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('shows a reminder that fell due while it was denied once it is granted', async () => {
    const device = createDevice({ permission: 'denied', tournaments: [buildWithDeadline(48)] });
    const { dispatch } = await launchApp(device);

    device.services.push.getPermission.mockResolvedValue('granted');
    await dispatch(pullChanges());

    expect(listDisplayedBodies(device)).toHaveLength(1);
  });
});
