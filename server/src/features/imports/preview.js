import { createHash } from 'node:crypto';
import { hasRequiredColumns, listFields, matchTableColumns } from './columns.js';
import { createQuestionLog } from './questions.js';
import { readRows } from './rows/readRows.js';
import { readSheets } from './sheets/readSheets.js';
import { selectTable } from './table.js';

/**
 * Computes what an import would save. It has no side effects, and the confirmation runs it again.
 * `rows` is empty until the required columns are matched and every question is answered.
 *
 * @param {Buffer} bytes
 * @param {object} options `ImportOptions` of the OpenAPI file.
 * @param {{family: object, players: object[], tournaments: object[], expenses: object[]}} seasonData
 */
export function buildPreview(bytes, options, seasonData) {
  const { collection } = options;
  const table = selectTable(readSheets(bytes), options);
  const columnIndexes = options.columnIndexes ?? matchTableColumns(collection, table);
  const questionLog = createQuestionLog(options.answers ?? {});
  const allRows = hasRequiredColumns(collection, columnIndexes)
    ? readRows({ table, columnIndexes, options, seasonData, questions: questionLog })
    : [];
  const questions = questionLog.list();
  const rows = questions.some((question) => question.answer === null) ? [] : allRows;
  return {
    sheetName: table.sheetName,
    sheetNames: table.sheetNames,
    columns: table.columns,
    fields: listFields(collection),
    columnIndexes,
    questions,
    rows,
    previewHash: createHash('sha256').update(JSON.stringify(rows)).digest('hex'),
  };
}
