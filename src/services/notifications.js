import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import { createEventBuffer } from './eventBuffer';

const CHANNEL = {
  id: 'reminders',
  name: 'Reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
const HAS_PROMPTED_KEY = 'hasPromptedForNotifications';

// A database apart from the cache, because the permission outlives a sign-out.
const deviceStorage = createAsyncStorage('device');

function toPermissionStatus({ authorizationStatus }) {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** @returns {Promise<import('./types').PermissionStatus>} */
export async function getNotificationPermission() {
  const status = toPermissionStatus(await notifee.getNotificationSettings());
  // Android reports the permission as denied before the first prompt too.
  if (Platform.OS === 'android' && status === 'denied') {
    return (await deviceStorage.getItem(HAS_PROMPTED_KEY)) ? 'denied' : 'undetermined';
  }
  return status;
}

/** @returns {Promise<import('./types').PermissionStatus>} */
export async function requestNotificationPermission() {
  const settings = await notifee.requestPermission();
  await deviceStorage.setItem(HAS_PROMPTED_KEY, 'true');
  return toPermissionStatus(settings);
}

function toNotifeeNotification({ id, title, body, data }) {
  // notifee renders text as HTML on Android.
  const formatText = Platform.OS === 'android' ? escapeHtml : (text) => text;
  return {
    id,
    title: formatText(title),
    body: formatText(body),
    data,
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'ic_notification',
      style: { type: AndroidStyle.BIGTEXT, text: formatText(body) },
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

function escapeHtml(text) {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

function observePresses() {
  const presses = createEventBuffer();
  let lastPressedId = null;

  // The press that launches the app can arrive both as an event and as the initial notification.
  function reportPress({ id, data }) {
    if (id !== lastPressedId) {
      lastPressedId = id;
      presses.emit(data ?? {});
    }
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee.getInitialNotification().then((launch) => {
    if (launch) {
      reportPress(launch.notification);
    }
  });

  return presses.subscribe;
}

/**
 * Call it once, at the top level of the entry point: Android delivers background events without
 * mounting the root component.
 *
 * @returns {import('./types').NotificationService}
 */
export function createNotificationService() {
  return {
    async display(notification) {
      await notifee.createChannel(CHANNEL);
      await notifee.displayNotification(toNotifeeNotification(notification));
    },

    async schedule(notification, timestamp) {
      await notifee.createChannel(CHANNEL);
      await notifee.createTriggerNotification(toNotifeeNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp,
        // Fires in Doze mode and, unlike an exact alarm, needs no special permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },

    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancelScheduled: (id) => notifee.cancelTriggerNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    onPress: observePresses(),

    // notifee's method does nothing on iOS.
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
  };
}
