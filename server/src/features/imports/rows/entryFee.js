import { getDateInZone } from '../../../domain/timezones.js';
import { shortenText } from '../cells/text.js';
import { readCurrency } from './currency.js';
import { readSharing } from './sharing.js';

const ENTERED_STATUSES = ['entered', 'completed'];

function parseFee(row, context) {
  const { cents, currencyLabel } = context.readUnsignedAmount(row.getCell('fee'));
  const { currency, errorCode } = readCurrency(row, 'fee', currencyLabel, context);
  return cents === undefined || errorCode ? null : { amountCents: cents, currency };
}

function askShouldLogFee(row, { status }, questions) {
  const choices = [...('status' in row.section.columnIndexes ? ['entered'] : []), 'all', 'none'];
  const answer = questions.ask('entryFees', { example: row.getValue('fee'), choices });
  return answer === 'all' || (answer === 'entered' && ENTERED_STATUSES.includes(status));
}

/**
 * The expense to save with `tournament`, if the user accepts the offer. A fee that is not saved
 * goes in the notes.
 *
 * @param {import('./rowReader.js').RowReader} row
 */
export function readEntryFee(row, tournament, context) {
  const amount = row.readOptional('fee', () => parseFee(row, context));
  if (!amount?.amountCents) {
    return undefined;
  }
  if (!askShouldLogFee(row, tournament, context.questions)) {
    row.keepInNotes('fee');
    return undefined;
  }
  const { playerId, name, startDate, entryDeadline, timezone } = tournament;
  const date = entryDeadline ? getDateInZone(entryDeadline, timezone) : startDate;
  const note = shortenText(name, context.maxNameLength);
  const fields = { playerId, date, category: 'entry_fee', note, refundCents: 0 };
  return { ...fields, ...amount, ...readSharing(row, context) };
}

/**
 * Removes `entryFee` from the rows whose fee was saved before: duplicates, and tournaments that
 * were deleted, which leaves their expenses without a tournament.
 */
export function dropSavedFees(rows, expenses) {
  const toKey = ({ playerId, date, amountCents, note }) =>
    [playerId, date, amountCents, note].join();
  const savedKeys = new Set(expenses.filter((expense) => !expense.tournamentId).map(toKey));
  for (const row of rows.filter(({ entryFee }) => entryFee)) {
    if (row.status === 'duplicate') {
      delete row.entryFee;
    } else if (savedKeys.has(toKey(row.entryFee))) {
      delete row.entryFee;
      row.issues.push({ code: 'fee_saved' });
    }
  }
}
