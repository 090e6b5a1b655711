import { TravelFormScreen } from './screens/TravelFormScreen';

export const routes = [{ name: 'TravelForm', component: TravelFormScreen }];
