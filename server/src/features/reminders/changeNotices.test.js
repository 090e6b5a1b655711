import { describe, expect, it } from 'vitest';
import { createReminderHelpers } from '../../../test/reminderHelpers.js';
import { useTestServer } from '../../../test/useTestServer.js';

const TEN_MINUTES_IN_HOURS = 1 / 6;
const NEW_DATES = { startDate: '2027-03-08', endDate: '2027-03-10' };
const WITHDRAWN = { status: 'withdrawn' };
const server = useTestServer();
const helpers = createReminderHelpers(server);
const { createOwner, deliverAfter, getInstant, listReminders, listSubjects } = helpers;

/** Dana owns the family, and Sam is a view-only member. The tournament runs March 1 to 3. */
async function arrangeFamily(tournamentFields) {
  const { owner: dana, createTournament } = await createOwner();
  const sam = await server.addMember(dana);
  await dana.patch('/v1/me', { displayName: 'Dana' });
  await sam.patch('/v1/me', { displayName: 'Sam' });
  const path = `/v1/tournaments/${(await createTournament(tournamentFields)).id}`;
  const editTournament = (user, fields) => user.patch(path, fields).expect(200);
  return { dana, sam, path, editTournament };
}

const deliverNotices = () => deliverAfter(TEN_MINUTES_IN_HOURS);

it.each([
  [{}, [WITHDRAWN], 'Withdrawn by Dana'],
  [{}, [NEW_DATES], 'Moved by Dana to Mar 8–10 (was Mar 1–3)'],
  [{}, [{ startDate: '2027-02-27' }], 'Moved by Dana to Feb 27 – Mar 3 (was Mar 1–3)'],
  [{}, [{ endDate: '2027-03-04' }, NEW_DATES], 'Moved by Dana to Mar 8–10 (was Mar 1–3)'],
  [{}, [NEW_DATES, WITHDRAWN], 'Withdrawn by Dana'],
  [WITHDRAWN, [{ status: 'entered' }], 'Withdrawal undone by Dana (Mar 1–3)'],
])('sends one notice when %j is edited with %j', async (fields, edits, expected) => {
  const { dana, sam, editTournament } = await arrangeFamily(fields);

  for (const edit of edits) {
    await editTournament(dana, edit);
  }
  await deliverNotices();

  expect(listSubjects(sam)).toEqual([`${expected} · Maya · Desert Open`]);
});

it.each([
  ['a withdrawal that is undone', {}, [WITHDRAWN, { status: 'planned' }]],
  ['a move that is undone', {}, [{ endDate: '2027-03-04' }, { endDate: '2027-03-03' }]],
  ['another field', {}, [{ status: 'entered', notes: 'Bring a hat' }]],
  ['a past tournament', { startDate: '2027-01-02', endDate: '2027-01-04' }, [WITHDRAWN]],
])('sends nothing for %s', async (_title, fields, edits) => {
  const { dana, sam, editTournament } = await arrangeFamily(fields);

  for (const edit of edits) {
    await editTournament(dana, edit);
  }
  await deliverNotices();

  expect(listSubjects(sam)).toEqual([]);
});

it('names a deleted tournament with the dates that the others knew', async () => {
  const { dana, sam, path, editTournament } = await arrangeFamily();
  await editTournament(dana, NEW_DATES);

  await dana.delete(path).expect(204);
  await deliverNotices();

  expect(listSubjects(sam)).toEqual(['Desert Open (Mar 1–3) deleted by Dana · Maya']);
});

it('credits a move to its author when another member withdraws and undoes that', async () => {
  const { dana, sam, editTournament } = await arrangeFamily();
  await server.setSubscription(dana, getInstant(1000));
  await editTournament(sam, NEW_DATES);

  await editTournament(dana, WITHDRAWN);
  await editTournament(dana, { status: 'planned' });
  await deliverNotices();

  expect(listSubjects(dana)).toEqual([expect.stringMatching(/^Moved by Sam/)]);
});

describe('after a withdrawal', () => {
  async function arrangeWithdrawal() {
    const family = await arrangeFamily();
    await family.editTournament(family.dana, WITHDRAWN);
    return family;
  }

  it('neither sends nor syncs the notice for ten minutes', async () => {
    const { sam } = await arrangeWithdrawal();

    await deliverAfter(0.16);

    expect([listSubjects(sam), await listReminders(sam)]).toEqual([[], []]);
  });

  it('syncs the sent notice, for a phone with no push token', async () => {
    const { dana, sam } = await arrangeWithdrawal();
    const { cursor } = await sam.pull();

    await deliverNotices();

    expect((await sam.pull(cursor)).changes.reminders).toMatchObject([
      { kind: 'tournament_change', title: 'Withdrawn by Dana', changedByUserId: dana.userId },
    ]);
  });

  it('pushes the notice', async () => {
    const { sam } = await arrangeWithdrawal();
    const pushToken = await helpers.registerPushToken(sam);

    await deliverNotices();

    expect(helpers.listPushes(pushToken)).toMatchObject([{ body: 'Withdrawn by Dana' }]);
  });

  it('sends nothing to the member who withdrew', async () => {
    const { dana } = await arrangeWithdrawal();

    await deliverNotices();

    expect(listSubjects(dana)).toEqual([]);
  });

  it('sends nothing with remindChanges off', async () => {
    const { sam } = await arrangeWithdrawal();
    await sam.patch('/v1/me', { remindChanges: false }).expect(200);

    await deliverNotices();

    expect(listSubjects(sam)).toEqual([]);
  });
});
