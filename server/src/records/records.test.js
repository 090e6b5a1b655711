import { beforeEach, describe, expect, it } from 'vitest';
import { buildBudget, buildPlayer, buildTournament } from '../../test/builders.js';
import { useTestServer } from '../../test/useTestServer.js';
import { writeFamily } from '../sync/familyWrite.js';
import { tournamentResource } from '../features/tournaments/tournamentResource.js';
import { createRecords } from './recordService.js';

const server = useTestServer();
let owner;
let player;
let playerPath;

beforeEach(async () => {
  owner = await server.signIn();
  player = await owner.create('/v1/players', buildPlayer());
  playerPath = `/v1/players/${player.id}`;
});

it('trims text', async () => {
  expect((await owner.patch(playerPath, { name: '  Leo ' })).body.name).toBe('Leo');
});

it('keeps both of two concurrent edits to different fields', async () => {
  await Promise.all([
    owner.patch(playerPath, { name: 'Leo' }),
    owner.patch(playerPath, { hand: 'left' }),
  ]);

  expect((await owner.get('/v1/players')).body).toMatchObject([{ name: 'Leo', hand: 'left' }]);
});

it('keeps both of two concurrently added allergies', async () => {
  await Promise.all([
    owner.patch(playerPath, { addAllergies: ['egg'] }),
    owner.patch(playerPath, { addAllergies: ['milk'] }),
  ]);

  const [stored] = (await owner.get('/v1/players')).body;
  expect(stored.allergies.sort()).toEqual(['egg', 'milk']);
});

it('rejects a second create of one id', async () => {
  const { body } = await owner.post('/v1/players', buildPlayer({ id: player.id }));

  expect(body).toMatchObject({ status: 409, code: 'duplicate_id' });
});

it('accepts a second deletion of one record', async () => {
  await owner.delete(playerPath).expect(204);

  expect((await owner.delete(playerPath)).status).toBe(204);
});

it('enforces the record limit under parallel creates, and names it', async () => {
  const responses = await Promise.all(
    Array.from({ length: 12 }, () => owner.post('/v1/players', buildPlayer())),
  );

  const problems = responses.filter(({ status }) => status !== 201).map(({ body }) => body);
  expect(problems).toMatchObject([{ status: 422, code: 'limit_exceeded', limit: 12 }]);
});

it('returns the records of a bulk create in the order of their inputs', async () => {
  const inputs = Array.from({ length: 1100 }, () => buildTournament({ playerId: player.id }));

  const records = await writeFamily(server.dependencies, owner.familyId, (write) =>
    createRecords(write, tournamentResource, inputs),
  );

  expect(records.map(({ id }) => id)).toEqual(inputs.map(({ id }) => id));
});

it('stores an unpaired surrogate as the replacement character', async () => {
  const input = buildTournament({ playerId: player.id, name: 'Open \ud83c' });

  const [record] = await writeFamily(server.dependencies, owner.familyId, (write) =>
    createRecords(write, tournamentResource, [input]),
  );

  expect(record.name).toBe('Open \ufffd');
});

describe('a record with a natural key', () => {
  it('is updated by a second create', async () => {
    const budget = await owner.create('/v1/budgets', buildBudget({ playerId: player.id }));

    await owner.create('/v1/budgets', { ...budget, amountCents: 500 });

    expect((await owner.get('/v1/budgets')).body).toEqual([{ ...budget, amountCents: 500 }]);
  });

  it('is not pulled as a deletion after it is created again', async () => {
    const budget = await owner.create('/v1/budgets', buildBudget({ playerId: player.id }));
    const { cursor } = await owner.pull();
    await owner.delete(`/v1/budgets/${budget.id}`).expect(204);
    await owner.create('/v1/budgets', budget);

    const { changes, deletions } = await owner.pull(cursor);

    expect({ changes, deletions }).toEqual({ changes: { budgets: [budget] }, deletions: {} });
  });

  it('cannot be created under a second id', async () => {
    await owner.create('/v1/budgets', buildBudget({ playerId: player.id }));

    const response = await owner.post('/v1/budgets', buildBudget({ playerId: player.id }));

    expect(response.status).toBe(409);
  });
});
