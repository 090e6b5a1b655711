import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { createPreviewServices } from './services';

// A phone has its fonts bundled, so they must not wait for first use, which may be offline.
document.fonts.forEach((font) => font.load());

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
  initialProps: { services: createPreviewServices() },
});
