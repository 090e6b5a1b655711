import { addDays, MINUTE_MS } from '../../../server/src/domain/dates.js';
import { MAX_LEG_COUNT, TRAVEL_DEFAULTS_BY_TYPE } from '../../../server/src/domain/travelItem.js';
import { convertToInstant, getDateInZone } from '../../utils/timezones';
import { findAirportZone } from './airports';

/** @import { TravelValues } from './travelForm' */

export const EMPTY_LEG = TRAVEL_DEFAULTS_BY_TYPE.flight;

/** The form's name for a field of the leg at `index`. The first leg is the record itself. */
export const getLegFieldName = (index, field) =>
  index === 0 ? field : `laterLegs.${index - 1}.${field}`;

/**
 * The form's flights with both zones filled in. An end takes the zone that was picked, stated or
 * stored; else its airport's; else that of a trip from home to the venue and back.
 *
 * @param {TravelValues} values
 */
export function listLegs(values) {
  const { laterLegs, homeTimezone, venueTimezone, isReturn } = values;
  const [origin, destination] = isReturn
    ? [venueTimezone, homeTimezone]
    : [homeTimezone, venueTimezone];
  const legs = [];
  for (const leg of [values, ...laterLegs]) {
    const defaultDeparture = legs.at(-1)?.arriveTimezone ?? origin;
    const defaultArrival = leg === laterLegs.at(-1) ? legs[0].departTimezone : destination;
    legs.push({
      ...leg,
      departTimezone: leg.departTimezone ?? findAirportZone(leg.departAirport) ?? defaultDeparture,
      arriveTimezone: leg.arriveTimezone ?? findAirportZone(leg.arriveAirport) ?? defaultArrival,
    });
  }
  return legs;
}

const normalizeAirport = (airport) => airport.trim().toUpperCase();

/** True when the leg at `index` lands where the first one left. */
export const isReturnLeg = (legs, index) =>
  index > 0 &&
  normalizeAirport(legs[index].arriveAirport) === normalizeAirport(legs[0].departAirport);

export const canAddReturn = (legs) =>
  legs.length < MAX_LEG_COUNT && !isReturnLeg(legs, legs.length - 1);

/**
 * A flight on the same airline from where the form's last leg lands to where its first leaves.
 *
 * @param {TravelValues} values
 */
export function buildReturnLeg(values) {
  const lastLeg = values.laterLegs.at(-1) ?? values;
  return {
    ...EMPTY_LEG,
    carrier: lastLeg.carrier,
    departAirport: lastLeg.arriveAirport,
    departTimezone: lastLeg.arriveTimezone,
    arriveAirport: values.departAirport,
    arriveTimezone: values.departTimezone,
  };
}

/**
 * The airport that is nearest the venue: where the last flight to leave by `startDate` lands.
 *
 * @param {TravelValues} values
 */
export function getVenueAirport(values, startDate) {
  if (values.isReturn) {
    return values.departAirport;
  }
  const connections = values.laterLegs.filter(
    (leg) => leg.departAt?.split('T')[0] <= startDate && leg.arriveAirport !== values.departAirport,
  );
  return (connections.at(-1) ?? values).arriveAirport;
}

/** The date on which it is first `time` (`HH:mm`) at the leg's destination after its departure. */
export function getArrivalDate({ departAt, departTimezone, arriveTimezone }, time) {
  const departure = convertToInstant(departAt, departTimezone);
  const date = getDateInZone(departure, arriveTimezone);
  const isSameDate = convertToInstant(`${date}T${time}`, arriveTimezone) >= departure;
  return isSameDate ? date : addDays(date, 1);
}

/** `Flight time 1h 15m`, which exposes a wrong date or zone. Undefined without both times. */
export function describeFlightTime({ departAt, departTimezone, arriveAt, arriveTimezone }) {
  if (!departAt || !arriveAt) {
    return undefined;
  }
  const departure = Date.parse(convertToInstant(departAt, departTimezone));
  const arrival = Date.parse(convertToInstant(arriveAt, arriveTimezone));
  const minutes = (arrival - departure) / MINUTE_MS;
  return minutes < 0
    ? 'This is before the flight departs'
    : `Flight time ${Math.floor(minutes / 60)}h ${minutes % 60}m`;
}
