import { useToday } from '../../../utils/clock';
import { useTimeFormat } from '../../../utils/useTimeFormat';

/** The phone's date, zone and hour cycle, as the options of the functions in `scheduleText.js`. */
export function useDayFormat() {
  return { today: useToday(), ...useTimeFormat() };
}
