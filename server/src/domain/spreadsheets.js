/** Applies to an upload, to pasted text and to the unpacked XML of a workbook. */
export const MAX_SPREADSHEET_BYTE_COUNT = 2 * 1024 * 1024;
