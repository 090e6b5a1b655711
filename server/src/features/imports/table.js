import { Problem } from '../../problem.js';
import { listDateReadings } from './cells/dateText.js';
import { getCellText } from './cells/text.js';
import { countKnownHeaders, hasRequiredColumns, matchColumns } from './columns.js';
import {
  createColumnLimitProblem,
  createRowLimitProblem,
  HEADER_SEARCH_ROW_COUNT,
  MAX_COLUMN_COUNT,
  MAX_READ_ROW_COUNT,
} from './sheets/limits.js';

const MIN_HEADER_CELL_COUNT = 2;
const MAX_SAMPLE_LENGTH = 60;

/** The first of `items` with the highest score. */
export function findBest(items, getScore) {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

export function hasDate(cells) {
  return cells
    .slice(0, MAX_COLUMN_COUNT)
    .map(getCellText)
    .some((text) => listDateReadings(text).length > 0);
}

function countFilledCells({ cells }) {
  return cells.filter((cell) => getCellText(cell)).length;
}

/** The row with the most known column names, or else the fullest row above the data. */
function findHeaderRow(rows) {
  const topRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const candidates = topRows.filter((row) => !hasDate(row.cells));
  const namedRow = findBest(candidates, (row) => countKnownHeaders(row.cells));
  if (namedRow && countKnownHeaders(namedRow.cells) >= MIN_HEADER_CELL_COUNT) {
    return namedRow;
  }
  // A preamble can have dates too, but in rows that are shorter than the median data row.
  const datedRows = topRows.filter((row) => hasDate(row.cells));
  const cellCounts = datedRows.map(countFilledCells).sort((first, second) => first - second);
  const medianCount = cellCounts[Math.floor(cellCounts.length / 2)];
  const firstDataRow = datedRows.find((row) => countFilledCells(row) >= medianCount);
  const row = findBest(
    topRows.slice(0, Math.max(0, topRows.indexOf(firstDataRow))),
    countFilledCells,
  );
  return candidates.includes(row) && countFilledCells(row) >= MIN_HEADER_CELL_COUNT ? row : null;
}

function splitSheet({ name, rows }) {
  const headerRow = findHeaderRow(rows);
  return {
    sheetName: name,
    headers: headerRow?.cells.map(getCellText) ?? [],
    rows: rows.slice(rows.indexOf(headerRow) + 1),
    readRowCount: rows.length,
  };
}

function scoreTable(collection, { headers }) {
  const columnIndexes = matchColumns(collection, headers);
  const requiredScore = hasRequiredColumns(collection, columnIndexes) ? MAX_COLUMN_COUNT : 0;
  return Object.keys(columnIndexes).length + requiredScore;
}

function describeColumns({ headers, rows }) {
  const columnCount = Math.max(
    ...[headers, ...rows.map((row) => row.cells)].map(
      (cells) => cells.findLastIndex((cell) => cell !== '') + 1,
    ),
  );
  if (columnCount > MAX_COLUMN_COUNT) {
    throw createColumnLimitProblem();
  }
  return Array.from({ length: columnCount }, (_, index) => {
    const sampleRow = rows.find((row) => getCellText(row.cells[index]));
    return {
      header: headers[index] ?? '',
      sample: getCellText(sampleRow?.cells[index]).slice(0, MAX_SAMPLE_LENGTH),
    };
  });
}

/**
 * Selects the sheet named `sheetName`, or else the one that fits `collection` best, and separates
 * its header from its data rows.
 *
 * @param {import('./sheets/readSheets.js').Sheet[]} sheets
 */
export function selectTable(sheets, { collection, sheetName }) {
  const tables = sheets.map(splitSheet).filter((table) => table.rows.length > 0);
  if (tables.length === 0) {
    throw new Problem(422, 'no_rows', 'The spreadsheet has no data rows');
  }
  const table =
    tables.find((candidate) => candidate.sheetName === sheetName) ??
    findBest(tables, (candidate) => scoreTable(collection, candidate));
  if (table.readRowCount > MAX_READ_ROW_COUNT) {
    throw createRowLimitProblem();
  }
  return {
    ...table,
    sheetNames: tables.map((candidate) => candidate.sheetName),
    columns: describeColumns(table),
  };
}
