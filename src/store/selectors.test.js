import {
  buildChecklistItem,
  buildExpense,
  buildPlayer,
  buildReminder,
  buildTournament,
} from '../../dev/jest/builders';
import { startTestStore } from '../../dev/jest/startTestStore';
import {
  buildCreate,
  buildDelete,
  buildUpdate,
  saveWrites,
  selectAccount,
  selectActivePlayerId,
  selectCollection,
  selectRecord,
  setActivePlayerId,
} from '.';

const player = buildPlayer({ allergies: ['milk', 'egg'] });
const sibling = buildPlayer({ name: 'Leo', createdAt: '2026-02-01T00:00:00.000Z' });
const tournament = buildTournament({ playerId: player.id });
const childFields = { playerId: player.id, tournamentId: tournament.id };
const [firstItem, secondItem] = [0, 1].map(() =>
  buildChecklistItem({ tournamentId: tournament.id }),
);
const expense = buildExpense(childFields);

async function startOffline() {
  const { api, account, store } = await startTestStore({
    records: {
      players: [sibling, player],
      tournaments: [tournament],
      checklistItems: [firstItem, secondItem],
      expenses: [expense],
      reminders: [buildReminder(childFields)],
    },
  });
  api.isReachable = false;
  return {
    account,
    store,
    save: (write) => store.dispatch(saveWrites([write])),
    select: (selector, ...args) => selector(store.getState(), ...args),
  };
}

it('applies allergy additions and removals', async () => {
  const { save, select } = await startOffline();

  await save(
    buildUpdate('players', player.id, { addAllergies: ['soy'], removeAllergies: ['milk'] }),
  );

  expect(select(selectRecord, 'players', player.id)).toEqual({
    ...player,
    allergies: ['egg', 'soy'],
  });
});

it("shows a pending tournament's checklist items", async () => {
  const { save, select } = await startOffline();
  const pending = buildTournament({ playerId: player.id });
  const item = buildChecklistItem({ tournamentId: pending.id });

  await save(buildCreate('tournaments', { ...pending, checklistItems: [item] }));

  expect(select(selectRecord, 'tournaments', pending.id)).toEqual(pending);
  expect(select(selectRecord, 'checklistItems', item.id)).toEqual(item);
});

it('hides everything under a deleted player', async () => {
  const { save, select } = await startOffline();

  await save(buildDelete('players', player.id));

  for (const collection of ['tournaments', 'checklistItems', 'expenses', 'reminders']) {
    expect(select(selectCollection, collection)).toEqual({});
  }
});

it('keeps the expenses of a deleted tournament, unassigned', async () => {
  const { save, select } = await startOffline();

  await save(buildDelete('tournaments', tournament.id));

  expect(select(selectRecord, 'expenses', expense.id)).toEqual({ ...expense, tournamentId: null });
});

it('applies settings writes to the account', async () => {
  const { account, save, select } = await startOffline();

  await save(buildUpdate('user', account.user.id, { notifyByEmail: false }));
  await save(buildUpdate('family', account.family.id, { currency: 'EUR' }));

  expect(select(selectAccount)).toMatchObject({
    user: { notifyByEmail: false },
    family: { currency: 'EUR' },
  });
});

it('keeps the identity of a pending record when another one changes', async () => {
  const { save, select } = await startOffline();
  await save(buildUpdate('checklistItems', firstItem.id, { done: true }));
  const record = select(selectRecord, 'checklistItems', firstItem.id);

  await save(buildUpdate('checklistItems', secondItem.id, { done: true }));

  expect(select(selectRecord, 'checklistItems', firstItem.id)).toBe(record);
});

it('keeps the identity of a collection when its parent changes', async () => {
  const { save, select } = await startOffline();
  await save(buildDelete('tournaments', tournament.id));
  const expenses = select(selectCollection, 'expenses');

  await save(buildUpdate('players', player.id, { name: 'Renamed' }));

  expect(select(selectCollection, 'expenses')).toBe(expenses);
});

it('falls back to the first player when the active one is deleted', async () => {
  const { save, select, store } = await startOffline();
  store.dispatch(setActivePlayerId(sibling.id));

  await save(buildDelete('players', sibling.id));

  expect(select(selectActivePlayerId)).toBe(player.id);
});
