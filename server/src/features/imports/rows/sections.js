import { hasDate, parseMonthName } from '../cells/dateText.js';
import { getCellText, toMatchKey } from '../cells/text.js';
import { hasRequiredColumns, matchColumns } from '../columns.js';
import { createRowReader } from './rowReader.js';

/**
 * @typedef {object} Section What the rows above a row, and its own cells, say about it.
 * @property {string[]} headers
 * @property {Record<string, number>} columnIndexes
 * @property {number} [month]
 * @property {number} [year]
 * @property {string} [playerName] From a heading.
 * @property {string} [tournamentHeading]
 * @property {string} [previousTournamentName] The last Tournament cell that is filled.
 */

const PERIOD = /^(?<monthName>[a-z]+)?[.,\s]*(?<year>20\d\d)?:?$/i;
const TOTAL_LABEL = /^(\S+ ){0,2}(sub-?)?totals?:?( \S+){0,3}$|^(sum|average):?$/i;
const SUMMARY_WORD =
  /^((sub)?totals?|sub|grand|running|season|year(ly)?|month(ly)?|ytd|q[1-4]|20\d\d|spent|balance|expenses|for|so|far|to|date)$/;
const NO_TOURNAMENT = { tournamentHeading: undefined, previousTournamentName: undefined };

/** Reads "March", "2027" or "March 2027"; null for other text. */
function parsePeriod(text) {
  const { monthName, year } = PERIOD.exec(text)?.groups ?? {};
  const month = monthName && parseMonthName(monthName.toLowerCase());
  if (monthName ? !month : !year) {
    return null;
  }
  return { ...(month && { month }), ...(year && { year: Number(year) }) };
}

function parseHeading(text, { collection, players, tournamentsByKey }) {
  const key = toMatchKey(text);
  if (players.some((player) => toMatchKey(player.name) === key)) {
    return { playerName: text };
  }
  if (collection === 'expenses' && tournamentsByKey.has(key)) {
    return { tournamentHeading: text };
  }
  return parsePeriod(text);
}

/** True for "Total", "January total" and "Total spent", but not for "Hotel total". */
function isSummaryLabel(text) {
  const words = text.toLowerCase().match(/\w+/g);
  return words.every((word) => SUMMARY_WORD.test(word) || parseMonthName(word));
}

/**
 * A row with a date or its placeholder is a total only beside a summary label, as in
 * "12/31/26, Total, 5000". A categorized expense and a dated tournament never are.
 */
function isTotalsRow(row, isDated, { collection, dateField }) {
  const labels = row.cells.map(getCellText).filter((text) => TOTAL_LABEL.test(text));
  const hasValue = (field) => row.getText(field) && !TOTAL_LABEL.test(row.getText(field));
  if (!hasValue(dateField)) {
    return labels.length > 0;
  }
  const isRecord = collection === 'expenses' ? hasValue('category') : isDated;
  return !isRecord && labels.some(isSummaryLabel);
}

function isRepeatedHeader({ cells, section: { headers } }) {
  const isSame = (header, index) => toMatchKey(header) === toMatchKey(getCellText(cells[index]));
  return headers.length > 0 && headers.every(isSame);
}

// These are often merged cells, which hold their value in the first row only.
function readGroupingCells(row) {
  const tournamentName = row.getLine('tournament');
  return {
    ...parsePeriod(row.getValue('month')),
    ...parsePeriod(row.getValue('year')),
    ...(tournamentName && { previousTournamentName: tournamentName }),
  };
}

/** @returns {{changes?: Partial<Section>, skipReason?: string}} */
function classifyRow(row, isLastRow, context) {
  if (isRepeatedHeader(row)) {
    return { skipReason: 'repeated_header' };
  }
  const isDated = hasDate([row.getCell(context.dateField)]);
  // A second table may have other columns than the first.
  const columnIndexes = isDated ? {} : matchColumns(context.collection, row.cells);
  if (hasRequiredColumns(context.collection, columnIndexes)) {
    const headers = row.cells.map(getCellText);
    return { changes: { headers, columnIndexes }, skipReason: 'repeated_header' };
  }
  if (isTotalsRow(row, isDated, context)) {
    return { changes: NO_TOURNAMENT, skipReason: 'totals_row' };
  }
  const texts = row.cells.map(getCellText).filter(Boolean);
  if (texts.length > 1) {
    return { changes: readGroupingCells(row) };
  }
  // An amount alone in the last row is a sum. Elsewhere it may be an expense, and is reported as a problem.
  if (/^\W*\d/.test(row.getValue('amount'))) {
    return isLastRow ? { skipReason: 'totals_row' } : {};
  }
  const heading = parseHeading(texts[0] ?? '', context);
  return { changes: { ...NO_TOURNAMENT, ...heading }, skipReason: heading && 'heading' };
}

/**
 * Gives each row its `section` and, when it holds no record, a `skipReason`.
 *
 * @param {import('../sheets/readSheets.js').SheetRow[]} sheetRows
 * @param {Section} firstSection
 */
export function assignSections(sheetRows, firstSection, context) {
  let section = firstSection;
  return sheetRows.map((sheetRow, index) => {
    const row = createRowReader({ ...sheetRow, section });
    const { changes, skipReason } = classifyRow(row, index === sheetRows.length - 1, context);
    section = { ...section, ...changes };
    return { ...sheetRow, section, skipReason };
  });
}
