import {
  buildCar,
  buildFlight,
  buildTournament,
  buildTravelItem,
} from '../../../dev/jest/builders';
import { buildItinerary } from './itinerary';

const tournament = buildTournament({ timezone: 'America/Phoenix' });
const tournamentId = tournament.id;
const outbound = buildFlight({ tournamentId });
const hotel = buildTravelItem({ tournamentId, checkIn: '2027-01-22' });

it('puts the hotel after its first day’s flight and car, and before the return flight', () => {
  const car = buildCar({ tournamentId });
  const inbound = buildFlight({ tournamentId, departAt: '2027-01-26T02:00:00.000Z' });

  const itinerary = buildItinerary([inbound, hotel, car, outbound], tournament);

  expect(itinerary).toEqual([outbound, car, hotel, inbound]);
});

it('puts cancelled bookings last', () => {
  const cancelled = { ...outbound, isCancelled: true };

  expect(buildItinerary([cancelled, hotel], tournament)).toEqual([hotel, cancelled]);
});

it('omits the bookings of other tournaments', () => {
  const other = buildFlight({ tournamentId: buildTournament().id });

  expect(buildItinerary([other, hotel], tournament)).toEqual([hotel]);
});
