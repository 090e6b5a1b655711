import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { buildExpense, buildPlayer, buildTournament } from '../../../test/builders.js';
import { useTestServer } from '../../../test/useTestServer.js';

const server = useTestServer();
let owner;
let parentIds;

beforeEach(async () => {
  owner = await server.signIn({ currency: 'CAD' });
  const { id: playerId } = await owner.create('/v1/players', buildPlayer());
  const tournament = await owner.create('/v1/tournaments', buildTournament({ playerId }));
  parentIds = { playerId, tournamentId: tournament.id };
});

function postExpense(fields) {
  return owner.post('/v1/expenses', buildExpense({ ...parentIds, ...fields }));
}

it("defaults to the family's currency", async () => {
  expect((await postExpense()).body.currency).toBe('CAD');
});

it.each([
  ['amountCents', 0, 'too_small'],
  ['amountCents', 100_000_001, 'too_large'],
  ['amountCents', 10.5, 'invalid'],
  ['refundCents', 5001, 'exceeds_amount'],
])('rejects %s of %d as %s', async (field, value, code) => {
  const { body } = await postExpense({ amountCents: 5000, [field]: value });

  expect(body.errors).toMatchObject([{ field, code }]);
});

it("rejects another player's tournament on its field", async () => {
  const sibling = await owner.create('/v1/players', buildPlayer());

  const { body } = await postExpense({ playerId: sibling.id });

  expect(body.errors).toMatchObject([{ field: 'tournamentId', code: 'other_player' }]);
});

it('keeps the first create of an id, with its later refund', async () => {
  const { body: expense } = await postExpense({ amountCents: 5000 });
  await owner.patch(`/v1/expenses/${expense.id}`, { refundCents: 2000 }).expect(200);

  await postExpense({ id: expense.id, amountCents: 5000, refundCents: 0 }).expect(201);

  expect((await owner.get('/v1/expenses')).body).toEqual([{ ...expense, refundCents: 2000 }]);
});

it('replaces a share of a split that is created again', async () => {
  const { body: share } = await postExpense({ amountCents: 5000, splitId: randomUUID() });

  await postExpense({ ...share, amountCents: 6000 }).expect(201);

  expect((await owner.get('/v1/expenses')).body).toEqual([{ ...share, amountCents: 6000 }]);
});

it('is pulled without a tournament after its tournament is deleted', async () => {
  const { body: expense } = await postExpense();
  const { cursor } = await owner.pull();

  await owner.delete(`/v1/tournaments/${parentIds.tournamentId}`).expect(204);

  expect((await owner.pull(cursor)).changes.expenses).toEqual([{ ...expense, tournamentId: null }]);
});

it('is deleted with its player', async () => {
  const { body: expense } = await postExpense();
  const { cursor } = await owner.pull();

  await owner.delete(`/v1/players/${parentIds.playerId}`).expect(204);

  expect((await owner.pull(cursor)).deletions.expenses).toEqual([expense.id]);
});

it('is deleted with its family', async () => {
  const { body: expense } = await postExpense();

  await server.db('families').where({ id: owner.familyId }).delete();

  expect(await server.db('expenses').where({ id: expense.id })).toEqual([]);
});
