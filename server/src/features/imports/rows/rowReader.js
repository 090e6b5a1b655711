import { getCellText, isPlaceholder } from '../cells/text.js';

const MAX_QUOTED_LENGTH = 60;

/**
 * @typedef {{field?: string, code: string, value?: string, limit?: number}} RowIssue
 * @typedef {ReturnType<typeof createRowReader>} RowReader
 */

/**
 * Gives access to a row's cells by field, and collects what is wrong with it. An error keeps the
 * row from being saved; a warning does not.
 *
 * @param {import('../sheets/readSheets.js').SheetRow & {section: import('./sections.js').Section}} row
 */
export function createRowReader({ rowNumber, cells, section }) {
  const errors = [];
  const warnings = [];
  const getCell = (field) => cells[section.columnIndexes[field]] ?? '';
  const getText = (field) => getCellText(getCell(field));
  const createIssue = (field, code, details) => ({
    field,
    code,
    value: getText(field).slice(0, MAX_QUOTED_LENGTH),
    ...details,
  });
  return {
    rowNumber,
    cells,
    section,
    errors,
    warnings,
    getCell,
    getText,
    getLine: (field) => getText(field).replace(/[\t\r\n]+/g, ' '),
    /** For cells that hold a date, a number or a keyword, where "TBD" means empty. */
    getValue: (field) => (isPlaceholder(getText(field)) ? '' : getText(field)),
    addError(field, code, details) {
      errors.push(createIssue(field, code, details));
    },
    addWarning(field, code, details) {
      warnings.push(createIssue(field, code, details));
    },
  };
}

/** Reads an optional date cell, and reports text that is not a date. */
export function readOptionalDates(row, field, readDates, nearbyDate) {
  const text = row.getValue(field);
  const dates = text ? readDates(text, nearbyDate, row.section.year) : null;
  if (text && !dates) {
    row.addError(field, 'invalid_date');
  }
  return dates;
}

export function readRequiredDates(row, field, readDates, nearbyDate) {
  if (!row.getValue(field)) {
    row.addError(field, 'required');
  }
  return readOptionalDates(row, field, readDates, nearbyDate);
}

/** Joins a note with cell text that has no other place in the record, so that none is lost. */
export function joinNotes(...notes) {
  return notes.filter(Boolean).join(' · ');
}
