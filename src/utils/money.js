import { getSmallestUnitCents } from '../../server/src/domain/moneySplit.js';

// Constructing a formatter is slow in Hermes, and list rows call this.
const formatters = new Map();

function getFormatter(currency, decimalCount) {
  const key = `${currency}:${decimalCount}`;
  if (!formatters.has(key)) {
    const digits = { minimumFractionDigits: decimalCount, maximumFractionDigits: decimalCount };
    formatters.set(
      key,
      new Intl.NumberFormat(undefined, { style: 'currency', currency, ...digits }),
    );
  }
  return formatters.get(key);
}

/** `$86.40`; a whole amount has no decimals: `$1,265`, `¥5,000`. */
export function formatMoney(cents, currency) {
  return getFormatter(currency, cents % 100 === 0 ? 0 : 2).format(cents / 100);
}

/** `$54.00`, for a column of amounts. A currency without cents stays whole: `¥5,000`. */
export function formatExactMoney(cents, currency) {
  return getSmallestUnitCents(currency) === 1
    ? getFormatter(currency, 2).format(cents / 100)
    : formatMoney(cents, currency);
}

/** `$`, `CA$` or `CHF`. Hermes on iOS has no `formatToParts`. */
export function getCurrencySymbol(currency) {
  return formatMoney(0, currency).replace(/[\d\s]/g, '');
}
