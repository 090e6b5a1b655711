import { createHash } from 'node:crypto';
import { Problem } from '../../problem.js';
import {
  findBetterCollection,
  hasRequiredColumns,
  listFields,
  matchTableColumns,
} from './columns.js';
import { createQuestionLog } from './questions.js';
import { readRows } from './rows/readRows.js';
import { readSheets } from './sheets/readSheets.js';
import { describeColumns, selectTable } from './table.js';

/**
 * Computes what an import would save. It has no side effects, and the confirmation runs it again.
 * `rows` is empty until the required columns are matched and every question is answered.
 *
 * @param {Buffer} bytes
 * @param {object} options `ImportOptions` of the OpenAPI file.
 * @param {object} seasonData The result of `loadSeasonData`.
 */
export function buildPreview(bytes, options, seasonData) {
  const { collection } = options;
  const { table, sheetNames } = selectTable(readSheets(bytes), options);
  const columns = describeColumns(table);
  const columnIndexes = options.columnIndexes ?? matchTableColumns(collection, table);
  const questionLog = createQuestionLog(options.answers ?? {});
  const allRows = hasRequiredColumns(collection, columnIndexes)
    ? readRows({ table, columnIndexes, options, seasonData, questions: questionLog })
    : [];
  const questions = questionLog.list();
  const rows = questions.some((question) => question.answer === null) ? [] : allRows;
  return {
    sheetName: table.name,
    sheetNames,
    suggestedCollection: findBetterCollection(collection, table.headers),
    columns,
    fields: listFields(collection),
    columnIndexes,
    questions,
    rows,
    previewHash: createHash('sha256').update(JSON.stringify(rows)).digest('hex'),
  };
}

/** The worker's entry point. It returns a `Problem`, which would lose its class if thrown. */
export function runPreviewTask({ bytes, options, seasonData }) {
  try {
    return { preview: buildPreview(Buffer.from(bytes), options, seasonData) };
  } catch (error) {
    if (error instanceof Problem) {
      return { problem: error.toJSON() };
    }
    throw error;
  }
}
