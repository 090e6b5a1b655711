/* eslint-env jest */
import { View } from 'react-native';
import { createMemoryKeychain, createMemoryStorage } from './createMemoryStorage';
import { FakeDatePicker } from './FakeDatePicker';

function createEmitter(subscribeName) {
  const listeners = new Set();
  return {
    emit: (event) => listeners.forEach((listener) => listener(event)),
    [subscribeName](listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function createFakeNotifications() {
  const scheduled = new Map();
  const displayed = [];
  return {
    ...createEmitter('onPress'),
    scheduled,
    displayed,
    display: jest.fn(async (notification) => {
      displayed.push(notification);
    }),
    schedule: jest.fn(async (notification, timestamp) => {
      if (timestamp <= Date.now()) {
        throw new Error(`timestamp (${timestamp}) must be in the future`);
      }
      scheduled.set(notification.id, { ...notification, timestamp });
    }),
    listScheduledIds: jest.fn(async () => [...scheduled.keys()]),
    cancelScheduled: jest.fn(async (id) => {
      scheduled.delete(id);
    }),
    cancelAll: jest.fn(async () => {
      scheduled.clear();
      displayed.length = 0;
    }),
    openSettings: jest.fn(async () => {}),
  };
}

function createFakeLocale() {
  let timezone = 'America/Los_Angeles';
  return {
    getTimezone: () => timezone,
    setTimezone(nextTimezone) {
      timezone = nextTimezone;
    },
    getCurrency: () => 'USD',
    getFirstWeekday: () => 0,
    is24HourClock: () => false,
  };
}

function FakeVenueMap({ pin, onPinChange }) {
  const position = pin ? `${pin.lat}, ${pin.lng}` : 'No pin';
  return <View accessible aria-label="Map" aria-valuetext={position} onPinChange={onPinChange} />;
}

/** @returns {import('../../src/services/types').Services} */
export function createFakeServices({ token }) {
  return {
    apiBaseUrl: 'https://api.test',
    storage: createMemoryStorage(),
    keychain: createMemoryKeychain(token),
    connectivity: createEmitter('onChange'),
    lifecycle: createEmitter('onChange'),
    push: {
      ...createEmitter('onMessage'),
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      getToken: jest.fn(async () => null),
    },
    notifications: createFakeNotifications(),
    billing: {
      getOffer: jest.fn(async () => ({ price: '$39.99', period: 'year' })),
      purchase: jest.fn(async () => ({ receipt: 'receipt' })),
      restore: jest.fn(async () => ({ receipt: null })),
      getStatus: jest.fn(async () => ({ receipt: null })),
    },
    reportError: jest.fn(),
    DatePicker: FakeDatePicker,
    VenueMap: FakeVenueMap,
    share: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    clipboard: { getText: jest.fn(async () => ''), setText: jest.fn(async () => {}) },
    filePicker: { pickSpreadsheet: jest.fn(async () => null) },
    locale: createFakeLocale(),
    links: { ...createEmitter('onUrl'), openUrl: jest.fn(async () => {}) },
  };
}
