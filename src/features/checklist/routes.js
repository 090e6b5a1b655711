import { ChecklistScreen } from './screens/ChecklistScreen';

export const routes = [{ name: 'Checklist', component: ChecklistScreen }];
