import { getUnitCents } from '../../../server/src/domain/moneySplit.js';
import { listTotals } from '../../../server/src/domain/season.js';
import { getOtherPayer, getPayerPercent } from '../../../server/src/domain/sharedCosts.js';
import { listRecords } from '../../store';
import { compareKeys } from '../../utils/compareKeys';
import { groupBy } from '../../utils/groupBy';
import { getMonth } from '../../utils/months';
import { mergeShares } from '../expenses/purchase';

/** @import { Expense, Payer, Repayment } from '../../api/types' */

/**
 * A shared purchase or a repayment: either way, `payer` is owed `owedCents` more by the other.
 *
 * @typedef {object} LedgerEntry
 * @property {string} id
 * @property {string} date
 * @property {string} currency
 * @property {Payer} payer
 * @property {number} owedCents
 * @property {boolean} isSettled Set by `groupByMonth`.
 * @property {Expense} [purchase] With the amount and the refund of all its `shares`.
 * @property {Expense[]} [shares]
 * @property {Repayment} [repayment]
 *
 * @typedef {{currency: string, cents: number}} Balance Positive when the payer is owed money.
 */

/** The other payer's part of what is left after the refund. It is rounded down. */
function getOwedCents(purchase) {
  const netCents = purchase.amountCents - purchase.refundCents;
  const unitCents = getUnitCents([netCents], purchase.currency);
  const percent = getPayerPercent(purchase, getOtherPayer(purchase.payer));
  return Math.floor(((netCents / unitCents) * percent) / 100) * unitCents;
}

// Shares are rounded together, so that a split between players never changes the balance.
function groupByPurchase(expenses) {
  const splits = groupBy(
    expenses.filter(({ splitId }) => splitId),
    (share) => `${share.splitId} ${share.payer} ${share.firstPayerPercent} ${share.currency}`,
  );
  return [
    ...expenses.filter(({ splitId }) => !splitId).map((expense) => [expense]),
    ...splits.values(),
  ];
}

function toPurchaseEntry(shares) {
  const purchase = shares.length > 1 ? mergeShares(shares) : shares[0];
  const { id, date, currency, payer } = purchase;
  const owedCents = getOwedCents(purchase);
  return { id, date, currency, payer, owedCents, isSettled: false, purchase, shares };
}

function toRepaymentEntry(repayment) {
  const { id, date, currency, fromPayer, amountCents } = repayment;
  return {
    id,
    date,
    currency,
    payer: fromPayer,
    owedCents: amountCents,
    isSettled: false,
    repayment,
  };
}

/**
 * Everything that the balance is made of, in no particular order.
 *
 * @param {Record<string, Expense>} expenses
 * @param {Record<string, Repayment>} repayments
 * @returns {LedgerEntry[]}
 */
export function listLedgerEntries(expenses, repayments) {
  const sharedExpenses = listRecords(expenses).filter(
    ({ firstPayerPercent }) => firstPayerPercent !== null,
  );
  return [
    ...groupByPurchase(sharedExpenses).map(toPurchaseEntry),
    ...listRecords(repayments).map(toRepaymentEntry),
  ];
}

/** @type {(entry: LedgerEntry, payer: Payer) => number} */
export const getBalanceChange = (entry, payer) =>
  entry.payer === payer ? entry.owedCents : -entry.owedCents;

/**
 * The balances of `payer` that are not zero, `familyCurrency` first.
 *
 * @param {LedgerEntry[]} entries
 * @param {Payer} payer
 * @returns {Balance[]}
 */
export function listBalances(entries, payer, familyCurrency) {
  const centsByCurrency = new Map();
  for (const entry of entries) {
    const previousCents = centsByCurrency.get(entry.currency) ?? 0;
    centsByCurrency.set(entry.currency, previousCents + getBalanceChange(entry, payer));
  }
  return listTotals(centsByCurrency, familyCurrency).filter(({ cents }) => cents !== 0);
}

// A day's repayments follow its purchases, which they usually settle.
const compareOldestFirst = (first, second) =>
  compareKeys(first.date, second.date) ||
  Boolean(first.repayment) - Boolean(second.repayment) ||
  compareKeys(first.id, second.id);

/**
 * Groups `entries` by month, the months and their entries newest first. An entry that leaves its
 * currency's balance at zero has `isSettled` set.
 *
 * @param {LedgerEntry[]} entries
 * @returns {{month: string, entries: LedgerEntry[]}[]}
 */
export function groupByMonth(entries) {
  const centsByCurrency = {};
  function applyEntry(entry) {
    const cents = (centsByCurrency[entry.currency] ?? 0) + getBalanceChange(entry, 'first');
    centsByCurrency[entry.currency] = cents;
    return cents === 0 ? { ...entry, isSettled: true } : entry;
  }
  // Sorting each month by itself takes a third of the comparisons of sorting ten seasons.
  const entriesByMonth = groupBy(entries, ({ date }) => getMonth(date));
  return [...entriesByMonth.keys()]
    .sort()
    .map((month) => ({
      month,
      entries: entriesByMonth.get(month).sort(compareOldestFirst).map(applyEntry).reverse(),
    }))
    .reverse();
}
