import { expect, it } from 'vitest';
import { buildPlayer } from '../../../test/builders.js';
import { createReminderHelpers } from '../../../test/reminderHelpers.js';
import { useTestServer } from '../../../test/useTestServer.js';
import { writeFamily } from '../../sync/familyWrite.js';
import { createCustomReminder } from './reminderService.js';

const server = useTestServer();
const { createOwner, deliver, deliverAfter, getInstant, listReminders, listSubjects } =
  createReminderHelpers(server);

it("creates a user's custom reminder", async () => {
  const { owner, buildCustom } = await createOwner();

  const { body } = await owner.post('/v1/reminders', buildCustom());

  expect(body).toMatchObject({ kind: 'custom', status: 'scheduled', createdBy: 'user' });
});

it("creates the assistant's reminder inside its write", async () => {
  const { owner, player } = await createOwner();

  await writeFamily(server.dependencies, owner.familyId, (write) =>
    createCustomReminder(write, { playerId: player.id, title: 'Restring', fireAt: getInstant(1) }),
  );

  expect(await listReminders(owner)).toMatchObject([{ createdBy: 'assistant' }]);
});

it.each([
  ['title', 'required', () => ({ title: '  ' })],
  ['fireAt', 'in_past', () => ({ fireAt: getInstant(-25) })],
  ['kind', 'invalid', () => ({ kind: 'entry_deadline' })],
])('rejects a bad %s with %s', async (field, code, getFields) => {
  const { owner, buildCustom } = await createOwner();

  const { body } = await owner.post('/v1/reminders', buildCustom(getFields()));

  expect(body.errors).toMatchObject([{ field, code }]);
});

it("rejects a sibling's tournament", async () => {
  const { owner, buildCustom, createTournament } = await createOwner();
  const sibling = await owner.create('/v1/players', buildPlayer({ name: 'Leo' }));
  const tournament = await createTournament({ playerId: sibling.id });

  const { body } = await owner.post('/v1/reminders', buildCustom({ tournamentId: tournament.id }));

  expect(body.errors).toMatchObject([{ field: 'tournamentId', code: 'other_player' }]);
});

it('sends at once a reminder whose write arrives hours late', async () => {
  const { owner, buildCustom } = await createOwner();

  await owner.create('/v1/reminders', buildCustom({ fireAt: getInstant(-3) }));
  await deliver();

  expect(listSubjects(owner)).toEqual(['Restring · Maya']);
});

it('schedules a sent reminder again when its time moves', async () => {
  const { owner, buildCustom } = await createOwner();
  const { id } = await owner.create('/v1/reminders', buildCustom({ fireAt: getInstant(1) }));
  await deliverAfter(1);

  const { body } = await owner.patch(`/v1/reminders/${id}`, { fireAt: getInstant(1) });

  expect(body).toMatchObject({ status: 'scheduled', sentAt: null });
});

it.each([
  ['patch', { status: 'cancelled' }],
  ['delete', undefined],
])('refuses to %s a deadline reminder', async (method, body) => {
  const { owner, createTournament } = await createOwner();
  await createTournament({ entryDeadline: getInstant(240) });
  const [{ id }] = await listReminders(owner);

  const { status } = await owner[method](`/v1/reminders/${id}`, body);

  expect(status).toBe(403);
});

it('syncs only deadline reminders to a view-only member', async () => {
  const { owner, buildCustom, createHotel, createTournament } = await createOwner();
  const member = await server.addMember(owner);
  await createHotel(await createTournament({ entryDeadline: getInstant(240) }));
  await owner.create('/v1/reminders', buildCustom());

  const { changes } = await member.pull();

  expect(changes.reminders).toMatchObject([{ kind: 'entry_deadline' }]);
});

it('syncs the sent status', async () => {
  const { owner, createTournament } = await createOwner();
  await createTournament({ entryDeadline: getInstant(48) });
  const { cursor } = await owner.pull();

  await deliver();

  expect((await owner.pull(cursor)).changes.reminders).toMatchObject([
    { status: 'sent', sentAt: getInstant(0), title: 'Entry closes in 48h' },
  ]);
});
