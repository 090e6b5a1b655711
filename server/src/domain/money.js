export const MAX_AMOUNT_CENTS = 100_000_000;

const CURRENCY_LABEL_PATTERN = /[A-Z]{0,2}\$|[€£¥₹₩₪₺]|\b(?:[A-Z]{3}|kr\.?)(?![A-Z])|[A-Z]{3}$/i;
const NEGATIVE_AMOUNT_PATTERN = /^[-−–](.+)$|^\((.+)\)$|^(.+)-$/;

// A group has three digits (two in the Indian system), so "86,40" can only be a decimal.
const NUMBER_FORMATS = [
  /^([1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d*))?$/,
  /^(\d*)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
];

function splitNumber(text) {
  const match = /\d/.test(text) && NUMBER_FORMATS.map((format) => format.exec(text)).find(Boolean);
  return match ? { units: match[1].replace(/\D/g, ''), decimals: match[2] ?? '' } : null;
}

/** Returns the currency symbol or code that `text` carries, in upper case, or null. */
export function findCurrencyLabel(text) {
  return CURRENCY_LABEL_PATTERN.exec(text.trim())?.[0].toUpperCase() ?? null;
}

/**
 * Converts a typed amount to integer hundredths. "1,234" is 1234 units, whereas "1.234" has three
 * decimals and is rejected.
 *
 * @param {string} text
 * @param {{isZeroAllowed?: boolean, isNegated?: boolean}} [options] With `isNegated`, "-5" is 500
 *   and "5" is rejected.
 * @returns {{cents: number} | {errorCode: 'amount_not_a_number' | 'amount_too_many_decimals' |
 *   'amount_not_positive' | 'amount_too_large'}}
 */
export function parseAmount(text, { isZeroAllowed = false, isNegated = false } = {}) {
  const signedText = text.trim().replace(CURRENCY_LABEL_PATTERN, '').trim();
  const negativeText = NEGATIVE_AMOUNT_PATTERN.exec(signedText)?.slice(1).find(Boolean);
  const number = splitNumber((negativeText ?? signedText.replace(/^\+/, '')).trim());
  if (!number) {
    return { errorCode: 'amount_not_a_number' };
  }
  if (number.decimals.length > 2) {
    return { errorCode: 'amount_too_many_decimals' };
  }
  const cents = Number(number.units + number.decimals.padEnd(2, '0'));
  if (Boolean(negativeText) !== isNegated || (cents === 0 && !isZeroAllowed)) {
    return { errorCode: 'amount_not_positive' };
  }
  return cents > MAX_AMOUNT_CENTS ? { errorCode: 'amount_too_large' } : { cents };
}

/** Formats hundredths as "1234.50", which `parseAmount` reads back exactly. */
export function formatPlainAmount(cents) {
  const digits = String(cents).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}
