import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildCostAgreement, buildExpense, buildPlayer } from '../../../test/builders.js';
import { useTestServer } from '../../../test/useTestServer.js';

const server = useTestServer();
let owner;
let expense;
let siblingShare;

beforeEach(async () => {
  owner = await server.signIn();
  const maya = await owner.create('/v1/players', buildPlayer());
  const leo = await owner.create('/v1/players', buildPlayer());
  await owner.create('/v1/cost-agreements', buildCostAgreement());
  const fields = { amountCents: 10_000, refundCents: 2000, payer: 'first', firstPayerPercent: 60 };
  expense = await owner.create('/v1/expenses', buildExpense({ playerId: maya.id, ...fields }));
  siblingShare = { ...expense, id: randomUUID(), playerId: leo.id };
});

const updateExpense = (fields) => owner.patch(`/v1/expenses/${expense.id}`, fields).expect(200);

const listExpenses = async () => (await owner.get('/v1/expenses')).body;

/** Sends what a phone that last saw `expense` as it was created sends to split it. */
async function splitExpense() {
  const half = { splitId: expense.id, amountCents: 5000, refundCents: 1000 };
  await updateExpense(half);
  return owner.create('/v1/expenses', { ...siblingShare, ...half });
}

describe('a phone that has not seen a split', () => {
  it('changes the payer of every share', async () => {
    await splitExpense();

    await updateExpense({ payer: 'second' });

    expect(await listExpenses()).toMatchObject([{ payer: 'second' }, { payer: 'second' }]);
  });

  it('keeps the payer that it set before the split arrived', async () => {
    await updateExpense({ payer: 'second' });

    const share = await splitExpense();

    expect(await listExpenses()).toContainEqual({ ...share, payer: 'second' });
  });

  it('replaces every share with its new amount, and keeps their refunds', async () => {
    await splitExpense();

    await updateExpense({ amountCents: 12_000, splitId: null });

    expect(await listExpenses()).toEqual([{ ...expense, amountCents: 12_000 }]);
  });

  it("replaces the shares' refunds with its own", async () => {
    await splitExpense();

    await updateExpense({ amountCents: 12_000, refundCents: 0, splitId: null });

    expect(await listExpenses()).toMatchObject([{ refundCents: 0 }]);
  });

  it('leaves no refund above its new amount', async () => {
    await splitExpense();

    await updateExpense({ amountCents: 1500, splitId: null });

    expect(await listExpenses()).toMatchObject([{ refundCents: 1500 }]);
  });
});

it("leaves another family's expense with the same splitId alone", async () => {
  const otherOwner = await server.signIn();
  const { id: playerId } = await otherOwner.create('/v1/players', buildPlayer());
  await splitExpense();
  const other = await otherOwner.create(
    '/v1/expenses',
    buildExpense({ playerId, splitId: expense.id }),
  );

  await updateExpense({ note: 'Inn' });
  await updateExpense({ splitId: null });

  expect((await otherOwner.get('/v1/expenses')).body).toEqual([{ ...other, payer: null }]);
});
