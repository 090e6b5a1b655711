import { v5 as deriveId } from 'uuid';
import { parseAmount } from '../../../server/src/domain/money.js';
import { formatMoney } from '../../utils/money';
import { toAmountText } from '../expenses/amountRules';
import { getCents } from './seasonSummary';

/** @import { Budget } from '../../api/types' */

/** Derived, so that two phones that set the same budget offline write one record. */
export const getBudgetId = (playerId, season) => deriveId(String(season), playerId);

/**
 * Only spending in the budget's own currency counts against it.
 *
 * @param {Budget} budget
 */
export function getBudgetStatus({ amountCents, currency }, totals) {
  const spentCents = getCents(totals, currency);
  const isOverBudget = spentCents > amountCents;
  const difference = formatMoney(Math.abs(amountCents - spentCents), currency);
  return {
    isOverBudget,
    hasOtherCurrencies: totals.some((total) => total.currency !== currency),
    text: `${difference} ${isOverBudget ? 'over' : 'left of'} ${formatMoney(amountCents, currency)}`,
  };
}

export function toBudgetValues(budget, familyCurrency) {
  return {
    amount: budget ? toAmountText(budget.amountCents) : '',
    currency: budget?.currency ?? familyCurrency,
  };
}

export const toBudgetFields = ({ amount, currency }) => ({
  amountCents: parseAmount(amount).cents,
  currency,
});
