import {
  TIMEZONE_FIELDS_BY_INSTANT,
  TRAVEL_DEFAULTS,
  TRAVEL_DEFAULTS_BY_TYPE,
  validateTravelItem,
} from '../../../server/src/domain/travelItem.js';
import { buildRecordSchema } from '../../forms/buildRecordSchema';
import { describeFieldErrorCode } from '../../forms/describeFieldErrorCode';
import { convertToInstant, convertToWallClock } from '../../utils/timezones';
import { findVenueTimezone } from '../venue/venueTimezone';
import { omitCancelled } from './itinerary';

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

export function describeTravelError({ field, code }) {
  return { name: field, message: ERROR_MESSAGES[field]?.[code] ?? describeFieldErrorCode(code) };
}

/** A trip's first flight is taken to leave from home, and a further one to return there. */
export function getDefaultTimezones({ tournament, itinerary, familyTimezone }) {
  const { timezone } = findVenueTimezone(tournament, { tournaments: [], familyTimezone });
  const isReturn = omitCancelled(itinerary).some(({ type }) => type === 'flight');
  return {
    departTimezone: isReturn ? timezone : familyTimezone,
    arriveTimezone: isReturn ? familyTimezone : timezone,
    pickupTimezone: timezone,
    dropoffTimezone: timezone,
    freeCancelTimezone: timezone,
  };
}

/** The form holds each instant as a wall clock in its own zone. `item` is undefined when new. */
export function toTravelValues(item, defaultTimezones) {
  const values = { type: 'flight', ...TRAVEL_DEFAULTS, ...item };
  for (const [instantField, timezoneField] of Object.entries(TIMEZONE_FIELDS_BY_INSTANT)) {
    values[timezoneField] ??= defaultTimezones[timezoneField];
    values[instantField] &&= convertToWallClock(values[instantField], values[timezoneField]);
  }
  return values;
}

/** Drops what was entered for another type, and the zone of an empty instant. */
export function toTravelFields(values) {
  const { type, isCancelled } = values;
  const fields = { ...TRAVEL_DEFAULTS, type, isCancelled, expenseId: values.expenseId };
  for (const name of ['confirmation', ...Object.keys(TRAVEL_DEFAULTS_BY_TYPE[type])]) {
    fields[name] = values[name]?.trim() ?? null;
  }
  for (const [instantField, timezoneField] of Object.entries(TIMEZONE_FIELDS_BY_INSTANT)) {
    if (fields[instantField]) {
      fields[instantField] = convertToInstant(fields[instantField], fields[timezoneField]);
    } else {
      fields[timezoneField] = null;
    }
  }
  return fields;
}

export const travelSchema = buildRecordSchema(
  (values) => validateTravelItem(toTravelFields(values)),
  describeTravelError,
);

/** The values that a pasted `draft` sets. Those of `previousDraft` go, so that two never mix. */
export function getDraftValues(draft, previousDraft) {
  const clearedEntries = Object.keys(previousDraft ?? {}).map((name) => [
    name,
    TRAVEL_DEFAULTS[name],
  ]);
  return { ...Object.fromEntries(clearedEntries), ...draft };
}
