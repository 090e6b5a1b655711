import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { CsvError, parse } from 'csv-parse/sync';
import { greatest } from 'd3-array';
import { chardet } from 'jschardet';
import { createFieldError } from '../../../domain/fieldErrors.js';
import { Problem } from '../../../problem.js';
import { hasDate } from '../cells/dateText.js';
import { countKnownHeaders } from '../columns.js';
import { createCountProblem, HEADER_SEARCH_ROW_COUNT, MAX_READ_ROW_COUNT } from './limits.js';

const ENCODINGS = ['utf-8', 'utf-16-le', 'utf-16-be', 'cp1252'];
// A tie goes to the earlier delimiter, which is the rarer in text.
const DELIMITERS = ['\t', ';', ','];
// csv-parse builds an error for each row, even an empty one, whose length differs from the first.
const MAX_UNEVEN_ROW_COUNT = 4 * MAX_READ_ROW_COUNT;
const CSV_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  skip_empty_lines: true,
};

// Precedes the sample, in which jschardet would take a leading "BMW Open" for a bitmap's signature.
const SAMPLE_PREFIX = Buffer.from('\n\n');

function decodeText(bytes) {
  const sample = Buffer.concat([SAMPLE_PREFIX, bytes]);
  const options = { includeEncodings: ENCODINGS, maxBytes: sample.length + 1 };
  // jschardet's "utf-16-le" is the Encoding Standard's "utf-16le". A BOM overrides the label.
  return legacyHookDecode(bytes, chardet.detect(sample, options).encoding?.replace('16-', '16'));
}

// Field counts alone select the comma in a file that has semicolons and decimal commas.
function scoreDelimiter(text, delimiter) {
  const limits = { to: HEADER_SEARCH_ROW_COUNT, skip_records_with_error: true };
  const rows = parse(text, { ...CSV_OPTIONS, ...limits, delimiter });
  const splitRows = rows.filter((cells) => cells.length > 1);
  const headerCount = Math.max(0, ...splitRows.map(countKnownHeaders));
  return headerCount + splitRows.length + splitRows.filter(hasDate).length;
}

/** @returns {import('./readSheets.js').Sheet} */
export function readCsvSheet(bytes) {
  const text = decodeText(bytes);
  const delimiter = greatest(DELIMITERS, (candidate) => scoreDelimiter(text, candidate));
  const rows = [];
  // The option `to` cannot enforce the limit: it counts rows of empty cells, and ends silently.
  function addRow(cells, info) {
    if (rows.length > MAX_READ_ROW_COUNT || info.invalid_field_length > MAX_UNEVEN_ROW_COUNT) {
      throw createCountProblem('rows');
    }
    if (cells.some((cell) => cell.trim())) {
      rows.push({ rowNumber: info.records + info.empty_lines, cells });
    }
  }
  try {
    parse(text, { ...CSV_OPTIONS, delimiter, on_record: addRow });
    return { name: '', rows };
  } catch (error) {
    if (error instanceof CsvError) {
      const field = `rows.${error.records + error.empty_lines + 1}`;
      const errors = [createFieldError(field, 'invalid', error.message)];
      throw new Problem(422, 'malformed_csv', error.message, { errors });
    }
    throw error;
  }
}
