import { Linking } from 'react-native';
import { createEventBuffer } from './eventBuffer';

/** @returns {import('./types').LinkService} */
export function createLinkService() {
  const urls = createEventBuffer();

  Linking.addEventListener('url', ({ url }) => urls.emit(url));
  Linking.getInitialURL().then((url) => {
    if (url) {
      urls.emit(url);
    }
  });

  return { openUrl: (url) => Linking.openURL(url), onUrl: urls.subscribe };
}
