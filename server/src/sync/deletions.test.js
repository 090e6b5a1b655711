import { beforeEach, expect, it } from 'vitest';
import { createReminderHelpers } from '../../test/reminderHelpers.js';
import { useTestServer } from '../../test/useTestServer.js';

const server = useTestServer();
let owner;
let member;
let tournament;

beforeEach(async () => {
  const { createOwner, getInstant } = createReminderHelpers(server);
  const { createTournament, createHotel, buildCustom, ...family } = await createOwner();
  owner = family.owner;
  member = await server.addMember(owner);
  tournament = await createTournament({ entryDeadline: getInstant(200) });
  await createHotel(tournament);
  await owner.create('/v1/reminders', buildCustom({ tournamentId: tournament.id }));
});

async function deleteTournament(reader) {
  const { cursor, changes } = await reader.pull();
  await owner.delete(`/v1/tournaments/${tournament.id}`).expect(204);
  const { deletions } = await reader.pull(cursor);
  return { readIds: changes.reminders.map(({ id }) => id), deletedIds: deletions.reminders };
}

it('withholds the ids of deleted custom and booking reminders from calendar access', async () => {
  const privateIds = await server
    .db('reminders')
    .where({ tournamentId: tournament.id })
    .whereIn('kind', ['custom', 'cancellation_deadline'])
    .pluck('id');

  const { deletedIds } = await deleteTournament(member);

  expect(privateIds).toHaveLength(2);
  expect(deletedIds.filter((id) => privateIds.includes(id))).toEqual([]);
});

it.each([
  ['calendar', () => member],
  ['full', () => owner],
])(
  'tells %s access of the deletion of each reminder that it has read',
  async (_access, getReader) => {
    const { readIds, deletedIds } = await deleteTournament(getReader());

    expect(deletedIds).toEqual(expect.arrayContaining(readIds));
  },
);
