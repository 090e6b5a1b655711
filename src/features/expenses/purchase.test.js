import { buildExpense, buildPlayer } from '../../../dev/jest/builders';
import { buildPurchaseWrites } from './purchase';

const [maya, leo] = [buildPlayer(), buildPlayer()].map(({ id }) => ({
  playerId: id,
  tournamentId: null,
}));
const expense = buildExpense({ ...maya, amountCents: 10_001 });
const savedShares = [
  { ...expense, splitId: expense.id, amountCents: 5000 },
  buildExpense({ ...leo, splitId: expense.id, amountCents: 5001 }),
];

function listWrites(fields, split = { targets: [maya, leo], savedShares }) {
  return buildPurchaseWrites({ ...expense, ...fields }, split).map((write) => [
    write.type,
    write.fields,
  ]);
}

it('writes nothing for an unchanged purchase, wherever its odd cent is', () => {
  expect(listWrites({})).toEqual([]);
});

it('sends only the changed field, to every share', () => {
  expect(listWrites({ note: 'Inn' })).toEqual([
    ['update', { note: 'Inn' }],
    ['update', { note: 'Inn' }],
  ]);
});

it('sends a new amount to a share whose own amount stays the same', () => {
  expect(listWrites({ amountCents: 10_000 })).toEqual([
    ['update', { amountCents: 5000 }],
    ['update', { amountCents: 5000 }],
  ]);
});

it("gives a removed sibling's share back to the others", () => {
  expect(listWrites({}, { targets: [maya], savedShares })).toEqual([
    ['update', { amountCents: 10_001 }],
    ['delete', {}],
  ]);
});

it('leaves a refund of one share with that share', () => {
  const shares = [{ ...savedShares[0], refundCents: 5000 }, savedShares[1]];

  expect(listWrites({ refundCents: 5000 }, { targets: [maya, leo], savedShares: shares })).toEqual(
    [],
  );
});

it('links the shares when a saved expense is split', () => {
  expect(listWrites({}, { targets: [maya, leo], savedShares: [expense] })).toMatchObject([
    ['update', { splitId: expense.id, amountCents: 5001 }],
    ['create', { splitId: expense.id, amountCents: 5000, playerId: leo.playerId }],
  ]);
});

it('gives the share the same ID on two phones that add the same sibling', () => {
  const getShareId = () =>
    listWrites({}, { targets: [maya, leo], savedShares: [expense] })[1][1].id;

  expect(getShareId()).toBe(getShareId());
});
