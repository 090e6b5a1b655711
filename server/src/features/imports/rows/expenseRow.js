import { findHeaderCurrencyLabel, listCurrencies } from '../cells/amounts.js';
import { findBooleanWord, findCategory, findNonSpendingKind } from '../cells/vocabulary.js';
import { matchTournament } from './expenseTournament.js';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD'];
// These name a category alone, but not as one word of several, as in "Bank fee".
const GENERIC_WORD = /^(fees?|air|balls?|other|misc)$/i;

function readCurrency(row, amountLabel, { family, questions }) {
  const columnLabel = row.getValue('currency');
  const headerLabel = findHeaderCurrencyLabel(row.getHeader('amount'));
  const labels = [columnLabel, amountLabel, headerLabel].filter(Boolean);
  const [candidates = [family.currency], otherCandidates = []] = labels.map(listCurrencies);
  // "$12" under the header "Amount (CAD)" is narrowed to CAD.
  const narrowed = candidates.filter((code) => otherCandidates.includes(code));
  const codes = narrowed.length > 0 ? narrowed : candidates;
  if (!columnLabel && candidates.length === 0) {
    row.addError('amount', 'unknown_currency');
  } else if (columnLabel && amountLabel && candidates.length > 0 && narrowed.length === 0) {
    row.addError('amount', 'conflicting_currency');
  } else if (codes.length !== 1 && !codes.includes(family.currency)) {
    const choices = codes.length ? codes : [...new Set([family.currency, ...COMMON_CURRENCIES])];
    const isValid = (answer) => choices.includes(answer);
    return questions.ask(`currency:${labels[0]}`, { example: labels[0], choices, isValid });
  }
  return codes.length === 1 ? codes[0] : family.currency;
}

/** The column may hold an amount, or answer "Refunded?". */
function parseRefund(row, amount, context) {
  const text = row.getValue('refund');
  const word = /\d/.test(text) ? undefined : findBooleanWord(text);
  const { cents } = context.readRefund(row.getCell('refund'));
  return word ? { yes: amount.cents, no: 0 }[word] : cents;
}

function readAmounts(row, context) {
  const amount = context.readAmount(row.getCell('amount'));
  if (amount.errorCode) {
    const isCredit = context.readRefund(row.getCell('credit')).cents > 0;
    const errorCode = row.getValue('amount') ? amount.errorCode : 'required';
    row.addError(isCredit ? 'credit' : 'amount', isCredit ? 'amount_is_credit' : errorCode);
    return {};
  }
  const refundCents = row.readOptional('refund', () => parseRefund(row, amount, context)) ?? 0;
  if (refundCents > amount.cents) {
    row.addError('refund', 'exceeds_amount');
  }
  const currency = readCurrency(row, amount.currencyLabel, context);
  return { amountCents: amount.cents, refundCents, currency };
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
  const isCredit = findNonSpendingKind(row.getValue('direction')) === 'money_in';
  const kind = findNonSpendingKind(row.getValue('category') || row.getLine('note'));
  return isCredit || row.getValue('amount').startsWith('+') ? 'money_in' : kind;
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
  };
}
