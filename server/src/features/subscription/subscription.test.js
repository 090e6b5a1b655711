import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { useTestServer } from '../../../test/useTestServer.js';
import { verifyDueSubscriptions } from './renewals.js';

const EXPIRY = '2027-02-01T00:00:00.000Z';
const RENEWED_EXPIRY = '2027-03-01T00:00:00.000Z';

const server = useTestServer();
let store;
let owner;
let member;
let receipt;

function createReceipt(expiresAt) {
  const created = `dev-receipt-${randomUUID()}`;
  store.setExpiry(created, expiresAt);
  return created;
}

const submitReceipt = (user, value = receipt) => user.put('/v1/subscription', { receipt: value });
const getAccess = async () => (await member.pull()).account.access;
const failNextVerification = () =>
  vi.spyOn(store, 'verify').mockRejectedValueOnce(new Error('The store timed out'));

beforeEach(async () => {
  await server.db.raw('truncate users cascade');
  store = server.dependencies.receiptVerifier;
  owner = await server.signIn();
  member = await server.addMember(owner);
  receipt = createReceipt(EXPIRY);
});

describe('a receipt', () => {
  it('gives members full access', async () => {
    await submitReceipt(owner).expect(200);

    expect(await getAccess()).toBe('full');
  });

  it('can be sent again', async () => {
    await submitReceipt(owner);

    expect((await submitReceipt(owner)).body.subscriptionExpiresAt).toBe(EXPIRY);
  });

  it('is rejected when the store does not know it', async () => {
    expect((await submitReceipt(owner, 'forged')).body.code).toBe('receipt_invalid');
  });

  it('is rejected once it has expired', async () => {
    server.clock.set(EXPIRY);

    expect((await submitReceipt(owner)).body.code).toBe('receipt_expired');
  });

  it('is a 503 while the store is unavailable', async () => {
    failNextVerification();

    await submitReceipt(owner).expect(503);
  });

  it('serves one of two families that send it at once', async () => {
    const otherOwner = await server.signIn();

    const responses = await Promise.all([submitReceipt(owner), submitReceipt(otherOwner)]);

    expect(responses.map(({ body }) => body.code).sort()).toEqual(['receipt_in_use', undefined]);
  });

  it('serves a new family after the first was deleted', async () => {
    await submitReceipt(owner);
    await owner.delete('/v1/me');

    await submitReceipt(await server.signIn()).expect(200);
  });

  it('never shortens the expiry', async () => {
    await submitReceipt(owner, createReceipt(RENEWED_EXPIRY));

    expect((await submitReceipt(owner)).body.subscriptionExpiresAt).toBe(RENEWED_EXPIRY);
  });
});

it('cannot be set by a flag', async () => {
  await owner.patch('/v1/family', { subscriptionActive: true }).expect(422);
});

describe('the stored receipt', () => {
  beforeEach(() => submitReceipt(owner));

  function verifySubscriptionsAt(instant) {
    server.clock.set(instant);
    return verifyDueSubscriptions(server.dependencies);
  }

  it('is not verified long before the expiry', async () => {
    expect(await verifySubscriptionsAt('2027-01-31T00:00:00Z')).toBe(0);
  });

  it('renews without a gap when the store renewed early', async () => {
    store.setExpiry(receipt, RENEWED_EXPIRY);

    await verifySubscriptionsAt('2027-01-31T23:55:00Z');

    server.clock.set(EXPIRY);
    expect(await getAccess()).toBe('full');
  });

  it('is verified again at the expiry', async () => {
    await verifySubscriptionsAt('2027-01-31T23:55:00Z');
    store.setExpiry(receipt, RENEWED_EXPIRY);

    await verifySubscriptionsAt(EXPIRY);

    expect(await getAccess()).toBe('full');
  });

  it('lapses when it has not renewed', async () => {
    await verifySubscriptionsAt(EXPIRY);

    expect(await getAccess()).toBe('calendar');
  });

  it('renews after a late payment', async () => {
    await verifySubscriptionsAt(EXPIRY);
    store.setExpiry(receipt, RENEWED_EXPIRY);

    await verifySubscriptionsAt('2027-02-02T00:00:00Z');

    expect(await getAccess()).toBe('full');
  });

  it('is verified again a minute after the store failed', async () => {
    store.setExpiry(receipt, RENEWED_EXPIRY);
    failNextVerification();
    await verifySubscriptionsAt(EXPIRY);

    await verifySubscriptionsAt('2027-02-01T00:01:00Z');

    expect(await getAccess()).toBe('full');
  });

  it('is verified by one of two processes', async () => {
    const counts = await Promise.all([
      verifySubscriptionsAt(EXPIRY),
      verifySubscriptionsAt(EXPIRY),
    ]);

    expect(counts.sort()).toEqual([0, 1]);
  });

  it('is no longer verified 60 days after the expiry', async () => {
    await verifySubscriptionsAt('2027-04-02T00:00:00Z');

    expect(await verifySubscriptionsAt('2028-01-01T00:00:00Z')).toBe(0);
  });
});
