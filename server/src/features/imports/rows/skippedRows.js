import { listDateReadings, parseMonthName } from '../cells/dateText.js';
import { getCellText, toMatchKey } from '../cells/text.js';

const TOTAL_LABEL = /^(\S+ ){0,2}(sub-?)?totals?:?( \S+){0,3}$|^(sum|average):?$/i;
const SUMMARY_WORD =
  /^((sub)?totals?|sub|grand|running|season|year(ly)?|month(ly)?|ytd|q[1-4]|20\d\d|spent|balance|expenses|for|so|far|to|date)$/;

export function hasValidDate(row, dateField) {
  return listDateReadings(row.getValue(dateField)).length > 0;
}

/** True for "Total", "January total" and "Total spent", but not for "Hotel total". */
function isSummaryLabel(text) {
  const words = text.toLowerCase().match(/\w+/g);
  return words.every((word) => SUMMARY_WORD.test(word) || parseMonthName(word));
}

// A dated row can be a total too ("12/31/26, Total, 5000"), but not "Total Tennis Open" or a
// categorized expense whose note is "Total".
export function isTotalsRow(row, dateField) {
  const labels = row.cells.map(getCellText).filter((text) => TOTAL_LABEL.test(text));
  if (labels.length === 0) {
    return false;
  }
  const category = row.getValue('category');
  const hasCategory = category && !TOTAL_LABEL.test(category);
  const hasSummaryLabel = labels.some(isSummaryLabel);
  return !hasValidDate(row, dateField) || (dateField === 'date' && hasSummaryLabel && !hasCategory);
}

export function isRepeatedHeader({ cells, section: { headers } }) {
  return (
    headers.length > 0 &&
    headers.every((header, index) => toMatchKey(header) === toMatchKey(getCellText(cells[index])))
  );
}
