import { MealsScreen } from './screens/MealsScreen';

export const routes = [{ name: 'Meals', component: MealsScreen }];
