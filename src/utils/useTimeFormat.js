import { useMemo } from 'react';
import { useServices } from '../services/ServicesContext';

/** The phone's zone and hour cycle, as the options of `formatTime` and `formatInstant`. */
export function useTimeFormat() {
  const { locale } = useServices();
  const timezone = locale.getTimezone();
  const is24Hour = locale.is24HourClock();
  return useMemo(() => ({ timezone, is24Hour }), [timezone, is24Hour]);
}
