import { isUtf8 } from 'node:buffer';
import chardet from 'chardet';
import { CsvError, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { createFieldError } from '../../../domain/fieldErrors.js';
import { Problem } from '../../../problem.js';
import { countKnownHeaders } from '../columns.js';
import { HEADER_SEARCH_ROW_COUNT, MAX_READ_ROW_COUNT } from './limits.js';

const DELIMITERS = [',', ';', '\t'];
const MIN_UNICODE_CONFIDENCE = 80;
const LINE_BREAK = /\r\n|\r|\n/;

function decodeText(bytes) {
  // Detection is slow, and valid UTF-8 needs none. NUL bytes indicate UTF-16 or UTF-32.
  if (isUtf8(bytes) && !bytes.includes(0)) {
    return iconv.decode(bytes, 'utf8');
  }
  // chardet cannot tell single-byte encodings apart in short text; Windows-1252 is the supported one.
  const unicodeMatch = chardet
    .analyse(bytes)
    .find(({ name, confidence }) => name.startsWith('UTF') && confidence >= MIN_UNICODE_CONFIDENCE);
  return iconv.decode(bytes, unicodeMatch?.name ?? 'windows-1252');
}

// Papa Parse goes by field counts, which a title and decimal commas upset, so a delimiter that
// yields more known column names overrides its choice.
function selectDelimiter(text) {
  const topLines = text.trimStart().split(LINE_BREAK, HEADER_SEARCH_ROW_COUNT);
  const sample = topLines.filter((line) => /[,;\t]/.test(line)).join('\n');
  const options = { delimitersToGuess: DELIMITERS, skipEmptyLines: true };
  const candidates = ['', ...DELIMITERS].map((delimiter) => {
    const { data, meta } = Papa.parse(sample, { ...options, delimiter });
    return { delimiter: meta.delimiter, score: Math.max(0, ...data.map(countKnownHeaders)) };
  });
  return candidates.sort((first, second) => second.score - first.score)[0].delimiter;
}

/** @returns {import('./readSheets.js').Sheet} */
export function readCsvSheet(bytes) {
  const text = decodeText(bytes);
  let rowNumber = 0;
  try {
    const rows = parse(text, {
      delimiter: selectDelimiter(text),
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      to: MAX_READ_ROW_COUNT + 1,
      on_record: (cells) => {
        rowNumber += 1;
        return cells.some((cell) => cell.trim()) ? { rowNumber, cells } : null;
      },
    });
    return { name: '', rows };
  } catch (error) {
    if (error instanceof CsvError) {
      const errors = [createFieldError(`rows.${rowNumber + 1}`, 'invalid', error.message)];
      throw new Problem(422, 'malformed_csv', error.message, { errors });
    }
    throw error;
  }
}
