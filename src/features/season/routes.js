import { SHEET_SCREEN_OPTIONS } from '../../components';
import { AllPlayersScreen } from './screens/AllPlayersScreen';
import { BudgetFormScreen } from './screens/BudgetFormScreen';

export const routes = [
  { name: 'AllPlayers', component: AllPlayersScreen },
  { name: 'BudgetForm', component: BudgetFormScreen, options: SHEET_SCREEN_OPTIONS },
];
