import Clipboard from '@react-native-clipboard/clipboard';
import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

test('reads the copied text', async () => {
  Clipboard.getString.mockResolvedValueOnce('482913');

  expect(await clipboard.getText()).toBe('482913');
});

test('copies text', async () => {
  await clipboard.setText('QX7P2L');

  expect(Clipboard.setString).toHaveBeenCalledWith('QX7P2L');
});
