import { greatest, max, median } from 'd3-array';
import { Problem } from '../../problem.js';
import { hasDate } from './cells/dateText.js';
import { getCellText, shortenText } from './cells/text.js';
import { countKnownHeaders, hasRequiredColumns, matchColumns } from './columns.js';
import * as limits from './sheets/limits.js';

const MIN_HEADER_CELL_COUNT = 2;
const MAX_SAMPLE_LENGTH = 60;

const countFilledCells = ({ cells }) => cells.filter((cell) => getCellText(cell)).length;

/** The row with the most known column names, or else the fullest row above the data. */
function findHeaderRow(rows) {
  const topRows = rows.slice(0, limits.HEADER_SEARCH_ROW_COUNT);
  const candidates = topRows.filter((row) => !hasDate(row.cells));
  const namedRow = greatest(candidates, (row) => countKnownHeaders(row.cells));
  if (namedRow && countKnownHeaders(namedRow.cells) >= MIN_HEADER_CELL_COUNT) {
    return namedRow;
  }
  // A preamble can have dates too, but in rows that are shorter than the median data row.
  const datedRows = topRows.filter((row) => hasDate(row.cells));
  const medianCount = median(datedRows, countFilledCells);
  const firstDataRow = datedRows.find((row) => countFilledCells(row) >= medianCount);
  const rowsAboveData = firstDataRow ? topRows.slice(0, topRows.indexOf(firstDataRow)) : [];
  const row = greatest(rowsAboveData, countFilledCells);
  return candidates.includes(row) && countFilledCells(row) >= MIN_HEADER_CELL_COUNT ? row : null;
}

function splitSheet({ name, rows }) {
  const headerRow = findHeaderRow(rows);
  const headers = headerRow?.cells.map(getCellText) ?? [];
  return { name, headers, rows: rows.slice(rows.indexOf(headerRow) + 1), rowCount: rows.length };
}

function scoreTable(collection, { headers }) {
  const columnIndexes = matchColumns(collection, headers);
  const requiredScore = hasRequiredColumns(collection, columnIndexes) ? limits.MAX_COLUMN_COUNT : 0;
  return Object.keys(columnIndexes).length + requiredScore;
}

export function describeColumns({ headers, rows }) {
  const getWidth = (cells) => cells.findLastIndex((cell) => cell !== '') + 1;
  const columnCount = max([headers, ...rows.map((row) => row.cells)], getWidth);
  if (columnCount > limits.MAX_COLUMN_COUNT) {
    throw limits.createCountProblem('columns');
  }
  return Array.from({ length: columnCount }, (_, index) => {
    const sample = getCellText(rows.find((row) => getCellText(row.cells[index]))?.cells[index]);
    return { header: headers[index] ?? '', sample: shortenText(sample, MAX_SAMPLE_LENGTH) };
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
    tables.find(({ name }) => name === sheetName) ??
    greatest(tables, (candidate) => scoreTable(collection, candidate));
  if (table.rowCount > limits.MAX_READ_ROW_COUNT) {
    throw limits.createCountProblem('rows');
  }
  return { table, sheetNames: tables.map(({ name }) => name) };
}
