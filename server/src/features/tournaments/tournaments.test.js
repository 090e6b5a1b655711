import { beforeEach, describe, expect, it } from 'vitest';
import { buildChecklistItem, buildPlayer, buildTournament } from '../../../test/builders.js';
import { useTestServer } from '../../../test/useTestServer.js';

const server = useTestServer();
let owner;
let playerId;

beforeEach(async () => {
  owner = await server.signIn();
  ({ id: playerId } = await owner.create('/v1/players', buildPlayer()));
});

function createTournament(fields) {
  return owner.create('/v1/tournaments', buildTournament({ playerId, ...fields }));
}

async function listChecklistItems() {
  return (await owner.get('/v1/checklist-items')).body;
}

describe('creating a tournament', () => {
  it("defaults to planned, in the family's time zone", async () => {
    expect(await createTournament()).toMatchObject({
      status: 'planned',
      timezone: 'America/Los_Angeles',
    });
  });

  it('returns a deadline with an offset as UTC', async () => {
    const tournament = await createTournament({ entryDeadline: '2027-01-14T11:59:00-05:00' });

    expect(tournament.entryDeadline).toBe('2027-01-14T16:59:00.000Z');
  });

  it('creates the 11 default checklist items', async () => {
    await createTournament();

    expect(await listChecklistItems()).toHaveLength(11);
  });

  it("adds the family's templates to the default checklist", async () => {
    await owner.create('/v1/checklist-templates', buildChecklistItem({ label: 'Sunscreen' }));

    await createTournament();

    const labels = (await listChecklistItems()).map(({ label }) => label);
    expect(labels).toHaveLength(12);
    expect(labels).toContain('Sunscreen');
  });

  it('skips a template that repeats a default item', async () => {
    await owner.create('/v1/checklist-templates', buildChecklistItem({ label: 'Shoes' }));

    await createTournament();

    expect(await listChecklistItems()).toHaveLength(11);
  });

  it('checks "Entry submitted" in the default list of an entered tournament', async () => {
    await createTournament({ status: 'entered' });

    const doneItems = (await listChecklistItems()).filter(({ done }) => done);
    expect(doneItems).toMatchObject([{ label: 'Entry submitted' }]);
  });

  it('keeps a checked item that a second phone creates again', async () => {
    const item = buildChecklistItem({ done: true });
    const { id: tournamentId } = await createTournament({ checklistItems: [item] });

    await owner.create('/v1/checklist-items', { ...item, tournamentId, done: false });

    expect(await listChecklistItems()).toMatchObject([item]);
  });

  it('accepts an entry deadline after the end date, which release 1.0.0 could queue', async () => {
    const entryDeadline = '2030-02-28T20:00:00.000Z';

    expect(await createTournament({ entryDeadline })).toMatchObject({ entryDeadline });
  });

  it('stores the carried checklist items instead of the default ones', async () => {
    const item = buildChecklistItem();

    const tournament = await createTournament({ checklistItems: [item] });

    expect(await listChecklistItems()).toMatchObject([{ ...item, tournamentId: tournament.id }]);
  });

  it('stores nothing when a carried checklist item is invalid', async () => {
    const checklistItems = [buildChecklistItem({ label: ' ' })];

    await owner.post('/v1/tournaments', buildTournament({ playerId, checklistItems })).expect(422);

    expect((await owner.get('/v1/tournaments')).body).toEqual([]);
  });
});

describe('updating a tournament', () => {
  it('validates the merged record', async () => {
    const { id } = await createTournament();

    const response = await owner.patch(`/v1/tournaments/${id}`, { endDate: '2027-01-22' });

    expect(response.status).toBe(422);
    expect(response.body.errors).toMatchObject([{ field: 'endDate', code: 'before_start' }]);
  });

  it('does not restore a deleted checklist item', async () => {
    const { id } = await createTournament();
    const [item] = await listChecklistItems();
    await owner.delete(`/v1/checklist-items/${item.id}`).expect(204);

    await owner.patch(`/v1/tournaments/${id}`, { notes: 'Bring a chair' }).expect(200);

    expect(await listChecklistItems()).toHaveLength(10);
  });

  it('rejects a change of player', async () => {
    const { id } = await createTournament();
    const sibling = await owner.create('/v1/players', buildPlayer());

    const response = await owner.patch(`/v1/tournaments/${id}`, { playerId: sibling.id });

    expect(response.body.errors).toMatchObject([{ field: 'playerId', code: 'immutable' }]);
  });
});
