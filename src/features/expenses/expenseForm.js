import { validateExpense } from '../../../server/src/domain/expense.js';
import { parseAmount } from '../../../server/src/domain/money.js';
import { splitCents } from '../../../server/src/domain/moneySplit.js';
import { buildRecordSchema } from '../../forms/buildRecordSchema';
import { describeFieldErrorCode } from '../../forms/describeFieldErrorCode';
import { findAmountError, toAmountText } from './amountRules';
import { findPercentError, parsePercent } from './percentRules';
import { mergeShares } from './purchase';

/** @import { CostAgreement, Expense, Payer } from '../../api/types' */

/**
 * @typedef {Pick<Expense, 'playerId' | 'tournamentId' | 'currency' | 'category' | 'date' | 'note'> & {
 *   amount: string, refund: string, payer: Payer | null, isShared: boolean, firstPayerPercent: string,
 *   siblingIds: string[], siblingTournamentIds: Record<string, string | null>
 * }} ExpenseValues `amount` and `refund` are those of the whole purchase.
 */

const FORM_FIELD_NAMES = { amountCents: 'amount', refundCents: 'refund' };
const REFUND_PARSE_OPTIONS = { isZeroAllowed: true };

const ERROR_MESSAGES = {
  'refundCents.exceeds_amount': 'The refund can’t be more than the amount',
  'tournamentId.other_player': 'This tournament belongs to another player',
  'payer.required': 'Choose who paid',
};

export function describeExpenseError({ field, code }) {
  return {
    name: FORM_FIELD_NAMES[field] ?? field,
    message: ERROR_MESSAGES[`${field}.${code}`] ?? describeFieldErrorCode(code),
  };
}

/**
 * @param {Partial<Expense>[]} shares The purchase's shares, the opened one first.
 * @param {CostAgreement} [agreement]
 * @returns {ExpenseValues}
 */
export function toExpenseValues(shares, agreement) {
  const purchase = mergeShares(shares);
  const { playerId, tournamentId, currency, category, date, note, payer } = purchase;
  const siblingTournamentIds = Object.fromEntries(
    shares
      .filter((share) => share.playerId !== playerId)
      .map((share) => [share.playerId, share.tournamentId]),
  );
  return {
    playerId,
    tournamentId,
    amount: purchase.amountCents ? toAmountText(purchase.amountCents) : '',
    refund: purchase.refundCents ? toAmountText(purchase.refundCents) : '',
    currency,
    category,
    date,
    note,
    payer,
    isShared: purchase.firstPayerPercent !== null,
    firstPayerPercent: String(purchase.firstPayerPercent ?? agreement?.firstPayerPercent ?? ''),
    siblingIds: Object.keys(siblingTournamentIds),
    siblingTournamentIds,
  };
}

/** @param {ExpenseValues} values */
export function toExpenseFields(values) {
  const { currency, category, date, tournamentId, payer } = values;
  return {
    amountCents: parseAmount(values.amount).cents,
    refundCents: parseAmount(values.refund, REFUND_PARSE_OPTIONS).cents ?? 0,
    currency,
    category,
    date,
    tournamentId,
    note: values.note.trim(),
    payer,
    firstPayerPercent: values.isShared ? parsePercent(values.firstPayerPercent) : null,
  };
}

function listTextErrors({ amount, refund, currency, isShared, firstPayerPercent }) {
  const refundMessage = refund.trim() && findAmountError(refund, currency, REFUND_PARSE_OPTIONS);
  return [
    { name: 'amount', message: findAmountError(amount, currency) },
    { name: 'refund', message: refundMessage },
    { name: 'firstPayerPercent', message: isShared && findPercentError(firstPayerPercent) },
  ].filter(({ message }) => message);
}

function listErrors(values, tournaments) {
  const textErrors = listTextErrors(values);
  if (textErrors.length > 0) {
    return textErrors;
  }
  const expense = { ...toExpenseFields(values), playerId: values.playerId };
  const shareCount = values.siblingIds.length + 1;
  if (splitCents(expense.amountCents, shareCount, expense.currency).includes(0)) {
    return [{ name: 'amount', message: 'This amount is too small to split' }];
  }
  return validateExpense(expense, tournaments[expense.tournamentId]).map(describeExpenseError);
}

export function buildExpenseSchema(tournaments) {
  return buildRecordSchema((values) => listErrors(values, tournaments));
}
