import { EventEmitter, once } from 'node:events';
import { afterEach, describe, expect, it } from 'vitest';
import { createReminderHelpers } from '../../../test/reminderHelpers.js';
import { useTestServer } from '../../../test/useTestServer.js';
import { claimDeliveries } from './deliveryQueries.js';

const LEASE_MS = 30_000;
const EXPIRED_LEASE_GRACE_MS = 10_000;
const FIRST_RETRY_DELAY_MS = 10_000;
const server = useTestServer();
const helpers = createReminderHelpers(server);
const { createOwner, deliver, deliverAfter, dispatch, getInstant, registerPushToken } = helpers;
const { listMail, listPushes, listSubjects } = helpers;

async function arrangeDueReminder(fields) {
  const family = await createOwner();
  const tournament = await family.createTournament({ entryDeadline: getInstant(48), ...fields });
  return { ...family, tournamentPath: `/v1/tournaments/${tournament.id}`, tournament };
}

const createFailingMailer = (errorFields) => ({
  send: () => Promise.reject(Object.assign(new Error('Send failed'), errorFields)),
});

describe('channels', () => {
  it('sends one e-mail for a deadline inside 72 hours', async () => {
    const { owner } = await arrangeDueReminder();

    await deliver();
    await deliver();

    expect(listSubjects(owner)).toEqual(['Entry closes in 48h · Maya · Desert Open']);
  });

  it("pushes the deadline in the family's zone", async () => {
    const { owner, tournament } = await arrangeDueReminder();
    const pushToken = await registerPushToken(owner);

    await deliver();

    expect(listPushes(pushToken)).toMatchObject([
      {
        title: 'Maya · Desert Open',
        body: 'Entry closes in 48h (Tue, Jan 12, 4:00 AM PST).',
        data: { tournamentId: tournament.id },
      },
    ]);
  });

  it('sends nothing before fireAt', async () => {
    const { owner } = await arrangeDueReminder({ entryDeadline: getInstant(72.01) });

    await deliver();

    expect(listSubjects(owner)).toEqual([]);
  });

  it('sends one e-mail for two deadlines at one instant', async () => {
    const { owner } = await arrangeDueReminder({ withdrawalDeadline: getInstant(48) });

    await deliver();

    expect(listMail(owner)).toMatchObject([{ text: expect.stringContaining('at the same time') }]);
  });

  it('says that the player is entered when that changed after the dispatch', async () => {
    const { owner, tournamentPath } = await arrangeDueReminder();
    await dispatch();

    await owner.patch(tournamentPath, { status: 'entered' }).expect(200);
    await deliver();

    expect(listSubjects(owner)).toEqual([
      'Already entered. Entry closes in 48h · Maya · Desert Open',
    ]);
  });

  it('says in the e-mail how to turn reminders off', async () => {
    const { owner } = await arrangeDueReminder();

    await deliver();

    expect(listMail(owner)[0].text).toContain('To turn these e-mails off');
  });

  it('keeps markup in a name as text', async () => {
    const { owner } = await arrangeDueReminder({ name: '<img src=x> & Co' });

    await deliver();

    expect(listMail(owner)[0].html).toContain('&lt;img src=x&gt; &amp; Co');
  });

  it('keeps a line break in a title out of the headers', async () => {
    const { owner, buildCustom } = await createOwner();
    await owner.create('/v1/reminders', buildCustom({ title: 'Go\r\nBcc: x@example.com' }));

    await deliverAfter(5);

    expect(listSubjects(owner)).toEqual(['Go Bcc: x@example.com · Maya']);
  });
});

describe('recipients', () => {
  it('sends deadline reminders, and no others, to a view-only member', async () => {
    const { owner, tournament, buildCustom, createHotel } = await arrangeDueReminder();
    const member = await server.addMember(owner);
    await createHotel(tournament, { freeCancelUntil: getInstant(20) });
    await owner.create('/v1/reminders', buildCustom({ fireAt: getInstant(0) }));

    await deliver();

    expect(listSubjects(member)).toEqual(['Entry closes in 48h · Maya · Desert Open']);
  });

  it('sends only deadline reminders to a schedule-only member of a subscribed family', async () => {
    const { owner, tournament, buildCustom, createHotel } = await arrangeDueReminder();
    const member = await server.addMember(owner);
    await server.setSubscription(owner, getInstant(1000));
    await owner.patch(`/v1/members/${member.userId}`, { isScheduleOnly: true }).expect(204);
    await createHotel(tournament, { freeCancelUntil: getInstant(20) });
    await owner.create('/v1/reminders', buildCustom({ fireAt: getInstant(0) }));

    await deliver();

    expect(listSubjects(member)).toEqual(['Entry closes in 48h · Maya · Desert Open']);
  });

  it('sends a cancellation reminder to a member with full access', async () => {
    const { owner, tournament, createHotel } = await arrangeDueReminder({ entryDeadline: null });
    const member = await server.addMember(owner);
    await server.setSubscription(owner, getInstant(1000));
    await createHotel(tournament, { freeCancelUntil: getInstant(24) });

    await deliver();

    expect(listMail(member)).toMatchObject([{ text: expect.stringContaining('Foothills Inn') }]);
  });

  it.each([
    ['notifyByEmail', [0, 1]],
    ['notifyByPush', [1, 0]],
    ['remindEntry', [0, 0]],
  ])('with %s off sends %j e-mails and pushes', async (preference, expectedCounts) => {
    const { owner } = await arrangeDueReminder();
    const pushToken = await registerPushToken(owner);
    await owner.patch('/v1/me', { [preference]: false });

    await deliver();

    expect([listMail(owner).length, listPushes(pushToken).length]).toEqual(expectedCounts);
  });
});

