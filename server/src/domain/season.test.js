import { expect, it } from 'vitest';
import { getExpenseSeason, sumByCurrency } from './season.js';

it('puts an expense without a tournament in the year of its date', () => {
  expect(getExpenseSeason({ date: '2027-01-01' })).toBe(2027);
});

it('puts a December fee in the season of its January tournament', () => {
  expect(getExpenseSeason({ date: '2026-12-15' }, { startDate: '2027-01-23' })).toBe(2027);
});

it('totals each currency net of refunds, the family’s first', () => {
  const expenses = [
    { currency: 'JPY', amountCents: 500000, refundCents: 0 },
    { currency: 'USD', amountCents: 5000, refundCents: 1000 },
    { currency: 'EUR', amountCents: 3000, refundCents: 0 },
    { currency: 'USD', amountCents: 2000, refundCents: 0 },
  ];
  expect(sumByCurrency(expenses, 'USD')).toEqual([
    { currency: 'USD', cents: 6000 },
    { currency: 'EUR', cents: 3000 },
    { currency: 'JPY', cents: 500000 },
  ]);
});
