import Clipboard from '@react-native-clipboard/clipboard';

/** @type {import('./types').ClipboardService} */
export const clipboard = {
  getText: () => Clipboard.getString(),
  setText: async (text) => Clipboard.setString(text),
};
