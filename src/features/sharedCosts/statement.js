import {
  getOtherPayer,
  getPayerName,
  getPayerPercent,
} from '../../../server/src/domain/sharedCosts.js';
import { getDateParts } from '../../utils/dates';
import { formatExactMoney, formatMoney } from '../../utils/money';
import { formatMonth, getMonth, getMonthParts } from '../../utils/months';
import { getBalanceChange, groupByMonth, listBalances } from './ledger';
import {
  describeBalances,
  describePayment,
  describeRepayment,
  formatPlayerNames,
  getPurchaseTitle,
} from './ledgerText';

const NOTES = [
  'Shares are rounded down, so an odd cent falls to whoever paid.',
  'A refund or a correction counts in the month of its expense, so it can change the balance of an earlier statement.',
].join(' ');

function formatDay(date) {
  const { monthName, day } = getDateParts(date);
  return `${monthName} ${day}`;
}

function describeEntry(
  { date, currency, payer, owedCents, purchase, shares, repayment },
  viewpoint,
  { players, tournaments },
) {
  const owedText = formatExactMoney(owedCents, currency);
  if (repayment) {
    const note = repayment.note && ` (${repayment.note})`;
    return `${formatDay(date)}: ${describeRepayment(viewpoint, payer)} ${owedText}${note}`;
  }
  const debtor = getOtherPayer(payer);
  const debtorName = getPayerName(viewpoint.agreement, debtor);
  const netText = formatMoney(purchase.amountCents - purchase.refundCents, currency);
  const percentText = `${getPayerPercent(purchase, debtor)}%`;
  const shareText = purchase.refundCents > 0 ? `${percentText} of ${netText}` : percentText;
  return [
    `${formatDay(date)}: ${getPurchaseTitle(purchase, tournaments)} (${formatPlayerNames(players, shares)})`,
    `${describePayment(viewpoint, purchase)}. ${debtorName}’s ${shareText} is ${owedText}.`,
  ].join('\n');
}

/** Describes each of `entries` with the balance that it leaves in its currency. */
function describeSteps(entries, openingBalances, viewpoint, records) {
  const centsByCurrency = new Map(openingBalances.map(({ currency, cents }) => [currency, cents]));
  return entries.map((entry) => {
    const { currency } = entry;
    const cents = (centsByCurrency.get(currency) ?? 0) + getBalanceChange(entry, viewpoint.payer);
    centsByCurrency.set(currency, cents);
    const balanceText =
      cents === 0
        ? `Settled up in ${currency}`
        : describeBalances(viewpoint, [{ currency, cents }]);
    return `${describeEntry(entry, viewpoint, records)}\n→ ${balanceText}`;
  });
}

/**
 * A month's statement as plain text. It names both payers and shows every step from the opening
 * balance to the closing one, so that it can be checked without the app.
 *
 * @param {import('./ledger').LedgerEntry[]} entries Those of every month.
 * @param {{month: string, agreement: object, players: object, tournaments: object, familyCurrency: string}} options
 * @returns {{title: string, message: string}}
 */
export function buildStatement(
  entries,
  { month, agreement, players, tournaments, familyCurrency },
) {
  const viewpoint = { agreement, payer: 'first', isUser: false };
  const sumEntries = (included) => listBalances(included, viewpoint.payer, familyCurrency);
  const openingBalances = sumEntries(entries.filter(({ date }) => getMonth(date) < month));
  const closingBalances = sumEntries(entries.filter(({ date }) => getMonth(date) <= month));
  const monthEntries = groupByMonth(entries.filter(({ date }) => getMonth(date) === month))
    .flatMap((group) => group.entries)
    .reverse();
  const { monthName } = getMonthParts(month);
  const title = `Shared tennis costs, ${formatMonth(month)}`;
  const paragraphs = [
    title,
    `Before ${monthName}: ${describeBalances(viewpoint, openingBalances)}`,
    ...describeSteps(monthEntries, openingBalances, viewpoint, { players, tournaments }),
    `Including ${monthName}: ${describeBalances(viewpoint, closingBalances)}`,
    NOTES,
  ];
  return { title, message: paragraphs.join('\n\n') };
}
