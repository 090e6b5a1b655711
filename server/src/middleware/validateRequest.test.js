import { beforeEach, expect, it } from 'vitest';
import { buildPlayer, buildTournament } from '../../test/builders.js';
import { useTestServer } from '../../test/useTestServer.js';

const server = useTestServer();
let owner;
let playerId;

beforeEach(async () => {
  owner = await server.signIn();
  ({ id: playerId } = await owner.create('/v1/players', buildPlayer()));
});

function postTournament(fields) {
  return owner.post('/v1/tournaments', buildTournament({ playerId, ...fields }));
}

it.each([
  ['name', 'Open\0', 'invalid'],
  ['name', 'Open \ud83c', 'invalid'],
  ['name', '   ', 'required'],
  ['name', 'x'.repeat(81), 'too_long'],
  ['name', 7, 'invalid'],
  ['startDate', undefined, 'required'],
  ['startDate', '2027-02-30', 'invalid'],
  ['startDate', '0000-01-01', 'invalid'],
  ['entryDeadline', '2027-02-30T10:00:00Z', 'invalid'],
  ['entryDeadline', '2027-01-14T10:00:00', 'invalid'],
  ['entryDeadline', '2027-01-14T10:00:00+23:00', 'invalid'],
  ['timezone', 'Mars/Olympus', 'invalid'],
  ['timezone', '+05:00', 'invalid'],
  ['timezone', 'IST', 'invalid'],
  ['lat', 1e300, 'too_large'],
  ['id', 'not-a-uuid', 'invalid'],
  ['revision', 1, 'unknown_field'],
])('rejects %s of %j as %s', async (field, value, code) => {
  const { body } = await postTournament({ [field]: value });

  expect(body).toMatchObject({ status: 422, errors: [{ field, code }] });
});

it.each(['UTC', 'Etc/GMT+5', 'Asia/Kolkata'])('accepts the time zone %s', async (timezone) => {
  expect((await postTournament({ timezone })).status).toBe(201);
});

it('counts an emoji as one character', async () => {
  const name = '🎾'.repeat(80);

  expect((await postTournament({ name })).body.name).toBe(name);
});

it.each(['{"name":', '[]', 'null', ''])('answers the body %j with a 4xx problem', async (text) => {
  const response = await owner.post('/v1/players').type('json').send(text);

  expect(response.clientError).toBe(true);
  expect(response.type).toBe('application/problem+json');
});

it('rejects a PATCH without a body', async () => {
  expect((await owner.patch(`/v1/players/${playerId}`)).clientError).toBe(true);
});

it('rejects a malformed id in the path', async () => {
  expect((await owner.delete('/v1/players/1')).status).toBe(400);
});
