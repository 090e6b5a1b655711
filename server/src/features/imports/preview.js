import { createHash } from 'node:crypto';
import { hasRequiredColumns, listFields, matchColumns } from './columns.js';
import { createQuestionLog } from './questions.js';
import { readRows } from './rows/readRows.js';
import { selectTable } from './table.js';

/**
 * Works out what an import would save. It has no side effects, and the confirmation runs it again.
 * `rows` is empty until the required columns are matched and every question is answered.
 *
 * @param {import('./sheets/readSheets.js').Sheet[]} sheets
 * @param {object} options `ImportOptions` of the OpenAPI file.
 * @param {{family: object, players: object[], tournaments: object[], expenses: object[]}} seasonData
 */
export function buildPreview(sheets, options, seasonData) {
  const { collection } = options;
  const table = selectTable(sheets, options);
  const columnIndexes = options.columnIndexes ?? matchColumns(collection, table.headers);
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
