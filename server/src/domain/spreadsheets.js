/** Applies to an upload, to pasted text and to the text in a workbook's cells. */
export const MAX_SPREADSHEET_BYTE_COUNT = 2 * 1024 * 1024;

/** The number of leading characters of a note that the search for duplicates compares. */
export const COMPARED_NOTE_LENGTH = 100;

/**
 * Whether a confirmation saves a previewed row. New rows are included and duplicates follow
 * `shouldSaveDuplicates`; `toggledRowNumbers` inverts that for single rows.
 *
 * @param {{rowNumber: number, status: string, record?: object}} row
 * @param {{shouldSaveDuplicates?: boolean, toggledRowNumbers: Set<number>}} selection
 */
export function isRowIncluded({ rowNumber, status, record }, selection) {
  const isDefault = status === 'duplicate' ? selection.shouldSaveDuplicates : status === 'new';
  return Boolean(record) && Boolean(isDefault) !== selection.toggledRowNumbers.has(rowNumber);
}
