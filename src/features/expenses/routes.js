import { SHEET_SCREEN_OPTIONS } from '../../components';
import { ExpenseFormScreen } from './screens/ExpenseFormScreen';
import { ExpensesScreen } from './screens/ExpensesScreen';

export const routes = [
  { name: 'Expenses', component: ExpensesScreen },
  { name: 'ExpenseForm', component: ExpenseFormScreen, options: SHEET_SCREEN_OPTIONS },
];
