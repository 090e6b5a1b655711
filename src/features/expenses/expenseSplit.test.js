import ISO_CURRENCIES from 'currency-codes/data';
import fc from 'fast-check';
import { buildTournament } from '../../../dev/jest/builders';
import { MAX_AMOUNT_CENTS } from '../../../server/src/domain/money.js';
import {
  getSmallestUnitCents,
  splitCents,
  splitRefund,
} from '../../../server/src/domain/moneySplit.js';
import { listShareTargets } from './expenseSplit';

const SEED = 20270110;

const sumCents = (amounts) => amounts.reduce((sum, cents) => sum + cents);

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

it('knows every ISO 4217 currency that has no minor unit', () => {
  // The pseudo-countries of metals and test codes start with "Zz".
  const currencies = ISO_CURRENCIES.filter(({ countries }) => !countries[0].startsWith('Zz'));

  expect(currencies.filter(({ code }) => getSmallestUnitCents(code) === 100)).toEqual(
    currencies.filter(({ digits }) => digits === 0),
  );
});

describe('splitCents', () => {
  it('gives the odd cents to the first shares', () => {
    expect(splitCents(10_001, 3, 'USD')).toEqual([3334, 3334, 3333]);
  });

  it('splits yen into whole yen', () => {
    expect(splitCents(500_000, 3, 'JPY')).toEqual([166_700, 166_700, 166_600]);
  });

  it('returns shares that add up to the amount', () => {
    assertForEverySplit((shares, cents) => sumCents(shares) === cents);
  });

  it('returns shares that differ by at most one cent', () => {
    assertForEverySplit((shares) => Math.max(...shares) - Math.min(...shares) <= 1);
  });
});

describe('splitRefund', () => {
  const cases = fc
    .tuple(
      fc.array(fc.integer({ min: 1, max: 8_000_000 }), { minLength: 1, maxLength: 12 }),
      fc.nat(),
    )
    .map(([amounts, seed]) => ({ amounts, refund: seed % (sumCents(amounts) + 1) }));

  function assertForEveryRefund(check) {
    fc.assert(
      fc.property(cases, fc.constantFrom('USD', 'JPY'), ({ amounts, refund }, currency) =>
        check(splitRefund(refund, amounts, currency), { amounts, refund }),
      ),
      { seed: SEED },
    );
  }

  it('returns parts that add up to the refund', () => {
    assertForEveryRefund((parts, { refund }) => sumCents(parts) === refund);
  });

  it('refunds no share more than its amount', () => {
    assertForEveryRefund((parts, { amounts }) =>
      parts.every((cents, index) => cents >= 0 && cents <= amounts[index]),
    );
  });
});

describe('listShareTargets', () => {
  const tournament = buildTournament({ playerId: 'maya' });

  function getSiblingTarget(entry, siblingTournamentIds = {}) {
    const values = {
      playerId: 'maya',
      tournamentId: tournament.id,
      siblingIds: ['leo'],
      siblingTournamentIds,
    };
    return listShareTargets(values, { [tournament.id]: tournament, [entry.id]: entry })[1];
  }

  it("puts a sibling's share on their own entry in the same tournament", () => {
    const entry = buildTournament({ playerId: 'leo' });

    expect(getSiblingTarget(entry)).toEqual({ playerId: 'leo', tournamentId: entry.id });
  });

  it("leaves a sibling's share without a tournament when they play elsewhere", () => {
    const entry = buildTournament({ playerId: 'leo', name: 'Harbor Cup' });

    expect(getSiblingTarget(entry).tournamentId).toBeNull();
  });

  it('keeps the choice of no tournament for a sibling', () => {
    const entry = buildTournament({ playerId: 'leo' });

    expect(getSiblingTarget(entry, { leo: null }).tournamentId).toBeNull();
  });
});
