import { buildExpense, buildPlayer } from '../../dev/jest/builders';
import { getWrittenExpenses } from './expenseOverlay';
import { applyChanges } from './overlay';
import { rejectWrite } from './queueRules';
import { buildCreate, buildDelete, buildUpdate, generateId } from './writes';

const [maya, leo] = [buildPlayer(), buildPlayer()];
const id = generateId();
const shares = [
  buildExpense({ id, playerId: maya.id, splitId: id, amountCents: 5000 }),
  buildExpense({ playerId: leo.id, splitId: id, amountCents: 5000 }),
];
const expenses = Object.fromEntries(shares.map((share) => [share.id, share]));
const creation = buildCreate('purchases', {
  id,
  amountCents: 8000,
  shares: shares.map((share) => ({ id: share.id, playerId: share.playerId, tournamentId: null })),
});
const newAmount = buildUpdate('purchases', id, { amountCents: 7000 });

const listAmounts = (records, writes) =>
  Object.values(applyChanges(records, getWrittenExpenses(records, writes))).map(
    ({ amountCents }) => amountCents,
  );

describe('while they are queued', () => {
  it.each([
    ['after', [buildDelete('players', leo.id), newAmount], [7000]],
    ['before', [newAmount, buildDelete('players', leo.id)], [3500]],
  ])("shows an amount that was saved %s a sibling's deletion", (_order, writes, expected) => {
    expect(listAmounts(expenses, writes)).toEqual(expected);
  });

  it('shows the pulled shares of a create that is still queued', () => {
    expect(listAmounts(expenses, [creation])).toEqual([5000, 5000]);
  });

  it('shows no update of a purchase that was deleted', () => {
    expect(listAmounts({}, [newAmount])).toEqual([]);
  });

  it('keeps the identity of a changed share when another write is queued', () => {
    const laterWrite = buildCreate('expenses', buildExpense({ playerId: maya.id }));

    expect(getWrittenExpenses(expenses, [newAmount, laterWrite])[id]).toBe(
      getWrittenExpenses(expenses, [newAmount])[id],
    );
  });
});

describe('after a rejection', () => {
  const reject = (...pending) =>
    rejectWrite({ pending, rejected: [] }, pending[0].key, { code: 'forbidden' }).rejected;

  it("holds a purchase back with a sibling's rejected create", () => {
    expect(reject(buildCreate('players', leo), creation)[0].dependents).toEqual([creation]);
  });

  it('merges a later edit into the rejected create', () => {
    expect(reject(creation, newAmount)).toMatchObject([
      { write: { fields: { amountCents: 7000 } }, dependents: [] },
    ]);
  });

  it("holds the refund of a sibling's share back with the rejected create", () => {
    const refund = buildUpdate('expenses', shares[1].id, { refundCents: 1000 });

    expect(reject(creation, refund)[0].dependents).toEqual([refund]);
  });

  it('removes an update of the expense that a later update of the purchase replaces', () => {
    expect(reject(buildUpdate('expenses', id, { amountCents: 9000 }), newAmount)).toEqual([]);
  });

  it("removes a split's amount that a later amount for one player replaces", () => {
    const fields = { amountCents: 9000, playerIds: [maya.id, leo.id] };

    expect(reject(buildUpdate('purchases', id, fields), newAmount)).toEqual([]);
  });

  it("keeps one player's tournament when a later update moves only the other's share", () => {
    const buildMove = (...players) =>
      buildUpdate('purchases', id, {
        shareTournaments: players.map((player) => ({ playerId: player.id, tournamentId: null })),
      });

    const [{ write }] = reject(buildMove(maya, leo), buildMove(maya));

    expect(write.fields).toEqual(buildMove(leo).fields);
  });

  it('holds an edit back with an expense that an earlier release queued', () => {
    expect(reject(buildCreate('expenses', shares[0]), newAmount)[0].dependents).toEqual([
      newAmount,
    ]);
  });
});
