import { PlayerFormScreen } from './screens/PlayerFormScreen';
import { PlayersScreen } from './screens/PlayersScreen';

export const playerRoutes = [
  { name: 'PlayerForm', component: PlayerFormScreen },
  { name: 'Players', component: PlayersScreen },
];
