import { createFieldError, validateRequired } from './fieldErrors.js';

/** @import { CostAgreement, Expense, Payer, Repayment } from './types.js' */

/** @type {Payer[]} */
export const PAYERS = ['first', 'second'];

/** @type {(payer: Payer) => Payer} */
export const getOtherPayer = (payer) => (payer === 'first' ? 'second' : 'first');

/** @type {(agreement: CostAgreement, payer: Payer) => string} */
export const getPayerName = (agreement, payer) => agreement[`${payer}PayerName`];

/**
 * The percentage that `payer` bears of an expense or under an agreement.
 *
 * @type {(record: {firstPayerPercent: number}, payer: Payer) => number}
 */
export const getPayerPercent = ({ firstPayerPercent }, payer) =>
  payer === 'first' ? firstPayerPercent : 100 - firstPayerPercent;

/** @type {(agreement: CostAgreement, userId: string) => Payer | null} */
export const findUserPayer = (agreement, userId) =>
  PAYERS.find((payer) => agreement[`${payer}PayerUserId`] === userId) ?? null;

/**
 * The payer and percentage of a new expense that `userId` logs. It is not shared while shared
 * costs are off, or when no payer is linked to the user.
 *
 * @param {CostAgreement | undefined} agreement
 * @param {string} userId
 * @returns {Pick<Expense, 'payer' | 'firstPayerPercent'>}
 */
export function getDefaultSharing(agreement, userId) {
  const payer = agreement?.isEnabled ? findUserPayer(agreement, userId) : null;
  return { payer, firstPayerPercent: payer && agreement.firstPayerPercent };
}

/** @param {CostAgreement} agreement */
export function validateCostAgreement(agreement) {
  const { firstPayerName, secondPayerName, firstPayerUserId, secondPayerUserId } = agreement;
  const errors = validateRequired(agreement, ['firstPayerName', 'secondPayerName']);
  if (errors.length === 0 && firstPayerName.toLowerCase() === secondPayerName.toLowerCase()) {
    const detail = `secondPayerName (${secondPayerName}) must differ from firstPayerName`;
    errors.push(createFieldError('secondPayerName', 'same_payer', detail));
  }
  if (secondPayerUserId && secondPayerUserId === firstPayerUserId) {
    const detail = `secondPayerUserId (${secondPayerUserId}) must differ from firstPayerUserId`;
    errors.push(createFieldError('secondPayerUserId', 'same_payer', detail));
  }
  return errors;
}

/** @param {Repayment} repayment */
export function validateRepayment(repayment) {
  const errors = validateRequired(repayment, ['fromPayer', 'date']);
  if (repayment.fromPayer && repayment.fromPayer === repayment.toPayer) {
    const detail = `toPayer (${repayment.toPayer}) must differ from fromPayer`;
    errors.push(createFieldError('toPayer', 'same_payer', detail));
  }
  return errors;
}
