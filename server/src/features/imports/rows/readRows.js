import { getMaxLengths } from '../../../openapi.js';
import { createAmountReaders } from '../cells/amounts.js';
import { createDateReader } from '../cells/dateReader.js';
import { getCellText, shortenText, toMatchKey } from '../cells/text.js';
import { createRowLimitProblem, MAX_ROW_COUNT } from '../sheets/limits.js';
import { addMonthToDays } from './dayOnlyDates.js';
import { groupByKey, markDuplicates } from './duplicates.js';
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
    notesField: 'notes',
    otherDateFields: ['endDate', 'entryDeadline', 'withdrawalDeadline'],
    maxLengths: getMaxLengths('tournaments.yaml', 'Tournament'),
  },
  expenses: {
    readRecord: readExpenseRow,
    dateField: 'date',
    notesField: 'note',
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

/** Shortens text that exceeds its field, and appends to the notes what no other field holds. */
function fitTextFields(row, record, { maxLengths, notesField }) {
  const { [notesField]: maxNotesLength, ...otherLengths } = maxLengths;
  for (const [field, maxLength] of Object.entries(otherLengths)) {
    const text = record[field];
    if (text && shortenText(text, maxLength) !== text) {
      row.moveToNotes(field, 'shortened', text);
      record[field] = shortenText(text, maxLength);
    }
  }
  record[notesField] = [record[notesField], ...row.extraNotes].filter(Boolean).join(' · ');
  if ([...record[notesField]].length > maxNotesLength) {
    row.addError(notesField, 'too_long', maxNotesLength);
  }
}

// In CSV, an unquoted "1,234.50" splits into two cells and shifts the rest of the row.
function checkCellCount(row) {
  const { headers } = row.section;
  if (headers.length > 0 && row.cells.slice(headers.length).some(getCellText)) {
    row.addError(undefined, 'extra_cells');
  }
}

function describeUnsavedRow({ rowNumber, cells }, status, issues) {
  const summary = cells.map(getCellText).filter(Boolean).join(' · ');
  return { rowNumber, status, summary: shortenText(summary, MAX_SUMMARY_LENGTH), issues };
}

function readRow(row, format, context) {
  const playerId = readPlayerId(row, context);
  if (!playerId) {
    return describeUnsavedRow(row, 'skipped', [{ code: 'other_player' }]);
  }
  const record = { playerId, ...format.readRecord(row, { ...context, playerId }) };
  fitTextFields(row, record, format);
  if (context.isCsv) {
    checkCellCount(row);
  }
  if (row.errors.length > 0) {
    return describeUnsavedRow(row, 'invalid', row.errors);
  }
  const { rowNumber, skipReasons, warnings } = row;
  return skipReasons.length > 0
    ? { rowNumber, status: 'skipped', record, issues: skipReasons }
    : { rowNumber, status: 'new', record, issues: warnings };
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
    isCsv: table.sheetName === '',
    maxNameLength: ROW_FORMATS.tournaments.maxLengths.name,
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
  markDuplicates(collection, results, seasonData[collection]);
  return results;
}
