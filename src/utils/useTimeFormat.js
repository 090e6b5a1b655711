import { useServices } from '../services/ServicesContext';
import { useClockValue } from './clock';

/** The phone's zone and hour cycle, as the options of `formatTime` and `formatInstant`. */
export function useTimeFormat() {
  const { locale } = useServices();
  // Nothing reports a change of zone, so it is read again each minute and on foreground.
  const timezone = useClockValue(() => locale.getTimezone());
  return { timezone, is24Hour: locale.is24HourClock() };
}
