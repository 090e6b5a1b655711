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
const DOT_GROUPED_NUMBER = /^\D*[1-9]\d{0,2}\.\d{3}\D*$/;
const EXCEL_DIGIT_COUNT = 15;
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

/** Rounds to hundredths as Excel displays it. `toFixed` alone turns 1.005 into 1.00. */
export function formatRoundedNumber(number) {
  const hundredths = Math.round(Number(Math.abs(number * 100).toPrecision(EXCEL_DIGIT_COUNT)));
  return ((Math.sign(number) * hundredths) / 100).toFixed(2);
}

/** Whether "1.234" is 1234. The sheet's decimal separators decide, or else the user. */
function resolveHasDotGroups(cells, questions) {
  const texts = cells.filter((cell) => typeof cell === 'string');
  const findText = (pattern) => texts.find((text) => pattern.test(text));
  if (findText(DECIMAL_POINT) || findText(DECIMAL_COMMA)) {
    return !findText(DECIMAL_POINT);
  }
  const example = findText(DOT_GROUPED_NUMBER);
  return Boolean(example) && questions.ask('dotInAmounts', { example }) === 'thousands';
}

/**
 * Reads the amounts of one sheet.
 *
 * @param {import('../sheets/readSheets.js').Cell[]} amountCells
 * @param {import('../questions.js').QuestionLog} questions
 */
export function createAmountReaders(amountCells, unsignedCells, questions) {
  const hasDotGroups = resolveHasDotGroups([...amountCells, ...unsignedCells], questions);

  function getAmountText(cell) {
    const text = getCellText(cell).normalize('NFKC');
    if (typeof cell === 'number' || EXPONENT_NOTATION.test(text)) {
      return formatRoundedNumber(Number(text));
    }
    return hasDotGroups ? text.replace(/\.(?=\d{3}(?!\d))/g, ' ') : text;
  }

  // A bank statement writes spending as negative amounts, and refunds as positive ones.
  const isNegative = (text) => parseAmount(text, { isNegated: true }).cents;
  const example = amountCells.map(getAmountText).find(isNegative);
  const isNegated = Boolean(example) && questions.ask('negativeAmounts', { example }) !== 'refunds';

  function readAmount(cell) {
    const text = getAmountText(cell);
    if (isNegated && parseAmount(text).cents) {
      return { errorCode: 'amount_is_credit' };
    }
    return { ...parseAmount(text, { isNegated }), currencyLabel: findCurrencyLabel(text) };
  }

  /** A refund or a fee means the same with either sign. */
  function readUnsignedAmount(cell) {
    const text = getAmountText(cell);
    const negated = parseAmount(text, { isNegated: true });
    const { cents } = negated.cents ? negated : parseAmount(text, { isZeroAllowed: true });
    return { cents, currencyLabel: findCurrencyLabel(text) };
  }

  return { readAmount, readUnsignedAmount };
}
