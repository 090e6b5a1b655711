import fc from 'fast-check';
import { buildExpense, buildTournament } from '../../../dev/jest/builders';
import { MAX_AMOUNT_CENTS } from '../../../server/src/domain/money.js';
import { ENUMS } from '../../api/generated/constants';
import { getCents, listSeasons, summarizeSeason } from './seasonSummary';

const SEED = 20270110;
const CURRENCIES = ['USD', 'EUR', 'JPY'];
const PLAYER_IDS = ['maya', 'leo'];
const SEASONS = [2026, 2027, 2028];
const DATES = ['2026-12-31', '2027-01-01', '2027-06-11', '2027-12-31', '2028-01-01'];
const TOURNAMENTS = PLAYER_IDS.flatMap((playerId) =>
  DATES.map((startDate) => buildTournament({ playerId, startDate, endDate: '2028-01-02' })),
);

const indexById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
const buildRecords = (expenses, tournaments) => ({
  expenses: indexById(expenses),
  tournaments: indexById(tournaments),
});
const summarize = (expenses, filter, tournaments = TOURNAMENTS) =>
  summarizeSeason(buildRecords(expenses, tournaments), filter, 'USD');

describe('in every currency', () => {
  const expenseArbitrary = fc
    .record({
      tournament: fc.constantFrom(...TOURNAMENTS),
      isUnassigned: fc.boolean(),
      amountCents: fc.integer({ min: 1, max: MAX_AMOUNT_CENTS }),
      refundPercent: fc.constantFrom(0, 33, 100),
      currency: fc.constantFrom(...CURRENCIES),
      category: fc.constantFrom(...ENUMS.Expense.category),
      date: fc.constantFrom(...DATES),
    })
    .map(({ tournament, isUnassigned, refundPercent, ...fields }) =>
      buildExpense({
        ...fields,
        playerId: tournament.playerId,
        tournamentId: isUnassigned ? null : tournament.id,
        refundCents: Math.floor((fields.amountCents * refundPercent) / 100),
      }),
    );
  const filter = { playerId: 'maya', season: 2027 };

  const assertForAnyExpenses = (check) =>
    fc.assert(fc.property(fc.array(expenseArbitrary, { maxLength: 80, size: 'max' }), check), {
      seed: SEED,
    });

  const sumGroups = (parts) =>
    CURRENCIES.map((currency) =>
      parts.reduce((sum, { totals }) => sum + getCents(totals, currency), 0),
    );

  it('the category totals add up to the season total', () => {
    assertForAnyExpenses((expenses) => {
      const summary = summarize(expenses, filter);

      expect(sumGroups(summary.categories)).toEqual(sumGroups([summary]));
    });
  });

  it('the tournament totals and the unassigned expenses add up to the season total', () => {
    assertForAnyExpenses((expenses) => {
      const summary = summarize(expenses, filter);

      expect(sumGroups([...summary.tournaments, summary.unassigned])).toEqual(sumGroups([summary]));
    });
  });

  it("the players' totals add up to the all-players total", () => {
    assertForAnyExpenses((expenses) => {
      const summaries = PLAYER_IDS.map((playerId) =>
        summarize(expenses, { playerId, season: 2027 }),
      );

      expect(sumGroups(summaries)).toEqual(sumGroups([summarize(expenses, { season: 2027 })]));
    });
  });

  it('the seasons count every expense once, net of its refund', () => {
    assertForAnyExpenses((expenses) => {
      const netAmounts = expenses.map(({ currency, amountCents, refundCents }) => ({
        totals: [{ currency, cents: amountCents - refundCents }],
      }));

      expect(sumGroups(SEASONS.map((season) => summarize(expenses, { season })))).toEqual(
        sumGroups(netAmounts),
      );
    });
  });
});

it("counts a December fee in its January tournament's season", () => {
  const tournament = buildTournament({ startDate: '2027-01-23' });
  const fee = buildExpense({ tournamentId: tournament.id, date: '2026-12-15' });

  expect(summarize([fee], { season: 2027 }, [tournament]).totals).toEqual([
    { currency: 'USD', cents: 5000 },
  ]);
});

it('keeps the cost of a withdrawn tournament but does not count it as played', () => {
  const tournament = buildTournament({ status: 'withdrawn' });
  const fee = buildExpense({ tournamentId: tournament.id });

  expect(summarize([fee], { season: 2027 }, [tournament])).toMatchObject({
    tournamentCount: 0,
    totals: [{ cents: 5000 }],
  });
});

it('lists tournaments with expenses before those without', () => {
  const paid = buildTournament({ startDate: '2027-01-23' });
  const unpaid = buildTournament({ startDate: '2027-06-11' });

  const summary = summarize([buildExpense({ tournamentId: paid.id })], { season: 2027 }, [
    unpaid,
    paid,
  ]);

  expect(summary.tournaments.map(({ tournament }) => tournament)).toEqual([paid, unpaid]);
});

it('lists each season once, newest first', () => {
  const records = buildRecords([buildExpense({ date: '2024-05-01' })], [buildTournament()]);

  expect(listSeasons(records, [2027, 2028])).toEqual([2028, 2027, 2024]);
});
