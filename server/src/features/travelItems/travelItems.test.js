import { beforeEach, expect, it } from 'vitest';
import { buildFlight, buildHotel, buildPlayer, buildTournament } from '../../../test/builders.js';
import { useTestServer } from '../../../test/useTestServer.js';

const server = useTestServer();
let owner;
let tournament;

beforeEach(async () => {
  owner = await server.signIn();
  const { id: playerId } = await owner.create('/v1/players', buildPlayer());
  const input = buildTournament({ playerId, timezone: 'America/Phoenix' });
  tournament = await owner.create('/v1/tournaments', input);
});

function postItem(item) {
  return owner.post('/v1/travel-items', { tournamentId: tournament.id, ...item });
}

it('accepts a westbound flight that lands at an earlier clock time', async () => {
  const times = { departAt: '2027-01-22T10:00:00-07:00', arriveAt: '2027-01-22T09:55:00-08:00' };

  expect((await postItem(buildFlight(times))).status).toBe(201);
});

it.each([
  ['arriveAt', 'before_start', buildFlight({ arriveAt: '2027-01-22T00:00:00Z' })],
  ['checkOut', 'before_start', buildHotel({ checkOut: '2027-01-21' })],
  ['checkIn', 'required', buildHotel({ checkIn: null })],
])('rejects %s as %s', async (field, code, item) => {
  expect((await postItem(item)).body.errors).toMatchObject([{ field, code }]);
});

it("gives an instant without a zone the tournament's zone", async () => {
  const { body } = await postItem(buildHotel({ freeCancelUntil: '2027-01-20T01:00:00Z' }));

  expect(body.freeCancelTimezone).toBe('America/Phoenix');
});

it("prefers the venue's zone to the deadlines'", async () => {
  await owner.patch(`/v1/tournaments/${tournament.id}`, { venueTimezone: 'America/Chicago' });

  const { body } = await postItem(buildHotel({ freeCancelUntil: '2027-01-20T01:00:00Z' }));

  expect(body.freeCancelTimezone).toBe('America/Chicago');
});

it('empties the fields of other types', async () => {
  const { body } = await postItem(buildHotel({ carrier: 'Southwest' }));

  expect(body.carrier).toBe('');
});

it("moves to a sibling's tournament", async () => {
  const { body: hotel } = await postItem(buildHotel());
  const sibling = await owner.create('/v1/players', buildPlayer());
  const { id } = await owner.create('/v1/tournaments', buildTournament({ playerId: sibling.id }));

  const { body } = await owner.patch(`/v1/travel-items/${hotel.id}`, { tournamentId: id });

  expect(body).toEqual({ ...hotel, tournamentId: id });
});
