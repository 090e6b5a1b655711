import { shallowEqual } from 'react-redux';
import { selectAccount, selectIsOffline, selectUserValue, setUserValue } from '../../store';
import { formatInstant } from '../../utils/dates';
import { getShownEntries, listLocalNotifications } from './localSchedule';
import { readPermission, requestPermission, selectPermission } from './permission';
import { listPlannedReminders } from './plannedReminders';
import { selectReminderRecords } from './selectors';

const LOG_NAME = 'reminderLedger';
const PUSH_TOKEN_NAME = 'registeredPushToken';

// `schedule` rejects a timestamp that has passed by the time that it reaches the native module.
const MIN_SCHEDULE_DELAY_MS = 2000;

/**
 * Shows each reminder of one session once, whether a push or the phone's own schedule brings it.
 * The caller runs one method at a time. `signal` aborts when the session ends.
 */
export function createNotifier({ dispatch, getState, signal, extra: { api, services } }) {
  const { locale, notifications, push, reportError } = services;
  let hasAskedPermission = false;
  // The zone in which this launch scheduled each ID. The system's list alone proves nothing: a
  // force stop on Android removes the alarms that it lists, and iOS keeps a wall-clock time.
  const scheduledTimezones = new Map();

  /** @returns {import('./localSchedule').NotificationLog} */
  const getLog = () => selectUserValue(getState(), LOG_NAME) ?? {};
  const getRegisteredToken = () => selectUserValue(getState(), PUSH_TOKEN_NAME) ?? null;

  function saveValue(name, value) {
    if (!signal.aborted && !shallowEqual(selectUserValue(getState(), name) ?? {}, value)) {
      dispatch(setUserValue(name, value));
    }
  }

  const formatDeadline = (instant, timezone = locale.getTimezone()) =>
    formatInstant(instant, { timezone, is24Hour: locale.is24HourClock() });

  async function registerPushToken() {
    const pushToken = await push.getToken();
    // Offline, the request would hold up the phone's own schedule until its timeout.
    if (pushToken !== getRegisteredToken() && !selectIsOffline(getState()) && !signal.aborted) {
      await api.put('/v1/auth/sessions/current/push-token', { pushToken });
      saveValue(PUSH_TOKEN_NAME, pushToken);
    }
  }

  /** Asks once there is something to remind of, whoever in the family saved it. */
  async function ensurePermission() {
    await dispatch(readPermission());
    const shouldAsk =
      selectPermission(getState()) === 'undetermined' &&
      !hasAskedPermission &&
      listPlannedReminders(selectReminderRecords(getState()), Date.now()).length > 0;
    if (shouldAsk) {
      hasAskedPermission = true;
      await dispatch(requestPermission());
    }
    return selectPermission(getState()) === 'granted';
  }

  /** Resolves to the notification's log entry. */
  async function displayNotification(notification) {
    await notifications.cancelScheduled(notification.id);
    await notifications.display(notification);
    return { timestamp: Date.now() };
  }

  /** Resolves to the notification's log entry. */
  async function scheduleNotification({ notification, timestamp }, scheduledEntry) {
    if (timestamp - Date.now() < MIN_SCHEDULE_DELAY_MS) {
      return displayNotification(notification);
    }
    const entry = { timestamp, title: notification.title, body: notification.body };
    const timezone = locale.getTimezone();
    if (
      shallowEqual(entry, scheduledEntry) &&
      scheduledTimezones.get(notification.id) === timezone
    ) {
      return scheduledEntry;
    }
    await notifications.schedule(notification, timestamp);
    scheduledTimezones.set(notification.id, timezone);
    return entry;
  }

  async function rebuildSchedule() {
    const isEnabled = selectAccount(getState()).user.notifyByPush && (await ensurePermission());
    const scheduledIds = await notifications.listScheduledIds();
    if (signal.aborted) {
      return;
    }
    const account = selectAccount(getState());
    const records = selectReminderRecords(getState());
    const now = Date.now();
    const previousLog = getLog();
    const shown = getShownEntries(previousLog, { records, scheduledIds, now });
    const isLocal = isEnabled && getRegisteredToken() === null;
    const planned = isLocal ? listPlannedReminders(records, now) : [];
    const items = listLocalNotifications(planned, {
      account,
      shown,
      scheduledIds,
      now,
      formatDeadline,
    });

    const notificationLog = { ...shown };
    for (const id of scheduledIds) {
      if (!items.some(({ notification }) => notification.id === id)) {
        await notifications.cancelScheduled(id);
      } else if (previousLog[id]) {
        notificationLog[id] = previousLog[id];
      }
    }
    for (const item of items) {
      const { id } = item.notification;
      try {
        notificationLog[id] = await scheduleNotification(item, notificationLog[id]);
      } catch (error) {
        // The later ones are still scheduled, and the next rebuild tries this one again.
        reportError(error);
      }
    }
    saveValue(LOG_NAME, notificationLog);
  }

  async function displayPush(notification) {
    const isShown = getLog()[notification.id]?.timestamp <= Date.now();
    if (!isShown) {
      const entry = await displayNotification(notification);
      saveValue(LOG_NAME, { ...getLog(), [notification.id]: entry });
    }
  }

  return { displayPush, rebuildSchedule, registerPushToken };
}
