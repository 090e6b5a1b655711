import { getPayerName, getPayerPercent, PAYERS } from '../../../server/src/domain/sharedCosts.js';
import { formatDateRange } from '../../utils/dates';
import { joinDetails } from '../../utils/joinDetails';
import { formatMoney } from '../../utils/money';
import { toOptions } from '../../utils/toOptions';
import { STATUS_LABELS } from '../tournaments/tournamentLabels';

/** @import { Expense, Tournament } from '../../api/types' */

export const CATEGORY_LABELS = {
  entry_fee: 'Entry fee',
  travel: 'Travel',
  equipment: 'Equipment',
  coaching: 'Coaching',
  food: 'Food',
  other: 'Other',
};

export const CATEGORY_ICONS = {
  entry_fee: 'ticket-confirmation-outline',
  travel: 'bag-suitcase-outline',
  equipment: 'tennis',
  coaching: 'whistle-outline',
  food: 'silverware-fork-knife',
  other: 'receipt-text-outline',
};

export const CATEGORY_OPTIONS = toOptions(CATEGORY_LABELS);

/** `$80 + €30`, from the result of `sumByCurrency`. */
export function formatTotals(totals, familyCurrency, separator = ' + ') {
  return totals.length === 0
    ? formatMoney(0, familyCurrency)
    : totals.map(({ cents, currency }) => formatMoney(cents, currency)).join(separator);
}

/** One currency a line, for the narrow amount column of a row. */
export const formatRowTotals = (totals, familyCurrency) =>
  formatTotals(totals, familyCurrency, '\n+ ');

/**
 * `Jan 23–25 · Tucson, AZ`.
 *
 * @param {Tournament} tournament
 */
export function describeTournament({ startDate, endDate, city, status }) {
  return joinDetails([
    formatDateRange(startDate, endDate),
    city,
    status === 'withdrawn' && STATUS_LABELS.withdrawn,
  ]);
}

/** @param {Expense} expense */
export function describeRefund({ amountCents, refundCents, currency }) {
  const refundText = formatMoney(refundCents, currency);
  return refundCents === amountCents
    ? `${refundText} refunded in full`
    : `${refundText} of ${formatMoney(amountCents, currency)} refunded`;
}

const MAX_TITLE_LENGTH = 60;

/** Shortens a note to the title of a row. */
export function summarizeNote(note) {
  const characters = [...note.replace(/\s+/g, ' ')];
  const title = characters.slice(0, MAX_TITLE_LENGTH).join('');
  return characters.length > MAX_TITLE_LENGTH ? `${title.trimEnd()}…` : title;
}

export const formatPercent = (percent) => `${percent}%`;

/** For a rejected write, which may outlive the `agreement` that names its payer. */
export const formatPayer = (payer, { agreement }) =>
  agreement ? getPayerName(agreement, payer) : `The ${payer} payer`;

/** `Dana 60%, Sam 40%`, for a rejected write. */
export const formatSharing = (firstPayerPercent, context) =>
  PAYERS.map(
    (payer) => `${formatPayer(payer, context)} ${getPayerPercent({ firstPayerPercent }, payer)}%`,
  ).join(', ');
