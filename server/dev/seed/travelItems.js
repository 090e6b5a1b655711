import { addDays } from '../../src/domain/dates.js';
import { travelItemResource } from '../../src/features/travelItems/travelItemResource.js';
import { DEMO_TIMEZONE } from './accounts.js';
import { seedRecords, toInstant } from './support.js';

function buildCurrentTrip({ id, startDate, endDate, venueTimezone }) {
  const arrivalDate = addDays(startDate, -1);
  const flight = { tournamentId: id, type: 'flight', carrier: 'Southwest', confirmation: 'M4T8RW' };
  return [
    {
      ...flight,
      flightNumber: 'WN 903',
      departAirport: 'SAN',
      departAt: toInstant(arrivalDate, '15:20', DEMO_TIMEZONE),
      departTimezone: DEMO_TIMEZONE,
      arriveAirport: 'PHX',
      arriveAt: toInstant(arrivalDate, '16:35', DEMO_TIMEZONE),
      arriveTimezone: venueTimezone,
    },
    {
      tournamentId: id,
      type: 'hotel',
      name: 'Old Town Suites',
      address: '7325 E 3rd Ave, Scottsdale, AZ 85251',
      checkIn: arrivalDate,
      checkOut: endDate,
      confirmation: '55103368',
    },
    {
      ...flight,
      flightNumber: 'WN 2210',
      departAirport: 'PHX',
      departAt: toInstant(endDate, '19:05', venueTimezone),
      departTimezone: venueTimezone,
      arriveAirport: 'SAN',
      arriveAt: toInstant(endDate, '20:20', venueTimezone),
      arriveTimezone: DEMO_TIMEZONE,
    },
  ];
}

export async function seedTravelItems(write, { tournaments: { sonoran, desert, spring } }) {
  const arrivalDate = addDays(desert.startDate, -1);
  await seedRecords(write, travelItemResource, [
    ...buildCurrentTrip(sonoran),
    {
      tournamentId: desert.id,
      type: 'flight',
      carrier: 'Southwest',
      flightNumber: 'WN 1482',
      departAirport: 'SAN',
      departAt: toInstant(arrivalDate, '16:10', DEMO_TIMEZONE),
      departTimezone: DEMO_TIMEZONE,
      arriveAirport: 'TUS',
      arriveAt: toInstant(arrivalDate, '17:25', DEMO_TIMEZONE),
      confirmation: 'K7Q2PD',
    },
    {
      tournamentId: desert.id,
      type: 'hotel',
      name: 'Foothills Inn',
      address: '5151 E Grant Rd, Tucson, AZ 85712',
      checkIn: arrivalDate,
      checkOut: desert.endDate,
      freeCancelUntil: toInstant(addDays(desert.startDate, -3), '18:00', desert.timezone),
      confirmation: '88412907',
    },
    {
      tournamentId: spring.id,
      type: 'car',
      company: 'Sunway Rentals',
      pickupAt: toInstant(addDays(spring.startDate, -1), '09:00', spring.timezone),
      dropoffAt: toInstant(spring.endDate, '19:00', spring.timezone),
      confirmation: 'R-550132',
    },
  ]);
}
