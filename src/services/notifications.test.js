import notifee, { AlarmType, EventType, TriggerType } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { createNotificationService } from './notifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const REMINDER = {
  id: 'reminder-1',
  title: 'Entry closes in 3 days',
  body: 'Maya, Winter Open',
  data: { tournamentId: 'tournament-1' },
};
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: REMINDER } };

async function launchApp({ pressedNotification } = {}) {
  const launch = Promise.resolve(
    pressedNotification ? { notification: pressedNotification } : null,
  );
  notifee.getInitialNotification.mockReturnValue(launch);
  const notifications = createNotificationService();
  await launch;
  return notifications;
}

const emitForegroundEvent = (event) => notifee.onForegroundEvent.mock.lastCall[0](event);
const emitBackgroundEvent = (event) => notifee.onBackgroundEvent.mock.lastCall[0](event);

beforeEach(() => jest.clearAllMocks());

describe('display', () => {
  test('shows the notification in a channel that it created', async () => {
    const notifications = await launchApp();

    await notifications.display(REMINDER);

    const [channel] = notifee.createChannel.mock.lastCall;
    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
      ...REMINDER,
      android: { channelId: channel.id },
    });
  });

  test('keeps markup in a name as text', async () => {
    const notifications = await launchApp();

    await notifications.display({ ...REMINDER, body: 'B&G <U12>' });

    expect(notifee.displayNotification.mock.lastCall[0].body).toBe(
      Platform.select({ ios: 'B&G <U12>', android: 'B&amp;G &lt;U12>' }),
    );
  });
});

describe('scheduling', () => {
  test('uses an alarm that needs no exact-alarm permission', async () => {
    const notifications = await launchApp();
    const timestamp = Date.now() + 60_000;

    await notifications.schedule(REMINDER, timestamp);

    expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining(REMINDER),
      {
        type: TriggerType.TIMESTAMP,
        timestamp,
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  });
});

describe('onPress', () => {
  test.each([
    ['foreground', emitForegroundEvent],
    ['background', emitBackgroundEvent],
  ])('reports a press in the %s', async (_state, emitEvent) => {
    const notifications = await launchApp();
    const listener = jest.fn();
    notifications.onPress(listener);

    await emitEvent(PRESS_EVENT);

    expect(listener.mock.calls).toEqual([[REMINDER.data]]);
  });

  test('reports the press that launched the app', async () => {
    const notifications = await launchApp({ pressedNotification: REMINDER });
    const listener = jest.fn();

    notifications.onPress(listener);

    expect(listener.mock.calls).toEqual([[REMINDER.data]]);
  });

  test('reports the launching press once when it also arrives as an event', async () => {
    const notifications = await launchApp({ pressedNotification: REMINDER });
    const listener = jest.fn();
    notifications.onPress(listener);

    await emitForegroundEvent(PRESS_EVENT);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('ignores a dismissal', async () => {
    const notifications = await launchApp();
    const listener = jest.fn();
    notifications.onPress(listener);

    await emitForegroundEvent({ ...PRESS_EVENT, type: EventType.DISMISSED });

    expect(listener).not.toHaveBeenCalled();
  });
});

test("opens the platform's notification settings", async () => {
  const notifications = await launchApp();

  await notifications.openSettings();

  expect(
    Platform.select({ ios: Linking.openSettings, android: notifee.openNotificationSettings }),
  ).toHaveBeenCalled();
});
