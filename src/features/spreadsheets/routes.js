import { ExportScreen } from './screens/ExportScreen';
import { ImportScreen } from './screens/ImportScreen';

export const routes = [
  { name: 'Import', component: ImportScreen },
  { name: 'Export', component: ExportScreen },
];
