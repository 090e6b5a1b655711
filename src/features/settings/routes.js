import { DisplayNameScreen } from './screens/DisplayNameScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export const routes = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'DisplayName', component: DisplayNameScreen },
];
