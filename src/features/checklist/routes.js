import { SHEET_SCREEN_OPTIONS } from '../../components';
import { ChecklistItemFormScreen } from './screens/ChecklistItemFormScreen';
import { ChecklistScreen } from './screens/ChecklistScreen';

export const routes = [
  { name: 'Checklist', component: ChecklistScreen },
  { name: 'ChecklistItemForm', component: ChecklistItemFormScreen, options: SHEET_SCREEN_OPTIONS },
];
