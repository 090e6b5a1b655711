import { findHeaderCurrencyLabel, listCurrencies } from '../cells/amounts.js';
import { findBooleanWord, findCategory } from '../cells/vocabulary.js';
import { matchTournament } from './expenseTournament.js';
import { joinNotes, readRequiredDates } from './rowReader.js';

function getAmountHeader({ section }) {
  return section.headers[section.columnIndexes.amount] ?? '';
}

function readCurrency(row, amountLabel, { family, questions }) {
  const columnLabel = row.getValue('currency');
  const headerLabel = findHeaderCurrencyLabel(getAmountHeader(row));
  const labels = [columnLabel, amountLabel, headerLabel].filter(Boolean);
  if (labels.length === 0) {
    return family.currency;
  }
  const [candidates, ...otherCandidates] = labels.map(listCurrencies);
  if (candidates.length === 0) {
    row.addError(columnLabel ? 'currency' : 'amount', 'unknown_currency');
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
  const answer = questions.ask(`currency:${labels[0]}`, { example: labels[0], choices });
  return choices.includes(answer) ? answer : choices[0];
}

/** The column may hold an amount, or answer "Refunded?". */
function readRefund(row, amount, context) {
  const text = row.getValue('refund');
  const word = /\d/.test(text) ? undefined : findBooleanWord(text);
  if (!text || word) {
    return { cents: word === 'yes' ? amount.cents : 0 };
  }
  return context.readRefund(row.getCell('refund'));
}

function readAmounts(row, context) {
  if (!row.getValue('amount')) {
    row.addError('amount', 'required');
    return {};
  }
  const amount = context.readAmount(row.getCell('amount'));
  if (amount.errorCode) {
    row.addError('amount', amount.errorCode);
    return {};
  }
  const refund = readRefund(row, amount, context);
  if (refund.errorCode || refund.cents > amount.cents) {
    row.addError('refund', refund.errorCode ?? 'exceeds_amount');
  }
  return {
    amountCents: amount.cents,
    refundCents: refund.cents,
    currency: readCurrency(row, amount.currencyLabel, context),
  };
}

/** Without a Category cell, a note or an amount header such as "Hotel" names the category. */
function readCategory(row) {
  const text = row.getValue('category');
  const category = text
    ? findCategory(text)
    : (findCategory(row.getLine('note')) ?? findCategory(getAmountHeader(row)) ?? 'other');
  if (!category) {
    row.addWarning('category', 'unknown_category');
  }
  return { category: category ?? 'other', unknownText: category ? '' : text };
}

/** @param {import('./rowReader.js').RowReader} row */
export function readExpenseRow(row, context) {
  const date = readRequiredDates(row, 'date', context.readDates)?.startDate;
  const amounts = readAmounts(row, context);
  const { category, unknownText } = readCategory(row);
  const { tournament, unmatchedName } = date ? matchTournament(row, date, context) : {};
  return {
    date,
    ...amounts,
    category,
    tournamentId: tournament?.id ?? null,
    note: joinNotes(row.getText('note'), unknownText, unmatchedName),
  };
}
