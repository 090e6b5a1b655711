import { parseAmount } from '../../../server/src/domain/money.js';
import { splitRefund } from '../../../server/src/domain/moneySplit.js';
import { getPurchaseId } from '../../../server/src/domain/purchase.js';
import { buildUpdate } from '../../store';
import { formatMoney } from '../../utils/money';
import { findAmountError } from '../expenses/amountRules';
import { addPlayerIds, mergeShares } from '../expenses/purchase';

/** @import { Expense } from '../../api/types' */

/** @typedef {{choice: 'none' | 'full' | 'part', text: string}} RefundAnswer */

/** @type {RefundAnswer} */
export const NO_REFUND = { choice: 'none', text: '' };

/**
 * The user's words for what is wrong with `answer`, or undefined.
 *
 * @param {Expense[]} shares
 * @param {RefundAnswer} answer
 */
export function findRefundError(shares, { choice, text }) {
  if (choice !== 'part') {
    return undefined;
  }
  const { amountCents, currency } = mergeShares(shares);
  if (parseAmount(text).cents > amountCents) {
    return `Enter ${formatMoney(amountCents, currency)} or less`;
  }
  return findAmountError(text, currency);
}

/**
 * @param {import('./refundableFee').RefundableFee} fee
 * @param {RefundAnswer} answer One without an error.
 */
export function buildRefundWrites({ shares, isWholePurchase }, { choice, text }) {
  if (choice === 'none') {
    return [];
  }
  const { amountCents, currency } = mergeShares(shares);
  const refundCents = choice === 'full' ? amountCents : parseAmount(text).cents;
  if (isWholePurchase) {
    return [
      buildUpdate('purchases', getPurchaseId(shares[0]), addPlayerIds({ refundCents }, shares)),
    ];
  }
  const amounts = shares.map((share) => share.amountCents);
  return splitRefund(refundCents, amounts, currency).map((cents, index) =>
    buildUpdate('expenses', shares[index].id, { refundCents: cents }),
  );
}
