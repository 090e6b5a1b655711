import { parentPort, workerData } from 'node:worker_threads';
import readWorkbook from 'read-excel-file/universal';
import { formatWallClock } from '../cells/excelDates.js';

function convertValue(value) {
  if (value instanceof Date) {
    return formatWallClock(value.getTime());
  }
  return typeof value === 'number' ? value : String(value ?? '');
}

const sheets = await readWorkbook(workerData);

parentPort.postMessage(
  sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.flatMap((values, index) =>
      values.some((value) => value !== null)
        ? { rowNumber: index + 1, cells: values.map(convertValue) }
        : [],
    ),
  })),
);
