import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildPlayer, buildTournament } from '../../test/builders.js';
import { countQueries } from '../../test/countQueries.js';
import { interruptWrite } from '../../test/interruptWrite.js';
import { useTestServer } from '../../test/useTestServer.js';

const server = useTestServer();
let owner;
let player;
let cursor;

beforeEach(async () => {
  owner = await server.signIn();
  player = await owner.create('/v1/players', buildPlayer());
  ({ cursor } = await owner.pull());
});

describe('a pull', () => {
  it('is a reset with the account when there is no cursor', async () => {
    expect(await owner.pull()).toMatchObject({
      isReset: true,
      account: { role: 'owner', access: 'full' },
      changes: { players: [player] },
    });
  });

  it('is empty and keeps its cursor when nothing changed', async () => {
    expect(await owner.pull(cursor)).toEqual({
      cursor,
      isReset: false,
      changes: {},
      deletions: {},
    });
  });

  it('takes one query when nothing changed', async () => {
    expect(await countQueries(server, () => owner.pull(cursor))).toBe(1);
  });

  it('holds only the records that changed', async () => {
    const sibling = await owner.create('/v1/players', buildPlayer({ name: 'Leo' }));

    const { changes, account } = await owner.pull(cursor);

    expect({ changes, account }).toEqual({ changes: { players: [sibling] } });
  });

  it('lists the children of a deleted parent as deletions', async () => {
    const { id } = await owner.create('/v1/tournaments', buildTournament({ playerId: player.id }));
    await owner.delete(`/v1/players/${player.id}`).expect(204);

    const { deletions } = await owner.pull(cursor);

    expect(deletions).toMatchObject({ players: [player.id], tournaments: [id] });
    expect(deletions.checklistItems).toHaveLength(11);
  });

  it.each([
    ['/v1/me', { remindFinal: false }, 'user'],
    ['/v1/family', { currency: 'EUR' }, 'family'],
  ])('holds the account after PATCH %s', async (path, patch, key) => {
    await owner.patch(path, patch).expect(200);

    expect((await owner.pull(cursor)).account[key]).toMatchObject(patch);
  });

  it('holds the account after the subscription expires without a write', async () => {
    await server.setSubscription(owner, '2027-02-01T00:00:00Z');
    const subscribed = await owner.pull();
    server.clock.set('2027-02-01T00:00:00Z');

    expect((await owner.pull(subscribed.cursor)).account.family.subscriptionActive).toBe(false);
  });

  it("is a reset for another family's cursor", async () => {
    const otherOwner = await server.signIn();

    expect(await otherOwner.pull(cursor)).toMatchObject({ isReset: true, changes: {} });
  });

  it('is a reset for a malformed cursor', async () => {
    expect((await owner.pull('not a cursor')).isReset).toBe(true);
  });

  it('misses no write that commits while pulls are running', async () => {
    const inputs = Array.from({ length: 20 }, () => buildTournament({ playerId: player.id }));
    const receivedIds = [];
    async function pullOnce() {
      const pull = await owner.pull(cursor);
      receivedIds.push(...(pull.changes.tournaments ?? []).map(({ id }) => id));
      cursor = pull.cursor;
    }

    for (let index = 0; index < inputs.length; index += 4) {
      const writes = inputs.slice(index, index + 4).map((t) => owner.create('/v1/tournaments', t));
      await Promise.all([...writes, pullOnce().then(pullOnce)]);
    }
    await pullOnce();

    expect(receivedIds.sort()).toEqual(inputs.map(({ id }) => id).sort());
  });
});

describe('a write with an Idempotency-Key', () => {
  function renamePlayer(client, name, key) {
    return client.patch(`/v1/players/${player.id}`, { name }).set('Idempotency-Key', key);
  }

  it('is applied once when it is repeated in parallel', async () => {
    const input = buildPlayer();
    const send = () => owner.post('/v1/players', input).set('Idempotency-Key', input.id);

    const responses = await Promise.all([send(), send(), send()]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 204, 204]);
  });

  it('does not overwrite a later write when it is repeated', async () => {
    await renamePlayer(owner, 'First', 'key-1').expect(200);
    await renamePlayer(owner, 'Second', 'key-2').expect(200);

    await renamePlayer(owner, 'First', 'key-1').expect(204);

    expect((await owner.get('/v1/players')).body).toMatchObject([{ name: 'Second' }]);
  });

  it('can reuse the key of a rejected write', async () => {
    await renamePlayer(owner, ' ', 'key').expect(422);

    expect((await renamePlayer(owner, 'Maya', 'key')).status).toBe(200);
  });

  it('succeeds as a repeat after access has lapsed', async () => {
    const member = await server.addMember(owner);
    await server.setSubscription(owner, '2027-02-01T00:00:00Z');
    await renamePlayer(member, 'May', 'key').expect(200);
    await server.setSubscription(owner, null);

    expect((await renamePlayer(member, 'May', 'key')).status).toBe(204);
  });
});

it('rejects a write whose membership was deleted while it waited for the lock', async () => {
  const member = await server.addMember(owner);
  await server.setSubscription(owner, '2027-02-01T00:00:00Z');

  const response = await interruptWrite(
    server.db,
    () => member.post('/v1/players', buildPlayer()),
    () => server.db('memberships').where({ userId: member.userId }).delete(),
  );

  expect(response.status).toBe(401);
});

it('rejects a write that was queued for another family', async () => {
  const { body } = await owner.post('/v1/players', buildPlayer()).set('Family-Id', randomUUID());

  expect(body).toMatchObject({ status: 409, code: 'family_changed' });
});
