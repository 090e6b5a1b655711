import { getCellText, isPlaceholder, shortenText } from '../cells/text.js';

const MAX_QUOTED_LENGTH = 60;

/** @typedef {ReturnType<typeof createRowReader>} RowReader */

/**
 * Gives access to a row's cells by field, and collects its issues. A row with an error has no
 * record. One with a skip reason has a record, which is saved only if the user includes it.
 *
 * @param {import('../sheets/readSheets.js').SheetRow & {section: import('./sections.js').Section}} row
 */
export function createRowReader({ rowNumber, cells, section }) {
  const [errors, warnings, skipReasons, extraNotes] = [[], [], [], []];
  const getCell = (field) => cells[section.columnIndexes[field]] ?? '';
  const getText = (field) => getCellText(getCell(field));
  const getHeader = (field) => section.headers[section.columnIndexes[field]] ?? '';
  const createIssue = (field, code, text = getText(field)) => ({
    field,
    code,
    value: shortenText(text, MAX_QUOTED_LENGTH),
  });

  function moveToNotes(field, code, text) {
    warnings.push(createIssue(field, code, text));
    extraNotes.push(text ?? [getHeader(field), getText(field)].filter(Boolean).join(': '));
  }

  return {
    rowNumber,
    cells,
    section,
    errors,
    warnings,
    skipReasons,
    extraNotes,
    getCell,
    getText,
    getHeader,
    getLine: (field) => getText(field).replace(/[\t\r\n]+/g, ' '),
    /** For cells that hold a date, a number or a keyword, where "TBD" means empty. */
    getValue: (field) => (isPlaceholder(getText(field)) ? '' : getText(field)),
    addError: (field, code, limit) => errors.push({ ...createIssue(field, code), limit }),
    /** Adds a warning, and appends `text` (by default the header and the cell) to the notes. */
    moveToNotes,
    /** Returns `parse(text)` of an optional cell. Text that yields nothing moves to the notes. */
    readOptional(field, parse) {
      const text = this.getValue(field);
      const value = text ? (parse(text) ?? null) : null;
      if (text && value === null) {
        moveToNotes(field, 'unreadable_cell');
      }
      return value;
    },
    /** Returns `parse(text)` of a required date cell, or null with an error. */
    readRequiredDate(field, parse) {
      const text = this.getValue(field);
      const dates = text ? parse(text) : null;
      if (!dates) {
        this.addError(field, text ? 'invalid_date' : 'required');
      }
      return dates;
    },
  };
}
