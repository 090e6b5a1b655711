import { findHeaderCurrencyLabel, listCurrencies } from '../cells/amounts.js';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD'];

/**
 * The currency of the amount in `field`, whose cell carries `amountLabel`, such as "$" or null.
 *
 * @param {import('./rowReader.js').RowReader} row
 * @returns {{currency?: string, errorCode?: string}}
 */
export function readCurrency(row, field, amountLabel, { family, questions }) {
  const columnLabel = row.getValue('currency');
  const headerLabel = findHeaderCurrencyLabel(row.getHeader(field));
  const labels = [columnLabel, amountLabel, headerLabel].filter(Boolean);
  const [candidates = [family.currency], otherCandidates = []] = labels.map(listCurrencies);
  // "$12" under the header "Amount (CAD)" is narrowed to CAD.
  const narrowed = candidates.filter((code) => otherCandidates.includes(code));
  const codes = narrowed.length > 0 ? narrowed : candidates;
  if (!columnLabel && candidates.length === 0) {
    return { errorCode: 'unknown_currency' };
  }
  if (columnLabel && amountLabel && candidates.length > 0 && narrowed.length === 0) {
    return { errorCode: 'conflicting_currency' };
  }
  if (codes.length === 1 || codes.includes(family.currency)) {
    return { currency: codes.length === 1 ? codes[0] : family.currency };
  }
  const choices = codes.length ? codes : [...new Set([family.currency, ...COMMON_CURRENCIES])];
  return { currency: questions.ask(`currency:${labels[0]}`, { example: labels[0], choices }) };
}
