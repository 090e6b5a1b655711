import {
  TIMEZONE_FIELDS_BY_INSTANT,
  TRAVEL_DEFAULTS,
  TRAVEL_DEFAULTS_BY_TYPE,
  validateTravelItem,
} from '../../../server/src/domain/travelItem.js';
import { createErrorDescriber } from '../../forms/describeFieldErrorCode';
import { convertToInstant, convertToWallClock } from '../../utils/timezones';
import { findAmountError } from '../expenses/amountRules';
import { getLegFieldName, listLegs } from './flightLegs';

/** @import { TravelItem } from '../../api/types' */

const ERROR_MESSAGES = {
  carrier: { required: 'Enter the airline' },
  departAt: { required: 'Add the departure time' },
  arriveAt: {
    required: 'Add the arrival time',
    before_start: 'This is before the flight departs. Check the date and both time zones.',
  },
  name: { required: 'Enter the hotel’s name' },
  checkIn: { required: 'Add the check-in date' },
  checkOut: {
    required: 'Add the check-out date',
    before_start: 'Check-out can’t be before check-in',
  },
  company: { required: 'Enter the rental company' },
  pickupAt: { required: 'Add the pick-up time' },
  dropoffAt: {
    required: 'Add the drop-off time',
    before_start: 'Drop-off can’t be before pick-up',
  },
};

export const describeTravelError = createErrorDescriber(ERROR_MESSAGES);

/**
 * The form's state: a booking's fields, with each instant as a wall clock. A zone is null until
 * it is picked, stated in pasted text or stored, and meanwhile follows the airport or the venue.
 *
 * @typedef {TravelItem & Trip & {laterLegs: object[], price: string}} TravelValues
 */

/**
 * @typedef {object} Trip
 * @property {string} homeTimezone
 * @property {string} venueTimezone
 * @property {boolean} isReturn Whether the trip already has a flight.
 * @property {string} currency Of the price.
 */

export const EMPTY_VALUES = { type: 'flight', ...TRAVEL_DEFAULTS, laterLegs: [], price: '' };

/**
 * @param {TravelItem | undefined} item Undefined for a new booking.
 * @param {Trip} trip
 * @returns {TravelValues}
 */
export function toTravelValues(item, trip) {
  const values = { ...EMPTY_VALUES, ...trip, ...item };
  for (const [instantField, timezoneField] of Object.entries(TIMEZONE_FIELDS_BY_INSTANT)) {
    values[instantField] &&= convertToWallClock(values[instantField], values[timezoneField]);
  }
  return values;
}

/** Drops what was entered for another type, and the zone of an empty instant. */
function toRecordFields(values) {
  const { type, isCancelled, expenseId, venueTimezone } = values;
  const fields = { ...TRAVEL_DEFAULTS, type, isCancelled, expenseId };
  for (const name of ['confirmation', ...Object.keys(TRAVEL_DEFAULTS_BY_TYPE[type])]) {
    fields[name] = values[name]?.trim() ?? null;
  }
  for (const [instantField, timezoneField] of Object.entries(TIMEZONE_FIELDS_BY_INSTANT)) {
    fields[timezoneField] = fields[instantField] && (fields[timezoneField] ?? venueTimezone);
    fields[instantField] &&= convertToInstant(fields[instantField], fields[timezoneField]);
  }
  return fields;
}

/**
 * The API's fields for each record that the form saves: its booking, then a flight's later legs.
 *
 * @param {TravelValues} values
 */
export function listTravelFields(values) {
  const bookings = values.type === 'flight' ? listLegs(values) : [values];
  return bookings.map((booking) => toRecordFields({ ...values, ...booking }));
}

/** @param {TravelValues} values */
export const toTravelFields = (values) => listTravelFields(values)[0];

/**
 * @param {TravelValues} values
 * @returns {{name: string, message: string}[]}
 */
export function listTravelErrors(values) {
  const recordErrors = listTravelFields(values).flatMap((fields, index) =>
    validateTravelItem(fields).map((error) => ({
      ...describeTravelError(error),
      name: getLegFieldName(index, error.field),
    })),
  );
  const priceMessage = values.price.trim() && findAmountError(values.price, values.currency);
  return priceMessage ? [...recordErrors, { name: 'price', message: priceMessage }] : recordErrors;
}
