import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '../../server/src/domain/dates.js';
import { useServices } from '../services/ServicesContext';
import { getDateInZone } from './timezones';

const listeners = new Set();
let snapshot = 0;
let timeoutId;
let appStateSubscription;

// `useSyncExternalStore` needs a stable value, so the snapshot changes only with the minute.
function getSnapshot() {
  const now = Date.now();
  if (Math.floor(now / MINUTE_MS) !== Math.floor(snapshot / MINUTE_MS)) {
    snapshot = now;
  }
  return snapshot;
}

function scheduleTick() {
  clearTimeout(timeoutId);
  timeoutId = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
}

function handleTick() {
  scheduleTick();
  listeners.forEach((listener) => listener());
}

function subscribe(listener) {
  if (listeners.size === 0) {
    scheduleTick();
    // Timers are suspended in the background.
    appStateSubscription = AppState.addEventListener('change', handleTick);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearTimeout(timeoutId);
      appStateSubscription.remove();
    }
  };
}

/** Epoch milliseconds. Re-renders the caller once a minute, from one timer for the whole app. */
export function useNow() {
  return useSyncExternalStore(subscribe, getSnapshot);
}

/** `getValue(now)`, which must be a primitive. Re-renders the caller only when it changes. */
export function useClockValue(getValue) {
  return useSyncExternalStore(subscribe, () => getValue(getSnapshot()));
}

/** `YYYY-MM-DD` in `timezone`, by default the phone's. Re-renders the caller once a day. */
export function useToday(timezone) {
  const { locale } = useServices();
  return useClockValue((now) => getDateInZone(now, timezone ?? locale.getTimezone()));
}
