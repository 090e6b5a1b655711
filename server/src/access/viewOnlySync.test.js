import { beforeEach, expect, it } from 'vitest';
import { populateFamily } from '../../test/populateFamily.js';
import { useAiTestServer } from '../../test/useAiTestServer.js';

const server = useAiTestServer();
let owner;
let member;
let ids;

beforeEach(async () => {
  ({ owner, member, ids } = await populateFamily(server));
});

const listFields = (record) => Object.keys(record).sort();

it('holds only the calendar collections', async () => {
  const { changes } = await member.pull();

  expect(listFields(changes)).toEqual(['matches', 'players', 'reminders', 'tournaments']);
});

it("holds only a player's name and color", async () => {
  const { changes } = await member.pull();

  expect(listFields(changes.players[0])).toEqual(['colorIndex', 'id', 'name']);
});

it("holds only a tournament's calendar fields", async () => {
  const { changes } = await member.pull();

  expect(listFields(changes.tournaments[0])).toEqual([
    'address',
    'chaperoneName',
    'circuit',
    'city',
    'endDate',
    'entryDeadline',
    'id',
    'isAlternate',
    'lat',
    'level',
    'lng',
    'name',
    'playerId',
    'startDate',
    'status',
    'timezone',
    'venueName',
    'venueTimezone',
    'withdrawalDeadline',
  ]);
});

it('holds only deadline reminders', async () => {
  const { changes } = await member.pull();

  expect(changes.reminders.map(({ kind }) => kind)).toEqual(['entry_deadline']);
});

it("holds no member's address", async () => {
  const { account } = await member.pull();

  expect(listFields(account.members[0])).toEqual([
    'displayName',
    'isScheduleOnly',
    'role',
    'userId',
  ]);
});

it("holds none of the owner's invites", async () => {
  const { account } = await member.pull();

  expect(account.invites).toEqual([]);
});

it('holds no deletion of a hidden record', async () => {
  const { cursor } = await member.pull();

  await owner.delete(`/v1/expenses/${ids['/v1/expenses']}`).expect(204);

  expect((await member.pull(cursor)).deletions).toEqual({});
});

it('is a reset to the calendar once the subscription lapses', async () => {
  await server.setSubscription(owner, '2027-02-01T00:00:00Z');
  const { cursor } = await member.pull();

  server.clock.set('2027-02-01T00:00:00Z');

  const { isReset, changes } = await member.pull(cursor);
  expect(isReset).toBe(true);
  expect(changes.expenses).toBeUndefined();
});
