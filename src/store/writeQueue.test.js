import {
  buildChecklistItem,
  buildExpense,
  buildPlayer,
  buildTournament,
} from '../../dev/jest/builders';
import { createProblem } from '../../dev/jest/createFakeApi';
import { startTestStore } from '../../dev/jest/startTestStore';
import {
  buildCreate,
  buildDelete,
  buildUpdate,
  discardRejectedWrite,
  pullChanges,
  retryRejectedWrite,
  saveWrites,
  selectCollection,
  selectHasSyncFailed,
  selectIsOffline,
  selectIsWaitingToSync,
  selectPendingCount,
  selectRecord,
  selectRejectedWrites,
} from '.';

const player = buildPlayer();
const INVALID = createProblem(422, 'validation_failed');
const createExpense = (fields) =>
  buildCreate('expenses', buildExpense({ playerId: player.id, ...fields }));
const listAmounts = (expenses) => Object.values(expenses).map((expense) => expense.amountCents);

async function startStore() {
  const context = await startTestStore({ records: { players: [player] } });
  const { store } = context;
  return {
    ...context,
    select: (selector, ...args) => selector(store.getState(), ...args),
    async saveAndSync(writes, options) {
      await store.dispatch(saveWrites(writes, options));
      await store.dispatch(pullChanges());
    },
  };
}

describe('sending', () => {
  it('shows an offline write at once and marks it as waiting', async () => {
    const { services, saveAndSync, select } = await startStore();
    const write = createExpense();
    services.connectivity.emit(false);

    await saveAndSync([write]);

    expect(select(selectRecord, 'expenses', write.id)).toEqual(write.fields);
    expect(select(selectIsWaitingToSync, write.id)).toBe(true);
  });

  it('sends offline writes in order when the connection returns', async () => {
    const { api, services, store, saveAndSync, select } = await startStore();
    const create = createExpense({ amountCents: 5000 });
    services.connectivity.emit(false);
    await saveAndSync([create, buildUpdate('expenses', create.id, { amountCents: 3000 })]);

    services.connectivity.emit(true);
    await store.dispatch(pullChanges());

    expect(listAmounts(api.list('expenses'))).toEqual([3000]);
    expect(select(selectPendingCount)).toBe(0);
    expect(select(selectIsOffline)).toBe(false);
  });

  it('stores expenses of 50 and 30 once each when the first response is lost', async () => {
    const { api, store, saveAndSync, select } = await startStore();
    api.failNext('post', '/v1/expenses', 'lost_response');

    await saveAndSync([createExpense({ amountCents: 5000 }), createExpense({ amountCents: 3000 })]);
    await store.dispatch(pullChanges());

    expect(listAmounts(select(selectCollection, 'expenses'))).toEqual([5000, 3000]);
    expect(select(selectPendingCount)).toBe(0);
    expect(select(selectRejectedWrites)).toEqual([]);
  });

  it('repeats the idempotency key when a write times out twice', async () => {
    const { api, store, saveAndSync } = await startStore();
    const write = createExpense();
    api.failNext('post', '/v1/expenses', 'lost_response');
    api.failNext('post', '/v1/expenses', 'lost_response');

    await saveAndSync([write]);
    await store.dispatch(pullChanges());
    await store.dispatch(pullChanges());

    const posts = api.requests.filter(({ method }) => method === 'post');
    expect(posts.map(({ headers }) => headers['Idempotency-Key'])).toEqual(
      Array(3).fill(write.key),
    );
    expect(api.list('expenses')).toHaveLength(1);
  });

  it.each([429, 500, 503])('keeps a write after status %i and still pulls', async (status) => {
    const { api, saveAndSync, select } = await startStore();
    api.on('post', '/v1/expenses', () => Promise.reject(createProblem(status, 'temporary')));
    api.put('players', { ...player, name: 'Renamed' });

    await saveAndSync([createExpense()]);

    expect(select(selectPendingCount)).toBe(1);
    expect(select(selectHasSyncFailed)).toBe(true);
    expect(select(selectRecord, 'players', player.id).name).toBe('Renamed');
  });

  it('treats the deletion of a missing record as done', async () => {
    const { api, saveAndSync, select } = await startStore();
    api.failNext('delete', '/v1/players', createProblem(404, 'not_found'));

    await saveAndSync([buildDelete('players', player.id)]);

    expect(select(selectPendingCount)).toBe(0);
    expect(select(selectRejectedWrites)).toEqual([]);
  });
});

