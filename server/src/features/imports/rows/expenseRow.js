import { findHeaderCurrencyLabel, listCurrencies } from '../cells/amounts.js';
import {
  findBooleanWord,
  findCategory,
  findCompoundCategory,
  findNonSpendingKind,
} from '../cells/vocabulary.js';
import { matchTournament } from './expenseTournament.js';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD'];

function askCurrency(label, choices, questions) {
  const isValid = (answer) => choices.includes(answer);
  return questions.ask(`currency:${label}`, { example: label, choices, isValid });
}

function readCurrency(row, amountLabel, { family, questions }) {
  const columnLabel = row.getValue('currency');
  const headerLabel = findHeaderCurrencyLabel(row.getHeader('amount'));
  const labels = [columnLabel, amountLabel, headerLabel].filter(Boolean);
  if (labels.length === 0) {
    return family.currency;
  }
  const [candidates, ...otherCandidates] = labels.map(listCurrencies);
  if (candidates.length === 0 && columnLabel) {
    const choices = [...new Set([family.currency, ...COMMON_CURRENCIES])];
    return askCurrency(columnLabel, choices, questions);
  }
  if (candidates.length === 0) {
    row.addError('amount', 'unknown_currency');
    return null;
  }
  // "$12" under the header "Amount (CAD)" is narrowed to CAD.
  const narrowed = candidates.filter((code) => otherCandidates[0]?.includes(code));
  if (columnLabel && amountLabel && narrowed.length === 0) {
    row.addError('amount', 'conflicting_currency');
    return null;
  }
  const choices = narrowed.length > 0 ? narrowed : candidates;
  if (choices.length === 1 || choices.includes(family.currency)) {
    return choices.length === 1 ? choices[0] : family.currency;
  }
  return askCurrency(labels[0], choices, questions);
}

/** The column may hold an amount, or answer "Refunded?". */
function parseRefund(row, amount, context) {
  const text = row.getValue('refund');
  const word = /\d/.test(text) ? undefined : findBooleanWord(text);
  return word
    ? { yes: amount.cents, no: 0 }[word]
    : context.readRefund(row.getCell('refund')).cents;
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

function findSkipReason(row) {
  const isMoneyIn =
    row.getValue('amount').startsWith('+') ||
    findNonSpendingKind(row.getValue('direction')) === 'money_in';
  return isMoneyIn
    ? 'money_in'
    : findNonSpendingKind(row.getValue('category') || row.getLine('note'));
}

/** @param {import('./rowReader.js').RowReader} row */
export function readExpenseRow(row, context) {
  const options = { sectionYear: row.section.year, getTimezone: () => context.family.timezone };
  const date = row.readRequiredDate('date', (text) => context.readDates(text, options))?.startDate;
  const skipReason = findSkipReason(row);
  if (skipReason) {
    row.skipReasons.push({ code: skipReason });
  }
  return {
    date,
    ...readAmounts(row, context),
    category: readCategory(row),
    tournamentId: (date && matchTournament(row, date, context)?.id) ?? null,
    note: row.getText('note'),
  };
}
