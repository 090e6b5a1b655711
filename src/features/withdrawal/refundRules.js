import { parseAmount } from '../../../server/src/domain/money.js';
import { buildUpdate } from '../../store';
import { formatMoney } from '../../utils/money';
import { findAmountError } from '../expenses/amountRules';

/** @import { Expense } from '../../api/types' */

/** @typedef {{choice: 'none' | 'full' | 'part', text: string}} RefundAnswer */

/** @type {RefundAnswer} */
export const NO_REFUND = { choice: 'none', text: '' };

/**
 * The user's words for what is wrong with `answer`, or undefined.
 *
 * @param {Expense} fee
 * @param {RefundAnswer} answer
 */
export function findRefundError({ amountCents, currency }, { choice, text }) {
  if (choice !== 'part') {
    return undefined;
  }
  if (parseAmount(text).cents > amountCents) {
    return `Enter ${formatMoney(amountCents, currency)} or less`;
  }
  return findAmountError(text, currency);
}

/**
 * @param {Expense} fee
 * @param {RefundAnswer} answer One without an error.
 */
export function buildRefundWrites(fee, { choice, text }) {
  if (choice === 'none') {
    return [];
  }
  const refundCents = choice === 'full' ? fee.amountCents : parseAmount(text).cents;
  return [buildUpdate('expenses', fee.id, { refundCents })];
}
