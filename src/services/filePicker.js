import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';

// Some providers report a CSV file as plain text or as an Excel workbook.
const SPREADSHEET_TYPES = [types.csv, types.xlsx, types.xls, types.plainText].flat();

// iOS deletes a picked file within minutes, and an import uploads it again when it is confirmed.
async function copyToCache(uri) {
  // The picked name is not used for the copy, because a provider's name may hold a slash.
  const files = [{ uri, fileName: 'spreadsheet' }];
  const [copy] = await keepLocalCopy({ files, destination: 'cachesDirectory' });
  if (copy.status !== 'success') {
    const error = new Error(`The picked file could not be copied: ${copy.copyError}`);
    throw Object.assign(error, { code: 'file_not_copied' });
  }
  return copy.localUri;
}

/** @type {import('./types').FilePickerService} */
export const filePicker = {
  async pickSpreadsheet() {
    try {
      const [file] = await pick({ type: SPREADSHEET_TYPES });
      const name = file.name ?? 'spreadsheet';
      // Android fails a multipart request whose file part has no content type.
      const type = file.type ?? 'application/octet-stream';
      const uri = await copyToCache(file.uri);
      return { name, size: file.size, formPart: { uri, name, type } };
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
