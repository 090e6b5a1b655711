import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createFakeServices } from '../../dev/jest/createFakeServices';
import { ServicesContext } from '../services/ServicesContext';
import { useNow, useToday } from './clock';
import { useTimeFormat } from './useTimeFormat';

const MINUTE_MS = 60_000;
let services;

function wrapper({ children }) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

// 17:31:20 on December 31 in Los Angeles.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-01T01:31:20Z') }));
beforeEach(() => {
  services = createFakeServices({ token: null });
});
afterEach(() => jest.useRealTimers());

test('ticks at the start of the next minute', () => {
  const { result } = renderHook(useNow);

  act(() => jest.advanceTimersByTime(40_000));

  expect(result.current).toBe(Date.parse('2027-01-01T01:32:00Z'));
});

test('catches up when the app returns to the foreground', () => {
  const { result } = renderHook(useNow);
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  jest.setSystemTime(new Date('2027-01-02T09:00:30Z'));
  act(() => handleAppStateChange('active'));

  expect(result.current).toBe(Date.parse('2027-01-02T09:00:30Z'));
});

test("gives today's date in the phone's zone", () => {
  const { result } = renderHook(() => useToday(), { wrapper });

  expect(result.current).toBe('2026-12-31');
});

test("does not re-render a user of today's date within the day", () => {
  const useTodaySpy = jest.fn(useToday);
  renderHook(() => useTodaySpy(), { wrapper });

  act(() => jest.advanceTimersByTime(60 * MINUTE_MS));

  expect(useTodaySpy).toHaveBeenCalledTimes(1);
});

test("changes today's date at local midnight", () => {
  const { result } = renderHook(() => useToday(), { wrapper });

  act(() => jest.advanceTimersByTime(7 * 60 * MINUTE_MS));

  expect(result.current).toBe('2027-01-01');
});

test("changes today's date when the app returns in another zone", () => {
  const { result } = renderHook(() => useToday(), { wrapper });
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  services.locale.setTimezone('Europe/Paris');
  act(() => handleAppStateChange('active'));

  expect(result.current).toBe('2027-01-01');
});

test('formats times in the new zone within a minute of a change in the foreground', () => {
  const { result } = renderHook(useTimeFormat, { wrapper });

  services.locale.setTimezone('America/New_York');
  act(() => jest.advanceTimersByTime(MINUTE_MS));

  expect(result.current.timezone).toBe('America/New_York');
});
