import { ReminderFormScreen } from './screens/ReminderFormScreen';
import { RemindersScreen } from './screens/RemindersScreen';

export const routes = [
  { name: 'Reminders', component: RemindersScreen },
  { name: 'ReminderForm', component: ReminderFormScreen },
];