describe('rejection', () => {
  it('lists a rejected write and sends the later ones', async () => {
    const { api, saveAndSync, select } = await startStore();
    api.failNext('post', '/v1/expenses', INVALID);

    await saveAndSync([createExpense({ note: 'Lunch' }), createExpense({ amountCents: 3000 })]);

    expect(select(selectRejectedWrites)).toMatchObject([
      { write: { label: 'Lunch' }, problem: { code: 'validation_failed' } },
    ]);
    expect(listAmounts(api.list('expenses'))).toEqual([3000]);
  });

  it.each([
    { healthState: 'passes', checkHealth: () => ({}), rejectedCount: 1 },
    { healthState: 'fails', checkHealth: () => Promise.reject('timeout'), rejectedCount: 0 },
  ])(
    'rejects $rejectedCount writes after five 500s while the health check $healthState',
    async ({ checkHealth, rejectedCount }) => {
      const { api, store, saveAndSync, select } = await startStore();
      api.on('post', '/v1/expenses', () => Promise.reject(createProblem(500, 'internal_error')));
      api.on('get', '/health', checkHealth);

      await saveAndSync([createExpense()]);
      for (let retryCount = 0; retryCount < 4; retryCount += 1) {
        await store.dispatch(pullChanges());
      }

      expect(select(selectRejectedWrites)).toHaveLength(rejectedCount);
      expect(select(selectPendingCount)).toBe(1 - rejectedCount);
    },
  );

  async function rejectTournamentWithDependents() {
    const context = await startStore();
    const tournament = buildTournament({ playerId: player.id });
    const item = buildChecklistItem({ tournamentId: tournament.id });
    context.api.failNext('post', '/v1/tournaments', INVALID);
    await context.saveAndSync([
      buildCreate('tournaments', { ...tournament, checklistItems: [item] }),
      buildUpdate('tournaments', tournament.id, { name: 'Renamed' }),
      buildUpdate('checklistItems', item.id, { done: true }),
      createExpense({ tournamentId: tournament.id }),
    ]);
    return { ...context, rejected: context.select(selectRejectedWrites)[0] };
  }

  it('holds back the writes that depend on a rejected create', async () => {
    const { api, rejected } = await rejectTournamentWithDependents();

    expect(rejected.dependents.map((write) => write.collection)).toEqual([
      'checklistItems',
      'expenses',
    ]);
    expect(api.list('expenses')).toEqual([]);
  });

  it('merges later edits into a rejected create', async () => {
    const { rejected } = await rejectTournamentWithDependents();

    expect(rejected.write.fields.name).toBe('Renamed');
  });

  it('sends the dependents after a retried write', async () => {
    const { api, store, rejected, select } = await rejectTournamentWithDependents();

    await store.dispatch(retryRejectedWrite(rejected.write.key));
    await store.dispatch(pullChanges());

    expect(api.list('checklistItems')).toMatchObject([{ done: true }]);
    expect(api.list('expenses')).toHaveLength(1);
    expect(select(selectRejectedWrites)).toEqual([]);
  });

  it('sends nothing for a discarded write', async () => {
    const { api, store, rejected, select } = await rejectTournamentWithDependents();

    await store.dispatch(discardRejectedWrite(rejected.write.key));
    await store.dispatch(pullChanges());

    expect(api.list('tournaments')).toEqual([]);
    expect(select(selectRejectedWrites)).toEqual([]);
  });
});
