import { getCountry, getCurrencies, getTimeZone, uses24HourClock } from 'react-native-localize';
import { getWeekStartByRegion } from 'weekstart';

const DEFAULT_CURRENCY = 'USD';

/** @type {import('./types').LocaleService} */
export const locale = {
  getTimezone: getTimeZone,
  getCurrency: () => getCurrencies()[0] ?? DEFAULT_CURRENCY,
  getFirstWeekday: () => getWeekStartByRegion(getCountry()),
  is24HourClock: uses24HourClock,
};
