import { Problem } from '../../../problem.js';
import { readCsvSheet } from './readCsv.js';
import { readXlsxSheets } from './readXlsx.js';

/**
 * @typedef {string | number} Cell A workbook's numeric cells stay numbers; an empty cell is ''.
 * @typedef {{rowNumber: number, cells: Cell[]}} SheetRow `rowNumber` is the one that Excel shows.
 * @typedef {{name: string, rows: SheetRow[]}} Sheet Holds no empty rows. CSV has no name.
 */

const ZIP_SIGNATURE = '504b0304';
const LEGACY_SIGNATURE = 'd0cf11e0';
const PDF_OR_IMAGE_SIGNATURE = /^(25504446|89504e47|ffd8ff)/;

/** The content decides the format, because pickers report unreliable names and media types. */
export function readSheets(bytes) {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === LEGACY_SIGNATURE) {
    throw new Problem(422, 'legacy_workbook', 'The file is .xls or a password-protected .xlsx');
  }
  if (PDF_OR_IMAGE_SIGNATURE.test(signature)) {
    throw new Problem(422, 'unsupported_file', `File signature ${signature} is not CSV or XLSX`);
  }
  return signature === ZIP_SIGNATURE ? readXlsxSheets(bytes) : [readCsvSheet(bytes)];
}
