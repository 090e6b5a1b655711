import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildChatMessage, populateFamily } from '../../../test/populateFamily.js';
import { useAiTestServer } from '../../../test/useAiTestServer.js';
import { dispatchDueReminders } from '../reminders/dispatch.js';

// Rows that belong to no family: bookkeeping, and keyed hashes that expire by themselves.
const SHARED_TABLES = [
  'database_epoch',
  'deleted_account_tokens',
  'knex_migrations',
  'knex_migrations_lock',
  'rate_limits',
  'sign_in_codes',
];

const server = useAiTestServer();
let family;

async function listTables() {
  const { rows } = await server.db.raw(
    'select tablename from pg_tables where schemaname = current_schema() order by tablename',
  );
  return rows.map(({ tablename }) => tablename).filter((name) => !SHARED_TABLES.includes(name));
}

/** The tables that have a row in which `text` occurs, in any column. By default, any row. */
async function listTablesContaining(text = '') {
  const tables = await listTables();
  const rows = await Promise.all(
    tables.map((name) => server.db({ t: name }).whereRaw('strpos(t::text, ?) > 0', [text]).first()),
  );
  return tables.filter((_name, index) => rows[index]);
}

beforeEach(async () => {
  await server.db.raw('truncate users cascade');
  family = await populateFamily(server);
  const { owner, playerId, ids } = family;
  await owner.post('/v1/assistant/messages', buildChatMessage(playerId)).expect(200);
  await owner
    .delete(`/v1/checklist-items/${ids['/v1/checklist-items']}`)
    .set('Idempotency-Key', randomUUID());
  server.clock.set('2027-01-15T02:00:00Z');
  await dispatchDueReminders(server.dependencies, ['email']);
});

it('starts from a family that has a row in every table', async () => {
  expect(await listTablesContaining()).toEqual(await listTables());
});

describe('deleting the owner', () => {
  beforeEach(() => family.owner.delete('/v1/me').expect(204));

  it("leaves rows only in the tables of the member's account", async () => {
    expect(await listTablesContaining()).toEqual(['families', 'memberships', 'sessions', 'users']);
  });

  it.each(['email', 'userId', 'familyId'])("leaves the owner's %s in no table", async (field) => {
    expect(await listTablesContaining(family.owner[field])).toEqual([]);
  });

  it("tells the owner's phones that the account was deleted", async () => {
    const { body } = await family.owner.get('/v1/sync').expect(401);

    expect(body.code).toBe('account_deleted');
  });

  it('gives the member a new empty family', async () => {
    const { account, changes } = await family.member.pull();

    expect([account.role, changes]).toEqual(['owner', {}]);
  });
});

it('does not report a revoked session as a deleted account', async () => {
  await family.owner.delete('/v1/auth/sessions/current').expect(204);

  expect((await family.owner.get('/v1/sync')).body.code).toBe('unauthorized');
});

describe('deleting a member', () => {
  it.each(['email', 'userId'])("leaves the member's %s in no table", async (field) => {
    const member = await server.signIn({ email: family.invite.email });
    await member.post('/v1/invites/accept', { code: family.invite.code }).expect(204);

    await member.delete('/v1/me').expect(204);

    expect(await listTablesContaining(member[field])).toEqual([]);
  });

  it.each([
    ['a member', () => {}],
    ['a former member', ({ member }) => member.delete('/v1/me/membership').expect(204)],
  ])('leaves the userId of %s in no change notice or cost agreement', async (_title, prepare) => {
    const { owner, member, tournamentId } = family;
    await server.setSubscription(owner, '2027-06-01T00:00:00Z');
    await member.patch(`/v1/tournaments/${tournamentId}`, { status: 'withdrawn' }).expect(200);
    await prepare(family);

    await member.delete('/v1/me').expect(204);

    expect(await listTablesContaining(member.userId)).toEqual([]);
  });

  it("changes only the owner's member list", async () => {
    const { cursor } = await family.owner.pull();

    await family.member.delete('/v1/me').expect(204);

    const { account, deletions } = await family.owner.pull(cursor);
    expect([account.members.length, deletions]).toEqual([1, {}]);
  });
});

describe('deleting a player', () => {
  beforeEach(() => family.owner.delete(`/v1/players/${family.playerId}`).expect(204));

  it("leaves rows only in the family's own tables", async () => {
    expect(await listTablesContaining()).toEqual([
      'calendar_feeds',
      'checklist_templates',
      'cost_agreements',
      'families',
      'idempotency_keys',
      'invites',
      'mail_usages',
      'memberships',
      'repayments',
      'sessions',
      'tombstones',
      'users',
    ]);
  });

  it("leaves the player's id only in a tombstone", async () => {
    expect(await listTablesContaining(family.playerId)).toEqual(['tombstones']);
  });
});
