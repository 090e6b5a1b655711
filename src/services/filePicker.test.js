import { errorCodes, pick } from '@react-native-documents/picker';
import { filePicker } from './filePicker';

// The package's exports do not include its mock.
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { csv: ['text/csv'], xlsx: 'xlsx', xls: 'xls', plainText: 'text/plain' },
  pick: jest.fn(),
}));

const FILE = { uri: 'content://downloads/1', name: 'season.csv', type: 'text/csv', size: 1200 };

test('returns the chosen file as a form part', async () => {
  pick.mockResolvedValueOnce([FILE]);

  expect(await filePicker.pickSpreadsheet()).toEqual({
    name: 'season.csv',
    size: 1200,
    formPart: { uri: FILE.uri, name: 'season.csv', type: 'text/csv' },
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
