import { listDateReadings, MONTH_NAMES } from '../cells/dateText.js';
import { getCellText } from '../cells/text.js';

const DAY_OR_DAY_RANGE = /^\d\d?(st|nd|rd|th)?( ?[-–—] ?\d\d?(st|nd|rd|th)?)?$/i;

function getDayText({ cells, section }, field) {
  const text = getCellText(cells[section.columnIndexes[field]]);
  return section.month && DAY_OR_DAY_RANGE.test(text) ? text : '';
}

function isDateInOwnMonth(row, field) {
  return listDateReadings(getDayText(row, field)).some(
    ({ start }) => start.month === row.section.month,
  );
}

/**
 * Puts each row's month, from a heading or a Month column, before a cell of `field` that has only
 * days: "6-7" under February is not June 7. A column where most such cells are dates in their own
 * month ("2-6" under February) is left as it is.
 */
export function addMonthToDays(rows, field) {
  const dayRows = rows.filter((row) => getDayText(row, field));
  const dateCount = dayRows.filter((row) => isDateInOwnMonth(row, field)).length;
  if (dateCount * 2 > dayRows.length) {
    return rows;
  }
  return rows.map((row) => {
    const { month, columnIndexes } = row.section;
    const text = getDayText(row, field);
    return text
      ? { ...row, cells: row.cells.with(columnIndexes[field], `${MONTH_NAMES[month - 1]} ${text}`) }
      : row;
  });
}
