import fc from 'fast-check';
import { buildTournament } from '../../../dev/jest/builders';
import { MAX_AMOUNT_CENTS } from '../../../server/src/domain/money.js';
import { buildShares, splitCents } from './expenseSplit';

const SEED = 20270110;

function assertForEverySplit(check) {
  const amounts = fc.integer({ min: 1, max: MAX_AMOUNT_CENTS });
  const shareCounts = fc.integer({ min: 1, max: 12 });
  fc.assert(
    fc.property(amounts, shareCounts, (cents, count) =>
      check(splitCents(cents, count, 'USD'), cents),
    ),
    { seed: SEED },
  );
}

describe('splitCents', () => {
  it('gives the odd cents to the first shares', () => {
    expect(splitCents(10_001, 3, 'USD')).toEqual([3334, 3334, 3333]);
  });

  it('splits yen into whole yen', () => {
    expect(splitCents(500_000, 3, 'JPY')).toEqual([166_700, 166_700, 166_600]);
  });

  it('returns shares that add up to the amount', () => {
    assertForEverySplit((shares, cents) => shares.reduce((sum, share) => sum + share) === cents);
  });

  it('returns shares that differ by at most one cent', () => {
    assertForEverySplit((shares) => Math.max(...shares) - Math.min(...shares) <= 1);
  });
});

describe('buildShares', () => {
  const tournament = buildTournament({ playerId: 'maya' });

  function getSiblingShare(siblingTournament) {
    const expense = { playerId: 'maya', tournamentId: tournament.id, amountCents: 5000 };
    const tournaments = { [tournament.id]: tournament, [siblingTournament.id]: siblingTournament };
    return buildShares(expense, ['leo'], tournaments)[1];
  }

  it("puts a sibling's share on their own entry in the same tournament", () => {
    const entry = buildTournament({ playerId: 'leo' });

    expect(getSiblingShare(entry)).toEqual({
      playerId: 'leo',
      tournamentId: entry.id,
      amountCents: 2500,
    });
  });

  it("leaves a sibling's share without a tournament when they play elsewhere", () => {
    const entry = buildTournament({ playerId: 'leo', name: 'Harbor Cup' });

    expect(getSiblingShare(entry).tournamentId).toBeNull();
  });
});
