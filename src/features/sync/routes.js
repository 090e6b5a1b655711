import { RejectedWritesScreen } from './screens/RejectedWritesScreen';

export const routes = [{ name: 'RejectedWrites', component: RejectedWritesScreen }];
