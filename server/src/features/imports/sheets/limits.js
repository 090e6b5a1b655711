import { MAX_SPREADSHEET_BYTE_COUNT } from '../../../domain/spreadsheets.js';
import { Problem } from '../../../problem.js';

export const MAX_ROW_COUNT = 5000;
export const MAX_COLUMN_COUNT = 100;
export const HEADER_SEARCH_ROW_COUNT = 30;
/** The margin is for a title, the header and totals. */
export const MAX_READ_ROW_COUNT = MAX_ROW_COUNT + 100;

export function createSizeProblem(code, limit = MAX_SPREADSHEET_BYTE_COUNT) {
  return new Problem(413, code, `The spreadsheet exceeds ${limit} bytes`, { limit });
}

/** @param {'rows' | 'columns'} unit */
export function createCountProblem(unit) {
  const limit = unit === 'rows' ? MAX_ROW_COUNT : MAX_COLUMN_COUNT;
  return new Problem(422, `too_many_${unit}`, `The sheet exceeds ${limit} ${unit}`, { limit });
}
