import {
  getOtherPayer,
  getPayerName,
  getPayerPercent,
} from '../../../server/src/domain/sharedCosts.js';
import { getDateParts } from '../../utils/dates';
import { formatExactMoney } from '../../utils/money';
import { formatMonth, getMonth, getMonthParts } from '../../utils/months';
import { groupByMonth, listBalances } from './ledger';
import {
  describeBalances,
  describePayment,
  describeRepayment,
  formatPlayerNames,
  getPurchaseTitle,
} from './ledgerText';

const ROUNDING_NOTE = 'Shares are rounded down, so an odd cent falls to whoever paid.';

function formatDay(date) {
  const { monthName, day } = getDateParts(date);
  return `${monthName} ${day}`;
}

function describeEntry(
  { date, currency, payer, owedCents, purchase, shares, repayment },
  viewpoint,
  players,
) {
  const owedText = formatExactMoney(owedCents, currency);
  if (repayment) {
    const note = repayment.note && ` (${repayment.note})`;
    return `${formatDay(date)}: ${describeRepayment(viewpoint, payer)} ${owedText}${note}`;
  }
  const debtor = getOtherPayer(payer);
  const debtorName = getPayerName(viewpoint.agreement, debtor);
  return [
    `${formatDay(date)}: ${getPurchaseTitle(purchase)} (${formatPlayerNames(players, shares)})`,
    `${describePayment(viewpoint, purchase)}. ${debtorName}’s ${getPayerPercent(purchase, debtor)}% is ${owedText}.`,
  ].join('\n');
}

/**
 * A month's statement as plain text. It names both payers and shows every step from the opening
 * balance to the closing one, so that it can be checked without the app.
 *
 * @param {import('./ledger').LedgerEntry[]} entries Those of every month.
 * @param {{month: string, agreement: object, players: object, familyCurrency: string}} options
 * @returns {{title: string, message: string}}
 */
export function buildStatement(entries, { month, agreement, players, familyCurrency }) {
  const viewpoint = { agreement, payer: 'first', isUser: false };
  const describeTotal = (included) =>
    describeBalances(viewpoint, listBalances(included, viewpoint.payer, familyCurrency));
  const earlierEntries = entries.filter(({ date }) => getMonth(date) < month);
  const monthEntries = groupByMonth(entries.filter(({ date }) => getMonth(date) === month))
    .flatMap((group) => group.entries)
    .reverse();
  const { monthName } = getMonthParts(month);
  const title = `Shared tennis costs, ${formatMonth(month)}`;
  const paragraphs = [
    title,
    `Before ${monthName}: ${describeTotal(earlierEntries)}`,
    ...monthEntries.map((entry) => describeEntry(entry, viewpoint, players)),
    `Including ${monthName}: ${describeTotal([...earlierEntries, ...monthEntries])}`,
    ROUNDING_NOTE,
  ];
  return { title, message: paragraphs.join('\n\n') };
}
