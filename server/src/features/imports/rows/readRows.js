import { group } from 'd3-array';
import { getMaxLengths } from '../../../openapi.js';
import { createAmountReaders } from '../cells/amounts.js';
import { createDateReader } from '../cells/dateReader.js';
import { getCellText, shortenText, toMatchKey } from '../cells/text.js';
import { createCountProblem, MAX_ROW_COUNT } from '../sheets/limits.js';
import { addMonthToDays } from './dayOnlyDates.js';
import { markDuplicates } from './duplicates.js';
import { dropSavedFees, readEntryFee } from './entryFee.js';
import { findSkipReason, readExpenseRow } from './expenseRow.js';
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
    findSkipReason,
    dateField: 'date',
    notesField: 'note',
    otherDateFields: ['tournamentStart'],
    maxLengths: getMaxLengths('expenses.yaml', 'Expense'),
  },
};

function createCellReaders(rows, { dateField, otherDateFields }, questions) {
  const listValues = (field) => rows.map((row) => row.getValue(field)).filter(Boolean);
  const listCells = (field) => rows.map((row) => row.getCell(field));
  const unsignedCells = ['refund', 'fee'].flatMap(listCells);
  const otherDateTexts = otherDateFields.flatMap(listValues);
  return {
    readDates: createDateReader({ rowDateTexts: listValues(dateField), otherDateTexts }, questions),
    ...createAmountReaders(listCells('amount'), unsignedCells, questions),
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
  const entryFee = row.errors.length === 0 ? readEntryFee(row, record, context) : undefined;
  fitTextFields(row, record, format);
  // In CSV, an unquoted "1,234.50" splits into two cells and shifts the rest of the row.
  const headerCount = row.section.headers.length;
  if (context.isCsv && headerCount > 0 && row.cells.slice(headerCount).some(getCellText)) {
    row.addError(undefined, 'extra_cells');
  }
  if (row.errors.length > 0) {
    return describeUnsavedRow(row, 'invalid', row.errors);
  }
  const code = format.findSkipReason?.(row);
  const issues = code ? [{ code }] : row.warnings;
  return { rowNumber: row.rowNumber, status: code ? 'skipped' : 'new', record, entryFee, issues };
}

// One year for the whole sheet may be a season's name, with the season running past New Year.
function dropSharedYear(rows) {
  const years = new Set(rows.filter((row) => !row.skipReason).map((row) => row.section.year));
  return years.size > 1
    ? rows
    : rows.map((row) => ({ ...row, section: { ...row.section, year: undefined } }));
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
    isCsv: table.name === '',
    maxNameLength: ROW_FORMATS.tournaments.maxLengths.name,
    defaultPlayerId: options.playerId,
    tournamentsByKey: group(seasonData.tournaments, ({ name }) => toMatchKey(name)),
  };
  const firstSection = { headers: table.headers, columnIndexes };
  const sheetRows = dropSharedYear(assignSections(table.rows, firstSection, familyContext));
  const rows = [format.dateField, 'endDate'].reduce(addMonthToDays, sheetRows).map(createRowReader);
  const dataRows = rows.filter((row) => !row.skipReason);
  if (dataRows.length > MAX_ROW_COUNT) {
    throw createCountProblem('rows');
  }

  const context = { ...familyContext, ...createCellReaders(dataRows, format, questions) };
  const results = rows.map((row) =>
    row.skipReason
      ? describeUnsavedRow(row, 'skipped', [{ code: row.skipReason }])
      : readRow(row, format, context),
  );
  markDuplicates(collection, results, seasonData);
  dropSavedFees(results, seasonData.expenses);
  return results;
}
