import { getMaxLengths } from '../../../openapi.js';
import { createSourceVerifier, omitUndefined } from './sourceText.js';

const MAX_LENGTHS = getMaxLengths('assistant.yaml', 'BookingDraft');

const FIELDS_BY_TYPE = {
  flight: {
    texts: ['carrier', 'flightNumber', 'departAirport', 'arriveAirport', 'confirmation'],
    dates: [],
    times: ['departAt', 'arriveAt'],
  },
  hotel: {
    texts: ['name', 'address', 'confirmation'],
    dates: ['checkIn', 'checkOut'],
    times: ['freeCancelUntil'],
  },
  car: {
    texts: ['company', 'confirmation'],
    dates: [],
    times: ['pickupAt', 'dropoffAt', 'freeCancelUntil'],
  },
};

const mapFields = (fields, getValue) =>
  Object.fromEntries(fields.map((field) => [field, getValue(field)]));

function describeFields(kind, description) {
  const fields = Object.values(FIELDS_BY_TYPE).flatMap((typeFields) => typeFields[kind]);
  return mapFields(fields, () => ({ type: ['string', 'null'], description }));
}

export const BOOKING_TOOL = {
  name: 'report_booking',
  description:
    'Reports the first flight, hotel stay or rental car in a confirmation. `name` and `address` ' +
    "are the hotel's. Omit what the text does not state.",
  parameters: {
    type: 'object',
    required: ['type'],
    properties: {
      type: { type: 'string', enum: [...Object.keys(FIELDS_BY_TYPE), 'none'] },
      ...describeFields('texts', 'Exactly as written'),
      ...describeFields('dates', 'YYYY-MM-DD'),
      ...describeFields('times', 'YYYY-MM-DDTHH:mm, in the local time as written'),
    },
  },
};

/** Keeps the values of a model's `report` that `text` contains. Null when none remains. */
export function buildBookingDraft({ report, text, today }) {
  const fields = FIELDS_BY_TYPE[report.type];
  if (!fields) {
    return null;
  }
  const verifier = createSourceVerifier(text, today, { isUpcoming: true });
  const values = omitUndefined({
    ...mapFields(fields.texts, (field) => verifier.verifyText(report[field], MAX_LENGTHS[field])),
    ...mapFields(fields.dates, (field) => verifier.verifyDate(report[field])),
    ...mapFields(fields.times, (field) => verifier.verifyWallClock(report[field])),
  });
  return Object.keys(values).length > 0 ? { type: report.type, ...values } : null;
}
