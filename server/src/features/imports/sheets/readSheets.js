import { Problem } from '../../../problem.js';
import { readCsvSheet } from './readCsv.js';
import { readXlsxSheets } from './readXlsx.js';

/**
 * @typedef {string | number} Cell A workbook's numeric cells stay numbers; an empty cell is ''.
 * @typedef {{rowNumber: number, cells: Cell[]}} SheetRow `rowNumber` is the one that Excel shows.
 * @typedef {{name: string, rows: SheetRow[]}} Sheet Holds no empty rows. CSV has no name.
 */

const ZIP_SIGNATURE = '504b0304';
const UNSUPPORTED_SIGNATURES = {
  d0cf11e0: 'legacy_workbook', // .xls, and password-protected .xlsx
  25504446: 'unsupported_file', // PDF
  '89504e47': 'unsupported_file', // PNG
  ffd8ff: 'unsupported_file', // JPEG
};

/**
 * The content decides the format, because pickers report unreliable names and media types.
 *
 * @param {Buffer} bytes
 * @returns {Sheet[]}
 */
export function readSheets(bytes) {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === ZIP_SIGNATURE) {
    return readXlsxSheets(bytes);
  }
  for (const [prefix, code] of Object.entries(UNSUPPORTED_SIGNATURES)) {
    if (signature.startsWith(prefix)) {
      throw new Problem(422, code, `File signature ${signature} is neither CSV nor XLSX`);
    }
  }
  return [readCsvSheet(bytes)];
}
