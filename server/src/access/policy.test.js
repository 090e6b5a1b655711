import { beforeEach, describe, expect, it } from 'vitest';
import { buildPlayer, buildTournament } from '../../test/builders.js';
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
  it("lists only a player's name and color", async () => {
    const { body } = await member.get('/v1/players');

    expect(body).toEqual([{ id: player.id, name: 'Maya', colorIndex: 0 }]);
  });

  it("does not receive the owner's address", async () => {
    const { account } = await member.pull();

    expect(JSON.stringify(account)).not.toContain(owner.email);
  });

  it('gets the code forbidden for expenses', async () => {
    expect((await member.get('/v1/expenses')).body).toMatchObject({
      status: 403,
      code: 'forbidden',
    });
  });
});

describe('a member of a subscribed family', () => {
  beforeEach(() => server.setSubscription(owner, EXPIRY));

  it('is reset to the calendar when the subscription expires', async () => {
    const { cursor } = await member.pull();
    server.clock.set(EXPIRY);

    expect(await member.pull(cursor)).toMatchObject({
      isReset: true,
      account: { access: 'calendar' },
    });
  });
});
