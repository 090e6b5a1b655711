import { createFieldError, validateRequired } from './fieldErrors.js';

/** @import { TravelItem } from './types.js' */

/** The most flights that one paste or one form holds. */
export const MAX_LEG_COUNT = 12;

const CANCELLATION_DEFAULTS = { freeCancelUntil: null, freeCancelTimezone: null };

/** The fields that each type uses, with their empty values. */
export const TRAVEL_DEFAULTS_BY_TYPE = {
  flight: {
    carrier: '',
    flightNumber: '',
    departAirport: '',
    departAt: null,
    departTimezone: null,
    arriveAirport: '',
    arriveAt: null,
    arriveTimezone: null,
  },
  hotel: { name: '', address: '', checkIn: null, checkOut: null, ...CANCELLATION_DEFAULTS },
  car: {
    company: '',
    pickupAt: null,
    pickupTimezone: null,
    dropoffAt: null,
    dropoffTimezone: null,
    ...CANCELLATION_DEFAULTS,
  },
};

/** A record is flat: the fields of the other types hold these values. */
export const TRAVEL_DEFAULTS = {
  confirmation: '',
  isCancelled: false,
  expenseId: null,
  ...TRAVEL_DEFAULTS_BY_TYPE.flight,
  ...TRAVEL_DEFAULTS_BY_TYPE.hotel,
  ...TRAVEL_DEFAULTS_BY_TYPE.car,
};

export const TIMEZONE_FIELDS_BY_INSTANT = {
  departAt: 'departTimezone',
  arriveAt: 'arriveTimezone',
  pickupAt: 'pickupTimezone',
  dropoffAt: 'dropoffTimezone',
  freeCancelUntil: 'freeCancelTimezone',
};

const KEY_FIELDS_BY_TYPE = {
  flight: { provider: 'carrier', start: 'departAt', end: 'arriveAt' },
  hotel: { provider: 'name', start: 'checkIn', end: 'checkOut' },
  car: { provider: 'company', start: 'pickupAt', end: 'dropoffAt' },
};

/** @param {TravelItem} item */
export function validateTravelItem(item) {
  const { provider, start, end } = KEY_FIELDS_BY_TYPE[item.type];
  const errors = validateRequired(item, [provider, start, end]);
  if (Date.parse(item[end]) < Date.parse(item[start])) {
    const detail = `${end} (${item[end]}) must not be before ${start} (${item[start]})`;
    errors.push(createFieldError(end, 'before_start', detail));
  }
  return errors;
}
