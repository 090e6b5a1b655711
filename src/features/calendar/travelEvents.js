import { convertToWallClock } from '../../utils/timezones';

/** @import { TravelItem } from '../../api/types' */

/**
 * @typedef {object} TravelEvent One end of a booking.
 * @property {TravelItem} booking
 * @property {string} label
 * @property {string} date Local to where it happens, as on the booking.
 * @property {string} [time] `HH:mm`. A hotel has none.
 * @property {string} sortKey Orders the events of one day.
 */

function buildTimedEvent(label, instant, timezone) {
  const [date, time] = convertToWallClock(instant, timezone).split('T');
  return { label, date, time, sortKey: time };
}

function listFlightEvents(flight) {
  const formatLabel = (verb, airport) => (airport ? `${verb} ${airport}` : verb);
  const departure = buildTimedEvent(
    formatLabel('Departs', flight.departAirport),
    flight.departAt,
    flight.departTimezone,
  );
  const arrival = buildTimedEvent(
    formatLabel('Arrives', flight.arriveAirport),
    flight.arriveAt,
    flight.arriveTimezone,
  );
  return arrival.date === departure.date ? [departure] : [departure, arrival];
}

const listCarEvents = (car) => [
  buildTimedEvent('Pick-up', car.pickupAt, car.pickupTimezone),
  buildTimedEvent('Drop-off', car.dropoffAt, car.dropoffTimezone),
];

const listHotelEvents = (hotel) => [
  { label: 'Check-in', date: hotel.checkIn, sortKey: '24:00' },
  { label: 'Check-out', date: hotel.checkOut, sortKey: '' },
];

const EVENT_LISTERS = { flight: listFlightEvents, car: listCarEvents, hotel: listHotelEvents };

/**
 * @param {TravelItem} booking
 * @returns {TravelEvent[]} A flight's arrival is listed only when it falls on another day.
 */
export const listTravelEvents = (booking) =>
  EVENT_LISTERS[booking.type](booking).map((event) => ({ ...event, booking }));

/**
 * The booking's start and end as stored: each a UTC instant or, for a hotel, a date.
 *
 * @param {TravelItem} booking
 */
export const listEndpoints = (booking) => [
  booking.departAt ?? booking.pickupAt ?? booking.checkIn,
  booking.arriveAt ?? booking.dropoffAt ?? booking.checkOut,
];
