import { getYear } from './dates.js';

/** @import { Expense, Tournament } from './types.js' */

/** @param {Tournament} tournament */
export function getTournamentSeason(tournament) {
  return getYear(tournament.startDate);
}

/**
 * An expense on a `tournament` is in that tournament's season, whenever it was paid.
 *
 * @param {Expense} expense
 * @param {Tournament} [tournament]
 */
export function getExpenseSeason(expense, tournament) {
  return tournament ? getTournamentSeason(tournament) : getYear(expense.date);
}

/**
 * Totals net of refunds, one per currency, in the order of `listTotals`.
 *
 * @param {Expense[]} expenses
 * @param {string} familyCurrency
 * @returns {{currency: string, cents: number}[]}
 */
export function sumByCurrency(expenses, familyCurrency) {
  const centsByCurrency = new Map();
  for (const { currency, amountCents, refundCents } of expenses) {
    centsByCurrency.set(currency, (centsByCurrency.get(currency) ?? 0) + amountCents - refundCents);
  }
  return listTotals(centsByCurrency, familyCurrency);
}

/**
 * @param {Map<string, number>} centsByCurrency
 * @returns {{currency: string, cents: number}[]} `familyCurrency` first, the others alphabetically.
 */
export function listTotals(centsByCurrency, familyCurrency) {
  const getSortKey = ({ currency }) => (currency === familyCurrency ? '' : currency);
  return [...centsByCurrency]
    .map(([currency, cents]) => ({ currency, cents }))
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}
