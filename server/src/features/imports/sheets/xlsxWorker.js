import { parentPort, workerData } from 'node:worker_threads';
import readWorkbook from 'read-excel-file/universal';
import { formatRoundedNumber } from '../cells/amounts.js';
import { formatWallClock } from '../cells/excelDates.js';
import { createCellDetailsLookup } from './cellDetails.js';

function convertValue(value, { currencyLabel, isError }) {
  if (isError) {
    return '#ERROR!';
  }
  if (value instanceof Date) {
    return formatWallClock(value.getTime());
  }
  if (typeof value === 'number') {
    return currencyLabel ? `${currencyLabel} ${formatRoundedNumber(value)}` : value;
  }
  return String(value ?? '');
}

const sheets = await readWorkbook(workerData);
const getCellDetails = createCellDetailsLookup(workerData);

parentPort.postMessage(
  sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.flatMap((values, index) =>
      values.some((value) => value !== null)
        ? {
            rowNumber: index + 1,
            cells: values.map((value, columnIndex) =>
              convertValue(value, getCellDetails(sheet, index, columnIndex)),
            ),
          }
        : [],
    ),
  })),
);
