import { MAX_LEG_COUNT, TIMEZONE_FIELDS_BY_INSTANT } from '../../../domain/travelItem.js';
import { getMaxLengths } from '../../../openapi.js';
import { createSourceVerifier, omitUndefined } from './sourceText.js';
import { createWallClockVerifier } from './wallClockVerifier.js';

const MAX_LENGTHS = getMaxLengths('assistant.yaml', 'BookingDraft');

const FIELDS_BY_TYPE = {
  flight: {
    texts: ['carrier', 'flightNumber', 'departAirport', 'arriveAirport'],
    dates: [],
    times: ['departAt', 'arriveAt'],
  },
  hotel: { texts: ['name', 'address'], dates: ['checkIn', 'checkOut'], times: ['freeCancelUntil'] },
  car: { texts: ['company'], dates: [], times: ['pickupAt', 'dropoffAt', 'freeCancelUntil'] },
};
const COMMON_FIELDS = { texts: ['confirmation', 'price'], dates: [], times: [] };

const mapFields = (fields, getValue) =>
  Object.fromEntries(fields.map((field) => [field, getValue(field)]));

function describeFields({ texts, dates, times }) {
  const describeAs = (description) => () => ({ type: ['string', 'null'], description });
  return {
    ...mapFields(texts, describeAs('Exactly as written')),
    ...mapFields(dates, describeAs('YYYY-MM-DD')),
    ...mapFields(times, describeAs('YYYY-MM-DDTHH:mm, in the local time as written')),
  };
}

export const BOOKING_TOOL = {
  name: 'report_booking',
  description:
    'Reports the flights, hotel stay or rental car in a confirmation. `name` and `address` are ' +
    "the hotel's. An airport is its three-letter code where the text has one. `price` is the " +
    'total, with its currency sign. Omit what the text does not state.',
  parameters: {
    type: 'object',
    required: ['type'],
    properties: {
      type: { type: 'string', enum: [...Object.keys(FIELDS_BY_TYPE), 'none'] },
      ...Object.assign(
        {},
        ...[COMMON_FIELDS, ...Object.values(FIELDS_BY_TYPE)].map(describeFields),
      ),
      laterLegs: {
        type: ['array', 'null'],
        description: 'Every flight after the first, in order: connections and the return',
        items: { type: 'object', properties: describeFields(FIELDS_BY_TYPE.flight) },
      },
    },
  },
};

const hasValues = (values) => Object.keys(values).length > 0;

/**
 * Keeps the values of a model's `report` that `text` contains. Null when none remains.
 *
 * @param {{report: object, text: string, today: string}} input
 * @returns {import('../../../domain/types.js').Schemas['BookingDraft'] | null}
 */
export function buildBookingDraft({ report, text, today }) {
  const fields = FIELDS_BY_TYPE[report.type];
  if (!fields) {
    return null;
  }
  const { verifyText, verifyDate } = createSourceVerifier(text, today, { isUpcoming: true });
  const verifyWallClock = createWallClockVerifier(text, verifyDate);

  function verifyFields(reported, { texts, dates, times }) {
    const values = {
      ...mapFields(texts, (field) => verifyText(reported[field], MAX_LENGTHS[field])),
      ...mapFields(dates, (field) => verifyDate(reported[field])),
    };
    for (const field of times) {
      const { wallClock, zone } = verifyWallClock(reported[field]);
      values[field] = wallClock;
      values[TIMEZONE_FIELDS_BY_INSTANT[field]] = zone;
    }
    return omitUndefined(values);
  }

  const values = { ...verifyFields(report, fields), ...verifyFields(report, COMMON_FIELDS) };
  const laterLegs = (report.type === 'flight' ? (report.laterLegs ?? []) : [])
    .slice(0, MAX_LEG_COUNT - 1)
    .map((leg) => verifyFields(leg, fields))
    .filter(hasValues);
  return hasValues(values)
    ? { type: report.type, ...values, ...(laterLegs.length > 0 && { laterLegs }) }
    : null;
}
