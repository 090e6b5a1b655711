import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildCostAgreement,
  buildExpense,
  buildPlayer,
  buildRepayment,
} from '../../../test/builders.js';
import { useTestServer } from '../../../test/useTestServer.js';

const server = useTestServer();
let owner;
let member;
let playerId;

beforeEach(async () => {
  owner = await server.signIn();
  member = await server.addMember(owner);
  ({ id: playerId } = await owner.create('/v1/players', buildPlayer()));
});

const postAgreement = (fields) => owner.post('/v1/cost-agreements', buildCostAgreement(fields));
const postExpense = (fields) => owner.post('/v1/expenses', buildExpense({ playerId, ...fields }));
const postRepayment = (fields) => owner.post('/v1/repayments', buildRepayment(fields));
const listAgreements = async () => (await owner.get('/v1/cost-agreements')).body;

describe('a cost agreement', () => {
  it.each([
    ['firstPayerPercent', -1, 'too_small'],
    ['firstPayerPercent', 101, 'too_large'],
    ['firstPayerName', ' ', 'required'],
    ['secondPayerName', 'dana', 'same_payer'],
    ['secondPayerUserId', randomUUID(), 'not_member'],
  ])('rejects %s of %s as %s', async (field, value, code) => {
    const { body } = await postAgreement({ [field]: value });

    expect(body.errors).toMatchObject([{ field, code }]);
  });

  it("rejects another family's member as a payer", async () => {
    const { userId } = await server.signIn();

    const { body } = await postAgreement({ secondPayerUserId: userId });

    expect(body.errors).toMatchObject([{ field: 'secondPayerUserId', code: 'not_member' }]);
  });

  it('rejects one member as both payers', async () => {
    const { userId } = owner;

    const { body } = await postAgreement({ firstPayerUserId: userId, secondPayerUserId: userId });

    expect(body.errors).toMatchObject([{ field: 'secondPayerUserId', code: 'same_payer' }]);
  });

  it('is updated when a second phone creates it', async () => {
    const { body: agreement } = await postAgreement();

    await postAgreement({ id: agreement.id, firstPayerPercent: 70 }).expect(201);

    expect(await listAgreements()).toEqual([{ ...agreement, firstPayerPercent: 70 }]);
  });

  it('cannot be joined by one with another id', async () => {
    await postAgreement().expect(201);

    expect((await postAgreement()).body).toMatchObject({ code: 'limit_exceeded', limit: 1 });
  });

  it.each([
    ['is removed', () => owner.delete(`/v1/members/${member.userId}`)],
    ['deletes their account', () => member.delete('/v1/me')],
  ])('keeps the payer of a member who %s, without the link', async (_title, endMembership) => {
    const { body: agreement } = await postAgreement({ secondPayerUserId: member.userId });
    const { cursor } = await owner.pull();

    await endMembership().expect(204);

    expect((await owner.pull(cursor)).changes.costAgreements).toEqual([
      { ...agreement, secondPayerUserId: null },
    ]);
  });

  it('never reaches a view-only member, who is one of its payers', async () => {
    await postAgreement({ secondPayerUserId: member.userId, firstPayerName: 'Household A' });

    expect(JSON.stringify(await member.pull())).not.toMatch(/Household A|payer/i);
  });
});

describe('with no cost agreement', () => {
  it.each([
    ['payer', () => postExpense({ payer: 'first' })],
    ['fromPayer', () => postRepayment()],
  ])('rejects %s', async (field, post) => {
    expect((await post()).body.errors).toMatchObject([{ field, code: 'unknown_payer' }]);
  });
});

describe('with a cost agreement', () => {
  let agreement;

  beforeEach(async () => {
    ({ body: agreement } = await postAgreement({ firstPayerUserId: owner.userId }));
  });

  it('does not share an expense that names no payer', async () => {
    expect((await postExpense()).body).toMatchObject({ payer: null, firstPayerPercent: null });
  });

  it("keeps an expense's percentage when the family's changes", async () => {
    const { body: expense } = await postExpense({ payer: 'first', firstPayerPercent: 60 });

    await owner.patch(`/v1/cost-agreements/${agreement.id}`, { firstPayerPercent: 10 }).expect(200);

    expect((await owner.get('/v1/expenses')).body).toEqual([expense]);
  });

  it.each([
    [{ payer: 'first', firstPayerPercent: 101 }, 'firstPayerPercent', 'too_large'],
    [{ payer: null, firstPayerPercent: 50 }, 'payer', 'required'],
    [{ payer: randomUUID(), firstPayerPercent: 50 }, 'payer', 'invalid'],
  ])('rejects an expense with %j on %s', async (fields, field, code) => {
    expect((await postExpense(fields)).body.errors).toMatchObject([{ field, code }]);
  });

  it.each([
    [{ amountCents: 0 }, 'amountCents', 'too_small'],
    [{ fromPayer: 'first', toPayer: 'first' }, 'toPayer', 'same_payer'],
  ])('rejects a repayment with %j on %s', async (fields, field, code) => {
    expect((await postRepayment(fields)).body.errors).toMatchObject([{ field, code }]);
  });
});
