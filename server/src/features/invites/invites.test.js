import { beforeEach, describe, expect, it } from 'vitest';
import { buildPlayer } from '../../../test/builders.js';
import { useTestServer } from '../../../test/useTestServer.js';
import { formatInviteCode } from '../../domain/invites.js';
import { MAX_MEMBER_COUNT } from './inviteService.js';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

const server = useTestServer();
let owner;
let invitee;

beforeEach(async () => {
  owner = await server.signIn();
  invitee = await server.signIn();
});

const createInvite = (email = invitee.email, sender = owner) =>
  sender.create('/v1/invites', { email });
const acceptInvite = ({ code }, user = invitee) => user.post('/v1/invites/accept', { code });
const getProblemCode = async (request) => (await request).body.code;
const getAccount = async (user, cursor) => (await user.pull(cursor)).account;

describe('creating', () => {
  it('expires the invite after 7 days', async () => {
    expect((await createInvite()).expiresAt).toBe('2027-01-17T12:00:00.000Z');
  });

  it('trims and lowercases the address', async () => {
    expect((await createInvite(' Nana@Example.com ')).email).toBe('nana@example.com');
  });

  it('rejects a list of addresses', async () => {
    await owner.post('/v1/invites', { email: 'a@example.com, b@example.com' }).expect(422);
  });

  it('rejects the address of a member', async () => {
    const request = owner.post('/v1/invites', { email: owner.email });

    expect(await getProblemCode(request)).toBe('already_member');
  });

  it('returns the open invite when the address is invited again', async () => {
    const { code } = await createInvite();

    expect((await createInvite()).code).toBe(code);
  });

  it('gives an invite that is sent again 7 more days', async () => {
    await createInvite();
    server.clock.set('2027-01-16T12:00:00Z');

    expect((await createInvite()).expiresAt).toBe('2027-01-23T12:00:00.000Z');
  });

  it('replaces an expired invite', async () => {
    await createInvite();
    server.clock.advance(WEEK_MS);

    const { code } = await createInvite();

    expect((await getAccount(owner)).invites).toMatchObject([{ code, status: 'pending' }]);
  });

  it('counts open invites toward the member limit', async () => {
    for (let index = 1; index < MAX_MEMBER_COUNT; index += 1) {
      await createInvite(`guest${index}@example.com`);
    }

    const { body } = await owner.post('/v1/invites', { email: invitee.email });

    expect(body).toMatchObject({ status: 422, code: 'limit_exceeded', limit: MAX_MEMBER_COUNT });
  });
});

describe("the invitee's next pull", () => {
  it('holds no second invite after joining', async () => {
    await createInvite(invitee.email, await server.signIn());

    await acceptInvite(await createInvite()).expect(204);

    expect((await getAccount(invitee)).receivedInvites).toEqual([]);
  });

  it('holds a new invite', async () => {
    const { cursor } = await invitee.pull();

    const { code } = await createInvite();

    const { receivedInvites } = await getAccount(invitee, cursor);
    expect(receivedInvites).toMatchObject([{ code, ownerEmail: owner.email }]);
  });

  it.each([
    ['is revoked', ({ id }) => owner.delete(`/v1/invites/${id}`)],
    ['loses its family', () => owner.delete('/v1/me')],
  ])('drops an invite that %s', async (_title, endInvite) => {
    const invite = await createInvite();
    const { cursor } = await invitee.pull();

    await endInvite(invite).expect(204);

    expect((await getAccount(invitee, cursor)).receivedInvites).toEqual([]);
  });
});

describe('accepting', () => {
  it('makes the user a view-only member', async () => {
    await acceptInvite(await createInvite()).expect(204);

    const { family, role, access } = await getAccount(invitee);
    expect([family.id, role, access]).toEqual([owner.familyId, 'member', 'calendar']);
  });

  it("shows in the owner's next pull", async () => {
    const invite = await createInvite();
    const { cursor } = await owner.pull();

    await acceptInvite(invite);

    const { members, invites } = await getAccount(owner, cursor);
    expect([members.length, invites]).toEqual([2, []]);
  });

  it('reads a code typed in lowercase with dashes', async () => {
    const { code } = await createInvite();

    await acceptInvite({ code: formatInviteCode(code).toLowerCase() }).expect(204);
  });

  it('admits once when two accepts are simultaneous', async () => {
    const invite = await createInvite();

    const responses = await Promise.all([acceptInvite(invite), acceptInvite(invite)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
    expect((await getAccount(owner)).members).toHaveLength(2);
  });

  it("admits one of two owners who accept each other's invites at once", async () => {
    const invites = [await createInvite(), await createInvite(owner.email, invitee)];

    const responses = await Promise.all([
      acceptInvite(invites[0]),
      acceptInvite(invites[1], owner),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 404]);
  });

  it('answers invite_not_found for an unknown code', async () => {
    expect(await getProblemCode(acceptInvite({ code: 'nonsense' }))).toBe('invite_not_found');
  });

  it('answers invite_wrong_address for another user', async () => {
    const invite = await createInvite('nana@example.com');

    expect(await getProblemCode(acceptInvite(invite))).toBe('invite_wrong_address');
  });

  it.each([
    ['invite_expired', () => server.clock.advance(WEEK_MS)],
    ['invite_revoked', ({ id }) => owner.delete(`/v1/invites/${id}`)],
    ['already_member', (invite) => acceptInvite(invite)],
    [
      'invite_used',
      (invite) => acceptInvite(invite).then(() => invitee.delete('/v1/me/membership')),
    ],
    ['family_has_players', () => invitee.create('/v1/players', buildPlayer())],
    ['family_has_members', () => server.addMember(invitee)],
    ['family_has_subscription', () => server.setSubscription(invitee, '2027-06-01T00:00:00Z')],
    [
      'in_other_family',
      async () => acceptInvite(await createInvite(invitee.email, await server.signIn())),
    ],
  ])('answers %s and changes nothing', async (code, arrange) => {
    const invite = await createInvite();
    await arrange(invite);
    const pull = await invitee.pull();

    expect(await getProblemCode(acceptInvite(invite))).toBe(code);
    expect(await invitee.pull()).toEqual(pull);
  });
});