describe('a change after the dispatch', () => {
  it.each([
    ['withdrawn', (owner, path) => owner.patch(path, { status: 'withdrawn' })],
    ['moved', (owner, path) => owner.patch(path, { entryDeadline: getInstant(240) })],
    ['deleted', (owner, path) => owner.delete(path)],
  ])('sends nothing for a tournament that was %s', async (_title, changeTournament) => {
    const { owner, tournamentPath } = await arrangeDueReminder();
    await dispatch();

    await changeTournament(owner, tournamentPath);
    await deliver();

    expect(listSubjects(owner)).toEqual([]);
  });

  it('sends the waiting e-mail once a withdrawal is undone', async () => {
    const { owner, tournamentPath } = await arrangeDueReminder();
    await dispatch();
    await owner.patch(tournamentPath, { status: 'withdrawn' });
    await deliver();

    await owner.patch(tournamentPath, { status: 'planned' });
    await deliverAfter(1);

    expect(listSubjects(owner)).toEqual(['Entry closes in 47h · Maya · Desert Open']);
  });

  it("drops a withdrawn tournament's waiting e-mail at the deadline", async () => {
    const { owner, tournamentPath } = await arrangeDueReminder();
    await dispatch();
    await owner.patch(tournamentPath, { status: 'withdrawn' });

    await deliverAfter(48);

    expect(await server.db('reminderDeliveries').where({ userId: owner.userId })).toEqual([]);
  });

  it('sends nothing for a custom reminder that was cancelled', async () => {
    const { owner, buildCustom } = await createOwner();
    const { id } = await owner.create('/v1/reminders', buildCustom({ fireAt: getInstant(0) }));
    await dispatch();

    await owner.patch(`/v1/reminders/${id}`, { status: 'cancelled' });
    await deliver();

    expect(listSubjects(owner)).toEqual([]);
  });

  it('sends nothing to a member who was removed', async () => {
    const { owner } = await arrangeDueReminder();
    const member = await server.addMember(owner);
    await dispatch();

    await server.db('memberships').where({ userId: member.userId }).delete();
    await deliver();

    expect(listSubjects(member)).toEqual([]);
  });

  it('pushes nothing to a session that signed out', async () => {
    const { owner } = await arrangeDueReminder();
    const pushToken = await registerPushToken(owner);
    await dispatch();

    await owner.delete('/v1/auth/sessions/current');
    await deliver();

    expect(listPushes(pushToken)).toEqual([]);
  });
});

describe('failures', () => {
  it.each([
    ['retries a refused connection', { code: 'ESOCKET' }, 1],
    ['retries a full mailbox', { command: 'RCPT TO', responseCode: 452 }, 1],
    ['retries a rejected login', { command: 'AUTH PLAIN', responseCode: 535 }, 1],
    ['drops an unknown recipient', { command: 'RCPT TO', responseCode: 550 }, 0],
  ])('%s', async (_title, errorFields, expectedCount) => {
    const { owner } = await arrangeDueReminder();
    await deliver({ reminderMailer: createFailingMailer(errorFields) });

    server.clock.advance(FIRST_RETRY_DELAY_MS);
    await deliver();

    expect(listMail(owner)).toHaveLength(expectedCount);
  });

  it('deletes a sent delivery while another of its batch is still being sent', async () => {
    const { owner: slowRecipient } = await arrangeDueReminder();
    const { owner } = await arrangeDueReminder();
    const relay = new EventEmitter();
    const send = async ({ to }) => to === slowRecipient.email && once(relay, 'accept');
    const listQueuedUserIds = () =>
      server
        .db('reminderDeliveries')
        .whereIn('userId', [slowRecipient.userId, owner.userId])
        .pluck('user_id');

    const completion = deliver({ reminderMailer: { send } });

    await expect.poll(listQueuedUserIds, { timeout: 10_000 }).toEqual([slowRecipient.userId]);
    relay.emit('accept');
    await completion;
  });

  describe('a delivery that another sender has claimed', () => {
    afterEach(() => server.db('reminderDeliveries').delete());

    async function arrangeClaimedDelivery() {
      const { owner } = await arrangeDueReminder();
      await dispatch();
      const now = server.clock.now();
      const leaseEnd = new Date(now.getTime() + LEASE_MS);
      const claim = { channelName: 'email', batchSize: 100, now, leaseEnd, graceEnd: now };
      await claimDeliveries(server.db, claim);
      return owner;
    }

    it('is not sent during its lease', async () => {
      const owner = await arrangeClaimedDelivery();

      await deliver();

      expect(listMail(owner)).toEqual([]);
    });

    it('is left to that sender when an outage has outlasted its lease', async () => {
      const owner = await arrangeClaimedDelivery();

      server.clock.advance(10 * LEASE_MS);
      await deliver();
      await deliver();

      expect(listMail(owner)).toEqual([]);
    });

    it('is sent after its lease and the grace period', async () => {
      const owner = await arrangeClaimedDelivery();
      server.clock.advance(LEASE_MS);
      await deliver();

      server.clock.advance(EXPIRED_LEASE_GRACE_MS);
      await deliver();

      expect(listMail(owner)).toHaveLength(1);
    });
  });

  it('sends nothing once the deadline has passed', async () => {
    const { owner } = await arrangeDueReminder();

    await deliverAfter(49);

    expect(listSubjects(owner)).toEqual([]);
  });
});
