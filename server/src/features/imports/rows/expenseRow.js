import { listCurrencies } from '../cells/amounts.js';
import { findBooleanWord, findCategory, findNonSpendingKind } from '../cells/vocabulary.js';
import { readCurrency } from './currency.js';
import { matchTournament } from './expenseTournament.js';
import { readSharing } from './sharing.js';

// These name a category alone, but not as one word of several, as in "Bank fee".
const GENERIC_WORD = /^(fees?|air|balls?|other|misc)$/i;
const REFUND_WORD = /\b(refund|reimbursement)s?\b/i;

/** The column may hold an amount in the expense's currency, or answer "Refunded?". */
function parseRefund(row, { amountCents, currency }, context) {
  const text = row.getValue('refund');
  const word = /\d/.test(text) ? undefined : findBooleanWord(text);
  if (word) {
    return word === 'yes' ? amountCents : 0;
  }
  const { cents, currencyLabel } = context.readUnsignedAmount(row.getCell('refund'));
  return !currencyLabel || listCurrencies(currencyLabel).includes(currency) ? cents : null;
}

function readAmounts(row, context) {
  const amount = context.readAmount(row.getCell('amount'));
  if (amount.errorCode) {
    const isCredit = context.readUnsignedAmount(row.getCell('credit')).cents > 0;
    const errorCode = row.getValue('amount') ? amount.errorCode : 'required';
    row.addError(isCredit ? 'credit' : 'amount', isCredit ? 'amount_is_credit' : errorCode);
    return {};
  }
  const amountCents = amount.cents;
  const { currency, errorCode } = readCurrency(row, 'amount', amount.currencyLabel, context);
  if (errorCode) {
    row.addError('amount', errorCode);
  }
  const refundCents =
    row.readOptional('refund', () => parseRefund(row, { amountCents, currency }, context)) ?? 0;
  if (refundCents > amountCents) {
    row.addError('refund', 'exceeds_amount');
  }
  return { amountCents, refundCents, currency };
}

/** The category that `text` or its known words name: "Gas/fuel", but not "Hotel & meals". */
function findCompoundCategory(text) {
  const words = text.split(/\P{L}+/u).filter((word) => !GENERIC_WORD.test(word));
  const categories = [...new Set(words.map(findCategory))].filter(Boolean);
  return findCategory(text) ?? (categories.length === 1 ? categories[0] : undefined);
}

/** Without a Category cell, a note or an amount header such as "Hotel" names the category. */
function readCategory(row) {
  const text = row.getValue('category');
  if (!text) {
    return findCategory(row.getLine('note')) ?? findCategory(row.getHeader('amount')) ?? 'other';
  }
  const category = findCompoundCategory(text);
  if (!category) {
    row.moveToNotes('category', 'unknown_category', text);
  }
  return category ?? 'other';
}

/** @returns {'money_in' | 'repayment' | undefined} Why the row is not spending. */
export function findSkipReason(row) {
  const category = row.getValue('category');
  const isCredit =
    findNonSpendingKind(row.getValue('direction')) === 'money_in' ||
    REFUND_WORD.test(category) ||
    row.getValue('amount').startsWith('+');
  return isCredit ? 'money_in' : findNonSpendingKind(category || row.getLine('note'));
}

/** @param {import('./rowReader.js').RowReader} row */
export function readExpenseRow(row, context) {
  const options = { sectionYear: row.section.year, getTimezone: () => context.family.timezone };
  const date = row.readRequiredDate('date', (text) => context.readDates(text, options))?.startDate;
  return {
    date,
    ...readAmounts(row, context),
    category: readCategory(row),
    tournamentId: (date && matchTournament(row, date, context)?.id) ?? null,
    note: row.getText('note'),
    ...readSharing(row, context),
    splitId: row.getValue('splitId') || null,
  };
}
