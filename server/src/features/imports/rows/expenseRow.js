import { findHeaderCurrencyLabel, listCurrencies } from '../cells/amounts.js';
import { toMatchKey } from '../cells/text.js';
import { findCategory } from '../cells/vocabulary.js';
import { joinNotes, readOptionalDates, readRequiredDates } from './rowReader.js';

function readCurrency(row, amountLabel, { amountHeader, family, questions }) {
  const columnLabel = row.getValue('currency');
  const labels = [columnLabel, amountLabel, findHeaderCurrencyLabel(amountHeader)].filter(Boolean);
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

function readAmounts(row, context) {
  if (!row.getValue('amount')) {
    row.addError('amount', 'required');
    return {};
  }
  const amount = context.readAmount(row.getCell('amount'));
  const refund = row.getValue('refund')
    ? context.readAmount(row.getCell('refund'), { isZeroAllowed: true })
    : { cents: 0 };
  if (amount.errorCode) {
    row.addError('amount', amount.errorCode);
    return {};
  }
  if (refund.errorCode || refund.cents > amount.cents) {
    row.addError('refund', refund.errorCode ?? 'exceeds_amount');
  }
  return {
    amountCents: amount.cents,
    refundCents: refund.cents,
    currency: readCurrency(row, amount.currencyLabel, context),
  };
}

/** Without a Category cell, an amount column headed "Hotel" or "Entry fee" names the category. */
function readCategory(row, amountHeader) {
  const text = row.getValue('category');
  const category = text ? findCategory(text) : (findCategory(amountHeader) ?? 'other');
  if (!category) {
    row.addWarning('category', 'unknown_category');
  }
  return { category: category ?? 'other', unknownText: category ? '' : text };
}

function preferMatches(tournaments, isMatch) {
  const matches = tournaments.filter(isMatch);
  return matches.length > 0 ? matches : tournaments;
}

/** A name recurs every year, so of several tournaments the one nearest to the expense is taken. */
function findTournament(row, date, { playerId, tournamentsByKey, readDates }) {
  const name = row.getLine('tournament');
  const division = row.getLine('tournamentDivision');
  const startDate = readOptionalDates(row, 'tournamentStart', readDates, date)?.startDate;
  const namesakes = (tournamentsByKey.get(toMatchKey(name)) ?? []).filter(
    (tournament) =>
      tournament.playerId === playerId && (!startDate || tournament.startDate === startDate),
  );
  const candidates = preferMatches(
    preferMatches(namesakes, (tournament) => tournament.division === division),
    (tournament) => tournament.name === name,
  );
  const getDistance = (tournament) => Math.abs(Date.parse(tournament.startDate) - Date.parse(date));
  return candidates.sort((first, second) => getDistance(first) - getDistance(second))[0];
}

/** @param {import('./rowReader.js').RowReader} row */
export function readExpenseRow(row, context) {
  const date = readRequiredDates(row, 'date', context.readDates)?.startDate;
  const amounts = readAmounts(row, context);
  const { category, unknownText } = readCategory(row, context.amountHeader);
  const tournament = date && findTournament(row, date, context);
  const unmatchedName = date && !tournament ? row.getValue('tournament') : '';
  if (unmatchedName) {
    row.addWarning('tournament', 'unknown_tournament');
  }
  return {
    date,
    ...amounts,
    category,
    tournamentId: tournament?.id ?? null,
    note: joinNotes(row.getText('note'), unknownText, unmatchedName),
  };
}
