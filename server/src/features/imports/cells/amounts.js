import { findCurrencyLabel, parseAmount } from '../../../domain/money.js';
import { getCellText } from './text.js';

const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency'));
const CURRENCIES_BY_SYMBOL = {
  $: ['USD', 'CAD', 'AUD', 'NZD', 'MXN', 'SGD', 'HKD'],
  '¥': ['JPY', 'CNY'],
  KR: ['SEK', 'NOK', 'DKK'],
  'KR.': ['SEK', 'NOK', 'DKK'],
  '€': ['EUR'],
  '£': ['GBP'],
  '₹': ['INR'],
  '₩': ['KRW'],
  '₪': ['ILS'],
  '₺': ['TRY'],
  US$: ['USD'],
  C$: ['CAD'],
  CA$: ['CAD'],
  A$: ['AUD'],
  AU$: ['AUD'],
  NZ$: ['NZD'],
  MX$: ['MXN'],
  HK$: ['HKD'],
  S$: ['SGD'],
  R$: ['BRL'],
};
const DECIMAL_COMMA = /\d,\d\d?(?!\d)/;
const DECIMAL_POINT = /\d\.\d\d?(?!\d)/;
const EXPONENT_NOTATION = /^\d+(\.\d+)?e[+-]?\d+$/i;

/** Returns the currencies that a code or symbol can stand for; none when it is unknown. */
export function listCurrencies(label) {
  const key = label.toUpperCase();
  return CURRENCY_CODES.has(key) ? [key] : (CURRENCIES_BY_SYMBOL[key] ?? []);
}

/** Returns the currency label in a heading such as "Amount (EUR)" or "Cost €", or null. */
export function findHeaderCurrencyLabel(header) {
  const words = header.split(/[\s()[\]_]+/);
  return words.find((word) => word === word.toUpperCase() && listCurrencies(word).length) ?? null;
}

/**
 * Reads the amounts of one sheet. Where every decimal separator is a comma, "1.234" is 1234.
 *
 * @param {import('../sheets/readSheets.js').Cell[]} cells All amount cells of the sheet.
 */
export function createAmountReader(cells) {
  const texts = cells.filter((cell) => typeof cell === 'string');
  const hasDecimalCommas =
    texts.some((text) => DECIMAL_COMMA.test(text)) &&
    !texts.some((text) => DECIMAL_POINT.test(text));

  function getAmountText(cell) {
    const text = getCellText(cell).normalize('NFKC');
    // A formula's result, such as 33.333, is rounded as Excel displays it.
    if (typeof cell === 'number' || EXPONENT_NOTATION.test(text)) {
      return Number(text).toFixed(2);
    }
    return hasDecimalCommas ? text.replace(/\.(?=\d{3}(?!\d))/g, ' ') : text;
  }

  return function readAmount(cell, options) {
    const text = getAmountText(cell);
    return { ...parseAmount(text, options), currencyLabel: findCurrencyLabel(text) };
  };
}
