import { beforeEach, describe, expect, it } from 'vitest';
import { buildPlayer } from '../../../test/builders.js';
import { useTestServer } from '../../../test/useTestServer.js';

const server = useTestServer();
let owner;
let member;

beforeEach(async () => {
  owner = await server.signIn({ timezone: 'Europe/Berlin', currency: 'EUR' });
  member = await server.addMember(owner);
  await owner.create('/v1/players', buildPlayer());
});

describe.each([
  ['is removed', () => owner.delete(`/v1/members/${member.userId}`).expect(204)],
  ['leaves', () => member.delete('/v1/me/membership').expect(204)],
])('a member who %s', (_title, endMembership) => {
  it('is reset to a new empty family', async () => {
    const { cursor } = await member.pull();

    await endMembership();

    const { isReset, account, changes } = await member.pull(cursor);
    expect([isReset, account.role, changes]).toEqual([true, 'owner', {}]);
  });

  it('keeps the time zone and currency', async () => {
    await endMembership();

    const { account } = await member.pull();
    expect(account.family).toMatchObject({ timezone: 'Europe/Berlin', currency: 'EUR' });
  });

  it("is gone from the owner's next pull", async () => {
    const { cursor } = await owner.pull();

    await endMembership();

    expect((await owner.pull(cursor)).account.members).toMatchObject([{ role: 'owner' }]);
  });
});

it('does not let the owner remove themselves', async () => {
  const { body } = await owner.delete(`/v1/members/${owner.userId}`);

  expect(body.code).toBe('owner_cannot_leave');
});
