import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { buildExpense, buildPlayer, buildPurchase } from '../../../test/builders.js';
import { useTestServer } from '../../../test/useTestServer.js';

const server = useTestServer();
let owner;
let purchase;
let shares;

const createTarget = async (user) => ({
  playerId: (await user.create('/v1/players', buildPlayer())).id,
});

beforeEach(async () => {
  owner = await server.signIn({ currency: 'CAD' });
  const targets = [await createTarget(owner), await createTarget(owner)];
  purchase = buildPurchase(targets, { amountCents: 12_001, refundCents: 2000 });
  shares = await owner.create('/v1/purchases', purchase);
});

const updatePurchase = (patch) => owner.patch(`/v1/purchases/${purchase.id}`, patch);

async function expectExpenses(user, expectedExpenses) {
  const { body } = await user.get('/v1/expenses');

  expect(new Set(body)).toEqual(new Set(expectedExpenses));
}

it("stores a linked share for each player, in the family's currency", () => {
  const fields = { splitId: purchase.id, refundCents: 1000, currency: 'CAD' };

  expect(shares).toMatchObject([
    { ...purchase.shares[0], ...fields, amountCents: 6001 },
    { ...purchase.shares[1], ...fields, amountCents: 6000 },
  ]);
});

it('keeps the first create of an id', async () => {
  await owner.create('/v1/purchases', { ...purchase, note: 'Inn' });

  await expectExpenses(owner, shares);
});

it.each([{ amountCents: 9000 }, { currency: 'EUR' }])(
  'rejects a second create with %j',
  async (fields) => {
    const { body } = await owner.post('/v1/purchases', { ...purchase, ...fields });

    expect(body).toMatchObject({ status: 409, code: 'duplicate_id' });
    await expectExpenses(owner, shares);
  },
);

it("rejects a total that includes a deleted player's share", async () => {
  const playerIds = shares.map(({ playerId }) => playerId);
  await owner.delete(`/v1/players/${playerIds[1]}`).expect(204);

  await updatePurchase({ amountCents: 12_200, playerIds }).expect(404);

  await expectExpenses(owner, [shares[0]]);
});

it('becomes one expense when the sibling is removed', async () => {
  await updatePurchase({ shares: [purchase.shares[0]] }).expect(200);

  await expectExpenses(owner, [
    { ...shares[0], splitId: null, amountCents: 12_001, refundCents: 2000 },
  ]);
});

it('changes nothing when an added player has been deleted', async () => {
  const { playerId } = await createTarget(owner);
  await owner.delete(`/v1/players/${playerId}`).expect(204);
  const addedShare = { id: randomUUID(), playerId, tournamentId: null };

  await updatePurchase({ note: 'Inn', shares: [purchase.shares[0], addedShare] }).expect(404);

  await expectExpenses(owner, shares);
});

it("is still edited by its id after the first share's player is deleted", async () => {
  await owner.delete(`/v1/players/${shares[0].playerId}`).expect(204);

  await updatePurchase({ note: 'Inn' }).expect(200);

  await expectExpenses(owner, [{ ...shares[1], note: 'Inn' }]);
});

it.each([
  [{ amountCents: 1500 }, 'refundCents', 'exceeds_amount'],
  [{ amountCents: 1, refundCents: 0 }, 'amountCents', 'too_small'],
])('rejects %j', async (patch, field, code) => {
  const { body } = await updatePurchase(patch);

  expect(body.errors).toMatchObject([{ field, code }]);
});

it("rejects a new share with another share's id", async () => {
  const [share] = purchase.shares;

  const { body } = await updatePurchase({
    shares: [share, { ...share, ...(await createTarget(owner)) }],
  });

  expect(body.errors).toMatchObject([{ field: 'shares', code: 'invalid' }]);
});

it("deletes its shares, and not another family's with the same splitId", async () => {
  const otherOwner = await server.signIn();
  const otherExpense = await otherOwner.create(
    '/v1/expenses',
    buildExpense({ ...(await createTarget(otherOwner)), splitId: purchase.id }),
  );

  await owner.delete(`/v1/purchases/${purchase.id}`).expect(204);

  await expectExpenses(owner, []);
  await expectExpenses(otherOwner, [otherExpense]);
});

it('accepts the same deletion from a second phone', async () => {
  await owner.delete(`/v1/purchases/${purchase.id}`).expect(204);

  await owner.delete(`/v1/purchases/${purchase.id}`).expect(204);
});
