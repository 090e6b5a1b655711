import { buildExpense, buildPlayer, buildTournament } from '../../../dev/jest/builders';
import { buildPurchaseWrites, listShareAmounts } from './purchase';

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

it('sends only the changed note, in one write', () => {
  expect(listWrites({ note: 'Inn' })).toEqual([['update', { note: 'Inn' }]]);
});

it.each([{ amountCents: 10_000 }, { refundCents: 500 }])(
  'sends only the change %j and the players that it includes, in one write',
  (fields) => {
    const playerIds = [maya.playerId, leo.playerId];

    expect(listWrites(fields)).toEqual([['update', { ...fields, playerIds }]]);
  },
);

it('sends only the remaining share when a sibling is removed', () => {
  expect(listWrites({}, { targets: [maya], savedShares })).toEqual([
    ['update', { shares: [{ ...maya, id: expense.id }] }],
  ]);
});

it("sends an added sibling's tournament only in the shares", () => {
  const [[, fields]] = listWrites({}, { targets: [maya, leo], savedShares: [expense] });

  expect(fields).toEqual({ shares: [maya, leo].map((target) => expect.objectContaining(target)) });
});

it("sends a share's new tournament without the players", () => {
  const movedLeo = { ...leo, tournamentId: buildTournament().id };

  expect(listWrites({}, { targets: [maya, movedLeo], savedShares })).toEqual([
    ['update', { shareTournaments: [movedLeo] }],
  ]);
});

it('gives the share the same ID on two phones that add the same sibling', () => {
  const getShareId = () =>
    listWrites({}, { targets: [maya, leo], savedShares: [expense] })[0][1].shares[1].id;

  expect(getShareId()).toBe(getShareId());
});

it.each([
  [10_001, [5001, 5000]],
  [10_003, [5001, 5002]],
])('previews an amount of %d in the order of the targets', (amountCents, expectedAmounts) => {
  const split = { targets: [leo, maya], savedShares };

  expect(listShareAmounts({ amountCents, currency: 'USD' }, split)).toEqual(expectedAmounts);
});
