import { readSettings } from '../../standIns/settings';
import {
  appendDeviceState,
  onDeviceEvent,
  readDeviceState,
  writeDeviceState,
} from '../deviceState';

const TRIGGER_INTERVAL_MS = 1000;

const readScheduled = () => readDeviceState('scheduledNotifications') ?? [];

export const permissions = {
  getPermission: async () => readDeviceState('permission') ?? 'undetermined',

  async requestPermission() {
    if (readDeviceState('permission') === null) {
      writeDeviceState('permission', (await readSettings(localStorage)).permissionAnswer);
    }
    return readDeviceState('permission');
  },
};

// Appends instead of replacing by ID, so that a repeated alert is visible in the panel and in tests.
function displayNotification(notification) {
  if (readDeviceState('permission') !== 'denied') {
    appendDeviceState('displayedNotifications', notification);
  }
}

function cancelScheduled(id) {
  const remaining = readScheduled().filter((notification) => notification.id !== id);
  writeDeviceState('scheduledNotifications', remaining);
}

function displayDueNotifications() {
  for (const { timestamp, ...notification } of readScheduled()) {
    if (timestamp <= Date.now()) {
      cancelScheduled(notification.id);
      displayNotification(notification);
    }
  }
}

/** @returns {import('../../../src/services/types').NotificationService} */
export function createNotifications() {
  displayDueNotifications();
  setInterval(displayDueNotifications, TRIGGER_INTERVAL_MS);

  return {
    display: async (notification) => displayNotification(notification),

    async schedule(notification, timestamp) {
      if (timestamp <= Date.now()) {
        throw new Error(`timestamp (${timestamp}) must be in the future`);
      }
      cancelScheduled(notification.id);
      appendDeviceState('scheduledNotifications', { ...notification, timestamp });
    },

    listScheduledIds: async () => readScheduled().map((notification) => notification.id),
    cancelScheduled: async (id) => cancelScheduled(id),

    async cancelAll() {
      writeDeviceState('scheduledNotifications', []);
      writeDeviceState('displayedNotifications', []);
    },

    onPress: (listener) => onDeviceEvent('notificationpress', listener),
    openSettings: async () => appendDeviceState('openedUrls', 'app-settings:'),
  };
}
