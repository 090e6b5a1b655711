import { getMaxLengths } from '../../../openapi.js';
import { createAmountReaders } from '../cells/amounts.js';
import { createDateReader } from '../cells/dateReader.js';
import { getCellText, toMatchKey } from '../cells/text.js';
import { createRowLimitProblem, MAX_ROW_COUNT } from '../sheets/limits.js';
import { addMonthToDays } from './dayOnlyDates.js';
import { findDuplicates, groupByKey } from './duplicates.js';
import { readExpenseRow } from './expenseRow.js';
import { readPlayerId } from './players.js';
import { createRowReader } from './rowReader.js';
import { assignSections } from './sections.js';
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

function createCellReaders(rows, { dateField, otherDateFields }, questions) {
  const listValues = (field) => rows.map((row) => row.getValue(field)).filter(Boolean);
  const dateTexts = {
    rowDateTexts: listValues(dateField),
    otherDateTexts: otherDateFields.flatMap(listValues),
  };
  const listCells = (field) => rows.map((row) => row.getCell(field));
  const moneyCells = { amountCells: listCells('amount'), refundCells: listCells('refund') };
  return {
    readDates: createDateReader(dateTexts, questions),
    ...createAmountReaders(moneyCells, questions),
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
function checkCellCount(row) {
  const { headers } = row.section;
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
  checkCellCount(row);
  return row.errors.length > 0
    ? describeUnsavedRow(row, 'invalid', row.errors)
    : { rowNumber: row.rowNumber, status: 'new', record, issues: row.warnings };
}

// One year for the whole sheet may be a season's name, with the season running past New Year.
function dropSharedYear(rows) {
  const years = new Set(rows.filter((row) => !row.skipReason).map((row) => row.section.year));
  return years.size > 1
    ? rows
    : rows.map((row) => ({ ...row, section: { ...row.section, year: undefined } }));
}

function prepareRows(table, columnIndexes, context) {
  const rows = assignSections(table.rows, { headers: table.headers, columnIndexes }, context);
  return addMonthToDays(addMonthToDays(dropSharedYear(rows), context.dateField), 'endDate');
}

/** Turns a table into the preview's rows, in sheet order. Questions go to `questions`. */
export function readRows({ table, columnIndexes, options, seasonData, questions }) {
  const { collection } = options;
  const format = ROW_FORMATS[collection];
  const familyContext = {
    ...seasonData,
    collection,
    questions,
    dateField: format.dateField,
    defaultPlayerId: options.playerId,
    tournamentsByKey: groupByKey(seasonData.tournaments, ({ name }) => toMatchKey(name)),
  };
  const rows = prepareRows(table, columnIndexes, familyContext);
  const dataRows = rows.filter((row) => !row.skipReason).map(createRowReader);
  if (dataRows.length > MAX_ROW_COUNT) {
    throw createRowLimitProblem();
  }

  const context = { ...familyContext, ...createCellReaders(dataRows, format, questions) };
  const results = rows.map((row) =>
    row.skipReason
      ? describeUnsavedRow(row, 'skipped', [{ code: row.skipReason }])
      : readRow(createRowReader(row), format, context),
  );

  const records = results.flatMap((result) => result.record ?? []);
  const duplicates = findDuplicates(collection, records, seasonData[collection]);
  return results.map((result) =>
    duplicates.has(result.record) ? { ...result, status: 'duplicate' } : result,
  );
}
