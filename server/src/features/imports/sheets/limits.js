import { MAX_SPREADSHEET_BYTE_COUNT } from '../../../domain/spreadsheets.js';
import { Problem } from '../../../problem.js';

export const MAX_ROW_COUNT = 5000;
export const MAX_COLUMN_COUNT = 100;
export const HEADER_SEARCH_ROW_COUNT = 30;

/** Readers stop here. The margin leaves room for a title, the header and totals. */
export const MAX_READ_ROW_COUNT = MAX_ROW_COUNT + 100;

export function createSizeProblem(code) {
  return new Problem(413, code, `The spreadsheet exceeds ${MAX_SPREADSHEET_BYTE_COUNT} bytes`, {
    limit: MAX_SPREADSHEET_BYTE_COUNT,
  });
}

export function createRowLimitProblem() {
  return new Problem(422, 'too_many_rows', `The sheet has more than ${MAX_ROW_COUNT} rows`, {
    limit: MAX_ROW_COUNT,
  });
}

export function createColumnLimitProblem() {
  const detail = `The sheet has more than ${MAX_COLUMN_COUNT} columns`;
  return new Problem(422, 'too_many_columns', detail, { limit: MAX_COLUMN_COUNT });
}
