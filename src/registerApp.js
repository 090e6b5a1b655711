import 'react-native-get-random-values';
import { useState } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from './App';

/**
 * Registers the root component. The native projects pass the build settings as its props.
 *
 * @param {(buildSettings: {apiUrl: string, hasMapsKey: boolean}) => import('./services/types').Services} createServices
 */
export function registerApp(createServices) {
  function Root({ apiUrl, hasMapsKey }) {
    const [services] = useState(() => createServices({ apiUrl, hasMapsKey }));
    return <App services={services} />;
  }

  AppRegistry.registerComponent(appName, () => Root);
}
