import { addDays } from '../../src/domain/dates.js';
import { travelItemResource } from '../../src/features/travelItems/travelItemResource.js';
import { DEMO_TIMEZONE } from './accounts.js';
import { seedRecords, toInstant } from './support.js';

export async function seedTravelItems(write, { tournaments: { desert, spring } }) {
  const arrivalDate = addDays(desert.startDate, -1);
  await seedRecords(write, travelItemResource, [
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
