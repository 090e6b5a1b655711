import { beforeEach, describe, expect, it } from 'vitest';
import { buildPlayer } from '../../../test/builders.js';
import { useTestServer } from '../../../test/useTestServer.js';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

const server = useTestServer();
let owner;

beforeEach(async () => {
  owner = await server.signIn();
  await server.setSubscription(owner, '2028-01-01T00:00:00Z');
});

const setScheduleOnly = ({ userId }, isScheduleOnly) =>
  owner.patch(`/v1/members/${userId}`, { isScheduleOnly });

describe('a member whom the owner makes schedule-only', () => {
  let member;
  let player;
  let cursor;

  beforeEach(async () => {
    member = await server.addMember(owner);
    player = await owner.create('/v1/players', buildPlayer({ allergies: ['peanut'] }));
    ({ cursor } = await member.pull());
    await setScheduleOnly(member, true).expect(204);
  });

  it('is reset to the calendar at the next pull', async () => {
    const { isReset, account, changes } = await member.pull(cursor);

    expect([isReset, account.access]).toEqual([true, 'calendar']);
    expect(changes).toEqual({ players: [{ id: player.id, name: 'Maya', colorIndex: 0 }] });
  });

  it("is marked in the owner's list", async () => {
    const { account } = await owner.pull();

    expect(account.members.map(({ isScheduleOnly }) => isScheduleOnly)).toEqual([false, true]);
  });

  it('has full access again when the owner undoes it', async () => {
    await setScheduleOnly(member, false).expect(204);

    expect((await member.pull()).account.access).toBe('full');
  });

  it('has full access to a new family after leaving', async () => {
    await member.delete('/v1/me/membership').expect(204);

    expect((await member.pull()).account.access).toBe('full');
  });
});

it('cannot be applied to the owner', async () => {
  expect((await setScheduleOnly(owner, true)).body.code).toBe('owner_has_full_access');
});

describe('an invite', () => {
  let coach;

  beforeEach(async () => {
    coach = await server.signIn();
  });

  const sendInvite = (fields) => owner.create('/v1/invites', { email: coach.email, ...fields });

  async function getAccessAfterAccepting({ code }) {
    await coach.post('/v1/invites/accept', { code }).expect(204);
    return (await coach.pull()).account.access;
  }

  it.each([
    [{}, 'full'],
    [{ isScheduleOnly: true }, 'calendar'],
  ])('with %o gives %s access', async (fields, expectedAccess) => {
    expect(await getAccessAfterAccepting(await sendInvite(fields))).toBe(expectedAccess);
  });

  it.each([
    ['open', 0],
    ['expired', WEEK_MS],
  ])('keeps the choice when it is %s and sent again', async (_title, elapsedMs) => {
    await sendInvite({ isScheduleOnly: true });
    server.clock.advance(elapsedMs);

    expect(await getAccessAfterAccepting(await sendInvite())).toBe('calendar');
  });

  it('applies a changed choice to the code that was already sent', async () => {
    const invite = await sendInvite();

    await sendInvite({ isScheduleOnly: true });

    expect(await getAccessAfterAccepting(invite)).toBe('calendar');
  });
});
