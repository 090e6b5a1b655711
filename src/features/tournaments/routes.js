import { TournamentDetailScreen } from './screens/TournamentDetailScreen';
import { TournamentFormScreen } from './screens/TournamentFormScreen';

export const routes = [
  { name: 'TournamentDetail', component: TournamentDetailScreen },
  { name: 'TournamentForm', component: TournamentFormScreen },
];
