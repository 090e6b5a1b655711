import { buildBudget } from '../../../dev/jest/builders';
import { getBudgetStatus } from './budgetRules';

const budget = buildBudget({ amountCents: 100_000, currency: 'USD' });

it.each([
  [25_050, '$749.50 left of $1,000', false],
  [100_000, '$0 left of $1,000', false],
  [100_001, '$0.01 over $1,000', true],
])('describes spending of %d cents as "%s"', (cents, text, isOverBudget) => {
  expect(getBudgetStatus(budget, [{ currency: 'USD', cents }])).toMatchObject({
    text,
    isOverBudget,
  });
});

it('does not count another currency against the budget', () => {
  expect(getBudgetStatus(budget, [{ currency: 'EUR', cents: 25_000 }])).toMatchObject({
    text: '$1,000 left of $1,000',
    hasOtherCurrencies: true,
  });
});
