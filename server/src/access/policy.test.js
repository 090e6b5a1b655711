import { beforeEach, describe, expect, it } from 'vitest';
import { buildExpense, buildPlayer, buildTournament } from '../../test/builders.js';
import { useTestServer } from '../../test/useTestServer.js';

const EXPIRY = '2027-02-01T00:00:00Z';

const server = useTestServer();
let owner;
let member;
let player;

beforeEach(async () => {
  owner = await server.signIn();
  member = await server.addMember(owner);
  player = await owner.create('/v1/players', buildPlayer({ allergies: ['peanut'] }));
  await owner.create('/v1/tournaments', buildTournament({ playerId: player.id, notes: 'Private' }));
});

describe('a member of an unsubscribed family', () => {
  it('pulls only the calendar collections', async () => {
    await owner.create('/v1/expenses', buildExpense({ playerId: player.id }));

    expect(Object.keys((await member.pull()).changes)).toEqual(['players', 'tournaments']);
  });

  it("reads only a player's name and color", async () => {
    const { body } = await member.get('/v1/players');

    expect(body).toEqual([{ id: player.id, name: 'Maya', colorIndex: 0 }]);
  });

  it('does not see the addresses of other members', async () => {
    const { account } = await member.pull();

    expect(JSON.stringify(account)).not.toContain(owner.email);
  });

  it('cannot list expenses', async () => {
    expect((await member.get('/v1/expenses')).body).toMatchObject({
      status: 403,
      code: 'forbidden',
    });
  });

  it('cannot write a record', async () => {
    expect((await member.patch(`/v1/players/${player.id}`, { name: 'May' })).status).toBe(403);
  });

  it("cannot change the family's settings", async () => {
    expect((await member.patch('/v1/family', { currency: 'EUR' })).status).toBe(403);
  });

  it('can change their own settings', async () => {
    expect((await member.patch('/v1/me', { displayName: 'Sam' })).status).toBe(200);
  });
});

describe('a member of a subscribed family', () => {
  beforeEach(() => server.setSubscription(owner, EXPIRY));

  it('can add an expense', async () => {
    const response = await member.post('/v1/expenses', buildExpense({ playerId: player.id }));

    expect(response.status).toBe(201);
  });

  it('is reset to the calendar when the subscription expires', async () => {
    const { cursor } = await member.pull();
    server.clock.set(EXPIRY);

    expect(await member.pull(cursor)).toMatchObject({
      isReset: true,
      account: { access: 'calendar' },
    });
  });
});

describe("another family's record", () => {
  it.each([
    ['updated', (client) => client.patch(`/v1/players/${player.id}`, { name: 'May' })],
    ['deleted', (client) => client.delete(`/v1/players/${player.id}`)],
    ['a parent', (client) => client.post('/v1/expenses', buildExpense({ playerId: player.id }))],
  ])('is a 404 when it is %s', async (_description, send) => {
    const otherOwner = await server.signIn();

    expect((await send(otherOwner)).status).toBe(404);
  });
});
