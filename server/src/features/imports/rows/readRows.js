import { getMaxLengths } from '../../../openapi.js';
import { createAmountReader } from '../cells/amounts.js';
import { createDateReader } from '../cells/dateReader.js';
import { getCellText, toMatchKey } from '../cells/text.js';
import { createRowLimitProblem, MAX_ROW_COUNT } from '../sheets/limits.js';
import { findDuplicates, groupByKey } from './duplicates.js';
import { readExpenseRow } from './expenseRow.js';
import { readPlayerId } from './players.js';
import { createRowReader } from './rowReader.js';
import { getSkipReason } from './skippedRows.js';
import { readTournamentRow } from './tournamentRow.js';

const MAX_SUMMARY_LENGTH = 120;

const ROW_FORMATS = {
  tournaments: {
    readRecord: readTournamentRow,
    dateField: 'startDate',
    otherDateFields: ['endDate', 'entryDeadline', 'withdrawalDeadline'],
    maxLengths: getMaxLengths('tournaments.yaml', 'Tournament'),
  },
  expenses: {
    readRecord: readExpenseRow,
    dateField: 'date',
    otherDateFields: ['tournamentStart'],
    maxLengths: getMaxLengths('expenses.yaml', 'Expense'),
  },
};

function createSheetContext(rows, { dateField, otherDateFields }, questions) {
  const listValues = (field) => rows.map((row) => row.getValue(field)).filter(Boolean);
  const dateTexts = {
    rowDateTexts: listValues(dateField),
    otherDateTexts: otherDateFields.flatMap(listValues),
  };
  return {
    readDates: createDateReader(dateTexts, questions),
    readAmount: createAmountReader(
      rows.flatMap((row) => [row.getCell('amount'), row.getCell('refund')]),
    ),
  };
}

function checkLengths(row, record, maxLengths) {
  for (const [field, limit] of Object.entries(maxLengths)) {
    if (record[field] && [...record[field]].length > limit) {
      row.addError(field, 'too_long', { limit });
    }
  }
}

// An unquoted "1,234.50" splits into two cells and shifts the rest of the row.
function checkCellCount(row, headers) {
  if (headers.length > 0 && row.cells.slice(headers.length).some(getCellText)) {
    row.addError(undefined, 'extra_cells');
  }
}

function describeUnsavedRow({ rowNumber, cells }, status, issues) {
  const summary = cells.map(getCellText).filter(Boolean).join(' · ').slice(0, MAX_SUMMARY_LENGTH);
  return { rowNumber, status, summary, issues };
}

function readRow(row, format, context) {
  const playerId = readPlayerId(row, context);
  if (!playerId) {
    return describeUnsavedRow(row, 'skipped', [{ code: 'other_player' }]);
  }
  const record = { playerId, ...format.readRecord(row, { ...context, playerId }) };
  checkLengths(row, record, format.maxLengths);
  checkCellCount(row, context.headers);
  return row.errors.length > 0
    ? describeUnsavedRow(row, 'invalid', row.errors)
    : { rowNumber: row.rowNumber, status: 'new', record, issues: row.warnings };
}

/** Turns a table into the preview's rows, in sheet order. Questions go to `questions`. */
export function readRows({ table, columnIndexes, options, seasonData, questions }) {
  const { collection } = options;
  const { headers } = table;
  const format = ROW_FORMATS[collection];
  const rows = table.rows.map((row) => createRowReader(row, columnIndexes));
  const skipReasons = rows.map((row) => getSkipReason(row, { ...format, headers }));
  const dataRows = rows.filter((_, index) => !skipReasons[index]);
  if (dataRows.length > MAX_ROW_COUNT) {
    throw createRowLimitProblem();
  }

  const context = {
    ...seasonData,
    ...createSheetContext(dataRows, format, questions),
    questions,
    headers,
    amountHeader: headers[columnIndexes.amount] ?? '',
    defaultPlayerId: options.playerId,
    tournamentsByKey: groupByKey(seasonData.tournaments, ({ name }) => toMatchKey(name)),
  };
  const results = rows.map((row, index) =>
    skipReasons[index]
      ? describeUnsavedRow(row, 'skipped', [{ code: skipReasons[index] }])
      : readRow(row, format, context),
  );

  const records = results.flatMap((result) => result.record ?? []);
  const duplicates = findDuplicates(collection, records, seasonData[collection]);
  return results.map((result) =>
    duplicates.has(result.record) ? { ...result, status: 'duplicate' } : result,
  );
}
