import * as yup from 'yup';
import {
  findCurrencyLabel,
  formatPlainAmount,
  MAX_AMOUNT_CENTS,
  parseAmount,
} from '../../../server/src/domain/money.js';
import { COMMON_CODES, searchCurrencies } from '../../utils/currencies';
import { formatMoney, getCurrencySymbol } from '../../utils/money';

/** The text that a stored amount starts as in a field: `86.40` or `50`. */
export const toAmountText = (cents) => formatPlainAmount(cents).replace(/\.00$/, '');

// `parseAmount` ignores the label, so a pasted "€30" would otherwise be saved as 30 dollars.
function hasOtherCurrency(text, currency) {
  const label = findCurrencyLabel(text);
  const symbol = getCurrencySymbol(currency).toUpperCase();
  return label !== null && label !== currency && !symbol.endsWith(label);
}

/**
 * The currency that the amount `text` names by its code or a common symbol. `currency` is the
 * result when it fits the text, as CAD does "$30", and when no other does.
 *
 * @param {string} text
 * @param {string} currency
 */
export function findAmountCurrency(text, currency) {
  const label = findCurrencyLabel(text);
  const namedCode = label && searchCurrencies(label).find(({ code }) => code === label)?.code;
  return (
    [currency, ...COMMON_CODES].find((code) => !hasOtherCurrency(text, code)) ??
    namedCode ??
    currency
  );
}

/** Returns the user's words for what is wrong with a typed amount, or undefined. */
export function findAmountError(text, currency, parseOptions) {
  if (text.trim() === '') {
    return 'Enter an amount';
  }
  const { errorCode } = parseAmount(text, parseOptions);
  if (errorCode) {
    return {
      amount_not_a_number: 'Enter a number, like 42.50',
      amount_too_many_decimals: 'Use at most two decimal places',
      amount_not_positive: 'Enter an amount above 0',
      amount_too_large: `Enter ${formatMoney(MAX_AMOUNT_CENTS, currency)} or less`,
    }[errorCode];
  }
  return hasOtherCurrency(text, currency)
    ? `This isn’t in ${currency}. Change the currency.`
    : undefined;
}

/** For a form whose only rule is that of its `amount` in its `currency`. */
export const AMOUNT_SCHEMA = yup.object().test('amount', ({ amount, currency }, context) => {
  const message = findAmountError(amount, currency);
  return !message || context.createError({ path: 'amount', message });
});
