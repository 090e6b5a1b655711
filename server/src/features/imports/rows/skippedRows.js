import { parseDateText } from '../cells/dateText.js';
import { getCellText, toMatchKey } from '../cells/text.js';

const TOTAL_LABEL = /^(\S+ ){0,2}(sub-?)?totals?:?( \S+){0,3}$|^(sum|average):?$/i;

function hasValidDate(row, dateField) {
  const text = row.getValue(dateField);
  return Boolean(parseDateText(text, 'month_first') ?? parseDateText(text, 'day_first'));
}

// A dated row can be a total too ("12/31/26, Total, 5000"), but not "Total Tennis Open" or a
// categorized expense whose note is "Total".
function isTotalsRow(row, dateField) {
  const texts = row.cells.map(getCellText);
  if (!texts.some((text) => TOTAL_LABEL.test(text))) {
    return false;
  }
  const category = row.getValue('category');
  const hasCategory = category && !TOTAL_LABEL.test(category);
  const hasBareLabel = texts.some((text) => /^(grand |sub-?)?totals?:?$/i.test(text));
  return !hasValidDate(row, dateField) || (dateField === 'date' && hasBareLabel && !hasCategory);
}

function isRepeatedHeader(row, headers) {
  return (
    headers.length > 0 &&
    headers.every(
      (header, index) => toMatchKey(header) === toMatchKey(getCellText(row.cells[index])),
    )
  );
}

/** Returns why a row holds no record, or null when it should hold one. */
export function getSkipReason(row, { headers, dateField }) {
  if (isRepeatedHeader(row, headers)) {
    return 'repeated_header';
  }
  return isTotalsRow(row, dateField) ? 'totals_row' : null;
}
