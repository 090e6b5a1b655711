import fc from 'fast-check';
import { expect, it } from 'vitest';
import { applyPurchasePatch, combinePurchasePatches, sumField } from './purchase.js';

const ID = 'purchase';
const maya = { id: ID, playerId: 'maya', tournamentId: null };
const leo = { id: 'leo-share', playerId: 'leo', tournamentId: null };
const noor = { id: 'noor-share', playerId: 'noor', tournamentId: null };

const applyPatches = (...patches) =>
  [{ amountCents: 10_001, currency: 'USD', shares: [maya, leo] }, ...patches].reduce(
    (shares, patch) => applyPurchasePatch(ID, shares, patch),
    [],
  );

it('has the latest amount, refund and players after any sequence of patches', () => {
  const patch = fc.record(
    {
      amountCents: fc.integer({ min: 1, max: 1_000_000 }),
      refundCents: fc.nat(1_000_000),
      currency: fc.constantFrom('USD', 'JPY'),
      shares: fc.shuffledSubarray([maya, leo, noor], { minLength: 1 }),
    },
    { requiredKeys: [] },
  );
  const listPlayerIds = (shares) => shares.map(({ playerId }) => playerId).sort();

  fc.assert(
    fc.property(fc.array(patch), (patches) => {
      const initial = { amountCents: 10_001, refundCents: 0, shares: [maya, leo] };
      const expected = Object.assign(initial, ...patches);

      const shares = applyPatches(...patches);

      expect(sumField(shares, 'amountCents')).toBe(expected.amountCents);
      expect(sumField(shares, 'refundCents')).toBe(expected.refundCents);
      expect(listPlayerIds(shares)).toEqual(listPlayerIds(expected.shares));
    }),
    { seed: 20270110 },
  );
});

it('gives an odd cent to the same share in any order of the shares', () => {
  const applyShares = (shares) => applyPatches({ amountCents: 302, shares });

  expect(applyShares([noor, leo, maya])).toEqual(applyShares([maya, leo, noor]));
});

it('keeps uneven shares when another field changes', () => {
  const [first, second] = applyPatches();
  const shares = [first, { ...second, amountCents: 100 }];

  expect(applyPurchasePatch(ID, shares, { note: 'Inn' })).toMatchObject([
    { amountCents: 5001 },
    { amountCents: 100 },
  ]);
});

it("leaves one share's refund with it when the amount changes", () => {
  const [first, second] = applyPatches();
  const shares = [first, { ...second, refundCents: 5000 }];

  expect(applyPurchasePatch(ID, shares, { amountCents: 12_000 })).toMatchObject([
    { refundCents: 0 },
    { refundCents: 5000 },
  ]);
});

it('divides the amount again for a currency without cents', () => {
  expect(applyPatches({ amountCents: 10_100 }, { currency: 'JPY' })).toMatchObject([
    { amountCents: 5100 },
    { amountCents: 5000 },
  ]);
});

it.each([
  [maya, null],
  [leo, ID],
])('keeps its ID when only the share of $playerId remains', (share, splitId) => {
  expect(applyPatches({ shares: [share] })).toMatchObject([{ id: share.id, splitId }]);
});

it("combines two patches without losing either one's tournament", () => {
  const patches = [
    { shareTournaments: [{ playerId: 'maya', tournamentId: 'desert' }] },
    { shareTournaments: [{ playerId: 'leo', tournamentId: 'harbor' }] },
  ];

  expect(applyPatches(combinePurchasePatches(...patches))).toEqual(applyPatches(...patches));
});
