import { buildExpense, buildRepayment } from '../../../dev/jest/builders';
import { groupByMonth, listBalances, listLedgerEntries } from './ledger';

const indexById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
const buildShared = (fields) => buildExpense({ payer: 'first', firstPayerPercent: 50, ...fields });
const listEntries = (expenses, repayments = []) =>
  listLedgerEntries(indexById(expenses), indexById(repayments));
const listFirstBalances = (...records) => listBalances(listEntries(...records), 'first', 'USD');

it.each([
  ["is owed the other's percentage", { amountCents: 46_800, firstPayerPercent: 60 }, 18_720],
  [
    'owes their own percentage',
    { amountCents: 9000, firstPayerPercent: 60, payer: 'second' },
    -5400,
  ],
  ['bears the odd cent when they paid', { amountCents: 101 }, 50],
  ['is spared the odd cent when the other paid', { amountCents: 101, payer: 'second' }, -50],
  ['bears the odd yen when they paid', { amountCents: 10_100, currency: 'JPY' }, 5000],
  ['is owed less after a refund', { amountCents: 1000, refundCents: 400 }, 300],
])('the first payer %s', (_title, fields, expectedCents) => {
  expect(listFirstBalances([buildShared(fields)])).toMatchObject([{ cents: expectedCents }]);
});

it('leaves out an expense that is not shared', () => {
  expect(listEntries([buildShared({ firstPayerPercent: null })])).toEqual([]);
});

it('rounds the shares of a split once', () => {
  const shares = [101, 101].map((amountCents) => buildShared({ amountCents, splitId: 'split' }));

  expect(listFirstBalances(shares)).toMatchObject([{ cents: 101 }]);
});

it('does not settle one currency with another', () => {
  const repayment = buildRepayment({ amountCents: 2500, currency: 'EUR' });

  expect(listFirstBalances([buildShared({ amountCents: 5000 })], [repayment])).toEqual([
    { currency: 'USD', cents: 2500 },
    { currency: 'EUR', cents: -2500 },
  ]);
});

it('marks the repayment that settles the same day’s expense', () => {
  const date = '2027-05-31';
  const repayment = buildRepayment({ amountCents: 2500, date });

  const [{ entries }] = groupByMonth(listEntries([buildShared({ date })], [repayment]));

  expect(entries).toMatchObject([{ repayment, isSettled: true }, { isSettled: false }]);
});

it('lists the newest month first', () => {
  const expenses = ['2026-12-31', '2027-01-01'].map((date) => buildShared({ date }));

  expect(groupByMonth(listEntries(expenses)).map(({ month }) => month)).toEqual([
    '2027-01',
    '2026-12',
  ]);
});
