import { expect, it } from 'vitest';
import { buildMatch } from '../../../test/builders.js';
import { createReminderHelpers } from '../../../test/reminderHelpers.js';
import { useTestServer } from '../../../test/useTestServer.js';

const server = useTestServer();
const helpers = createReminderHelpers(server);
const { createOwner, deliverAfter, listMail, listPushes, listReminders, registerPushToken } =
  helpers;

/** The match starts five hours from now, at 17:00 UTC. */
async function arrangeMatch() {
  const { owner, createTournament } = await createOwner();
  const tournament = await createTournament({
    startDate: '2027-01-10',
    endDate: '2027-01-12',
    venueTimezone: 'America/Phoenix',
  });
  const match = await owner.create(
    '/v1/matches',
    buildMatch({ tournamentId: tournament.id, date: '2027-01-10', time: '10:00', round: 'final' }),
  );
  const pushToken = await registerPushToken(owner);
  return {
    owner,
    match,
    patchMatch: (fields) => owner.patch(`/v1/matches/${match.id}`, fields).expect(200),
    patchTournament: (fields) =>
      owner.patch(`/v1/tournaments/${tournament.id}`, fields).expect(200),
    listBodies: () => listPushes(pushToken).map(({ body }) => body),
  };
}

const listFireTimes = async (user) =>
  (await listReminders(user))
    .filter(({ status }) => status === 'scheduled')
    .map(({ fireAt }) => fireAt);

it("pushes an hour before, in the venue's time", async () => {
  const { listBodies } = await arrangeMatch();

  await deliverAfter(4);

  expect(listBodies()).toEqual(['Final in 1h (Sun, Jan 10, 10:00 AM MST).']);
});

it('sends no e-mail', async () => {
  const { owner } = await arrangeMatch();

  await deliverAfter(4);

  expect(listMail(owner)).toEqual([]);
});

it('pushes nothing with remindMatch off', async () => {
  const { owner, listBodies } = await arrangeMatch();
  await owner.patch('/v1/me', { remindMatch: false }).expect(200);

  await deliverAfter(4);

  expect(listBodies()).toEqual([]);
});

it('pushes to a view-only member', async () => {
  const { owner } = await arrangeMatch();
  const pushToken = await registerPushToken(await server.addMember(owner));

  await deliverAfter(4);

  expect(listPushes(pushToken)).toHaveLength(1);
});

it('syncs the reminder and its deletion to a view-only member', async () => {
  const { owner, match } = await arrangeMatch();
  const member = await server.addMember(owner);
  const { cursor, changes } = await member.pull();

  await owner.delete(`/v1/matches/${match.id}`).expect(204);

  expect((await member.pull(cursor)).deletions.reminders).toEqual([changes.reminders[0].id]);
});

it('moves with the match', async () => {
  const { owner, patchMatch } = await arrangeMatch();

  await patchMatch({ time: '10:30' });

  expect(await listFireTimes(owner)).toEqual(['2027-01-10T16:30:00.000Z']);
});

it("moves with the venue's zone", async () => {
  const { owner, patchTournament } = await arrangeMatch();

  await patchTournament({ venueTimezone: 'America/Chicago' });

  expect(await listFireTimes(owner)).toEqual(['2027-01-10T15:00:00.000Z']);
});

it('reminds again when the match is delayed after the first reminder', async () => {
  const { patchMatch, listBodies } = await arrangeMatch();
  await deliverAfter(4);

  await patchMatch({ time: '11:00' });
  await deliverAfter(1);

  expect(listBodies()).toHaveLength(2);
});

it('does not remind again when the court changes', async () => {
  const { patchMatch, listBodies } = await arrangeMatch();
  await deliverAfter(4);

  await patchMatch({ court: '4' });
  await deliverAfter(0.1);

  expect(listBodies()).toHaveLength(1);
});

it('is cancelled by a result', async () => {
  const { owner, patchMatch } = await arrangeMatch();

  await patchMatch({ result: { isWin: true, ending: 'walkover', sets: [] } });

  expect(await listFireTimes(owner)).toEqual([]);
});

it('is cancelled by a withdrawal', async () => {
  const { owner, patchTournament } = await arrangeMatch();

  await patchTournament({ status: 'withdrawn' });

  expect(await listFireTimes(owner)).toEqual([]);
});
