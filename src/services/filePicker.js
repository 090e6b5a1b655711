import { errorCodes, pick, types } from '@react-native-documents/picker';

// Some providers report a CSV file as plain text or as an Excel workbook.
const SPREADSHEET_TYPES = [types.csv, types.xlsx, types.xls, types.plainText].flat();

/** @type {import('./types').FilePickerService} */
export const filePicker = {
  async pickSpreadsheet() {
    try {
      const [file] = await pick({ type: SPREADSHEET_TYPES });
      const name = file.name ?? 'spreadsheet';
      // Android fails a multipart request whose file part has no content type.
      const type = file.type ?? 'application/octet-stream';
      return { name, size: file.size, formPart: { uri: file.uri, name, type } };
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
