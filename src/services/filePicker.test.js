import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';
import { filePicker } from './filePicker';

// The package's exports do not include its mock.
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { csv: ['text/csv'], xlsx: 'xlsx', xls: 'xls', plainText: 'text/plain' },
  pick: jest.fn(),
  keepLocalCopy: jest.fn(async () => [{ status: 'success', localUri: 'file:///caches/copy' }]),
}));

const FILE = { uri: 'content://downloads/1', name: 'season.csv', type: 'text/csv', size: 1200 };

test('returns the app’s own copy of the chosen file as a form part', async () => {
  pick.mockResolvedValueOnce([FILE]);

  expect(await filePicker.pickSpreadsheet()).toEqual({
    name: 'season.csv',
    size: 1200,
    formPart: { uri: 'file:///caches/copy', name: 'season.csv', type: 'text/csv' },
  });
});

test('supplies a name and a type when the provider reports none', async () => {
  pick.mockResolvedValueOnce([{ ...FILE, name: null, type: null }]);

  const { formPart } = await filePicker.pickSpreadsheet();

  expect(formPart).toMatchObject({ name: 'spreadsheet', type: 'application/octet-stream' });
});

test('returns null when the user cancels', async () => {
  pick.mockRejectedValueOnce({ code: errorCodes.OPERATION_CANCELED });

  expect(await filePicker.pickSpreadsheet()).toBeNull();
});

test('rejects on any other failure', async () => {
  pick.mockRejectedValueOnce(new Error('No document provider'));

  await expect(filePicker.pickSpreadsheet()).rejects.toThrow('No document provider');
});

test('rejects when the file cannot be copied', async () => {
  pick.mockResolvedValueOnce([FILE]);
  keepLocalCopy.mockResolvedValueOnce([{ status: 'error', copyError: 'No space left' }]);

  await expect(filePicker.pickSpreadsheet()).rejects.toMatchObject({ code: 'file_not_copied' });
});
