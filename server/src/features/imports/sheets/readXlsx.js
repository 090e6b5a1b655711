import { read, SSF, utils } from '@e965/xlsx';
import { unzipSync, zipSync } from 'fflate';
import { findCurrencyLabel } from '../../../domain/money.js';
import { MAX_SPREADSHEET_BYTE_COUNT } from '../../../domain/spreadsheets.js';
import { Problem } from '../../../problem.js';
import { formatRoundedNumber, listCurrencies } from '../cells/amounts.js';
import { expandSerialDate } from '../cells/dateText.js';
import { createSizeProblem, MAX_COLUMN_COUNT } from './limits.js';

const MAX_XML_BYTE_COUNT = 8 * 1024 * 1024;
const XML_ENTRY = /^(xl\/|_rels\/|\[Content_Types]).*\.(xml|rels)$/;
const READ_OPTIONS = { cellNF: true, cellText: false, cellHTML: false, cellFormula: false };
const DAYS_FROM_1900_TO_1904 = 1462;
const FORMAT_CURRENCY = /\[\$([^\]-]*)[^\]]*\]/g; // [$€-407]
const FORMAT_DECORATION = /\[[^\]]*\]|[_*].|["\\]/g; // colors, padding, quoting

/** Returns a function that adds to a running size, and throws when that exceeds `maxSize`. */
function createSizeCounter(maxSize) {
  let totalSize = 0;
  return function addSize(size) {
    totalSize += size;
    if (totalSize > maxSize) {
      throw createSizeProblem('workbook_too_large', maxSize);
    }
    return true;
  };
}

// SheetJS inflates every ZIP entry without a limit, so it gets an uncompressed copy of the XML.
function parseWorkbook(bytes) {
  const addSize = createSizeCounter(MAX_XML_BYTE_COUNT);
  const filter = ({ name, size, originalSize }) =>
    XML_ENTRY.test(name) && addSize(Math.max(size, originalSize));
  try {
    return read(Buffer.from(zipSync(unzipSync(bytes, { filter }), { level: 0 })), READ_OPTIONS);
  } catch (error) {
    const detail = `Cannot read the workbook: ${error.message}`;
    throw error instanceof Problem ? error : new Problem(422, 'unreadable_workbook', detail);
  }
}

function convertCell({ t: type, v: value, z: format = '' }, serialOffset) {
  if (type !== 'n') {
    return type === 'e' ? '#ERROR!' : String(value ?? '');
  }
  if (SSF.is_date(format)) {
    return expandSerialDate(String(value + serialOffset));
  }
  const formatText = format.replace(FORMAT_CURRENCY, ' $1 ').replace(FORMAT_DECORATION, '');
  if (formatText.includes('%')) {
    return `${formatRoundedNumber(value * 100)}%`;
  }
  const label = findCurrencyLabel(formatText.normalize('NFKC'));
  return label && listCurrencies(label).length ? `${label} ${formatRoundedNumber(value)}` : value;
}

// Iterates over the stored cells, in their order, because the range can span a million empty rows.
function listRows(worksheet, serialOffset, addSize) {
  const cellsByRowIndex = new Map();
  for (const address of Object.keys(worksheet).filter((key) => !key.startsWith('!'))) {
    const { r: rowIndex, c: columnIndex } = utils.decode_cell(address);
    const cell = convertCell(worksheet[address], serialOffset);
    if (String(cell).trim()) {
      const cells = cellsByRowIndex.get(rowIndex) ?? [];
      const gapLength = Math.max(0, Math.min(columnIndex, MAX_COLUMN_COUNT) - cells.length);
      addSize(gapLength + String(cell).length);
      cells.push(...Array(gapLength).fill(''), cell);
      cellsByRowIndex.set(rowIndex, cells);
    }
  }
  return [...cellsByRowIndex].map(([rowIndex, cells]) => ({ rowNumber: rowIndex + 1, cells }));
}

/** @returns {import('./readSheets.js').Sheet[]} Together no larger than a CSV file can be. */
export function readXlsxSheets(bytes) {
  const { Sheets, Workbook } = parseWorkbook(bytes);
  const serialOffset = Workbook?.WBProps?.date1904 ? DAYS_FROM_1900_TO_1904 : 0;
  const addSize = createSizeCounter(MAX_SPREADSHEET_BYTE_COUNT);
  return Object.entries(Sheets).map(([name, worksheet = {}]) => ({
    name,
    rows: listRows(worksheet, serialOffset, addSize),
  }));
}
