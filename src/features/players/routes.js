import { PlayerFormScreen } from './screens/PlayerFormScreen';
import { PlayersScreen } from './screens/PlayersScreen';

export const routes = [
  { name: 'PlayerForm', component: PlayerFormScreen },
  { name: 'Players', component: PlayersScreen },
];
