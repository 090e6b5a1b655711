import { getCellText, isPlaceholder, shortenText } from '../cells/text.js';

const MAX_QUOTED_LENGTH = 60;

/** @typedef {ReturnType<typeof createRowReader>} RowReader */

/**
 * Gives access to a row's cells by field, and collects its issues. An error keeps the row from
 * being saved; a warning does not.
 *
 * @param {import('../sheets/readSheets.js').SheetRow & {section: import('./sections.js').Section}} row
 */
export function createRowReader(row) {
  const { cells, section } = row;
  const [errors, warnings, extraNotes] = [[], [], []];
  const getCell = (field) => cells[section.columnIndexes[field]] ?? '';
  const getText = (field) => getCellText(getCell(field));
  const getHeader = (field) => section.headers[section.columnIndexes[field]] ?? '';
  const quote = (text) => shortenText(text, MAX_QUOTED_LENGTH);
  return {
    ...row,
    errors,
    warnings,
    extraNotes,
    getCell,
    getText,
    getHeader,
    getLine: (field) => getText(field).replace(/[\t\r\n]+/g, ' '),
    /** For cells that hold a date, a number or a keyword, where "TBD" means empty. */
    getValue: (field) => (isPlaceholder(getText(field)) ? '' : getText(field)),
    addError: (field, code, limit) =>
      errors.push({ field, code, limit, value: quote(getText(field)) }),
    /** Appends `text`, by default the header and the cell, to the notes. */
    keepInNotes(field, text) {
      const labeledText = [getHeader(field), getText(field)].filter(Boolean).join(': ');
      extraNotes.push(text ?? (getText(field) && labeledText));
    },
    /** As `keepInNotes`, with a warning. */
    moveToNotes(field, code, text) {
      warnings.push({ field, code, value: quote(text ?? getText(field)) });
      this.keepInNotes(field, text);
    },
    /** Returns `parse(text)` of an optional cell. Text that yields nothing moves to the notes. */
    readOptional(field, parse) {
      const text = this.getValue(field);
      const value = text ? (parse(text) ?? null) : null;
      if (text && value === null) {
        this.moveToNotes(field, 'unreadable_cell');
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
