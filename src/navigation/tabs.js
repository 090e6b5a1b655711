import { AssistantScreen } from '../features/assistant/screens/AssistantScreen';
import { MoreScreen } from '../features/more/screens/MoreScreen';
import { SeasonScreen } from '../features/season/screens/SeasonScreen';
import { TournamentsScreen } from '../features/tournaments/screens/TournamentsScreen';

/** The tabs, as `{ name, component }`, in order: Tournaments, Season, Calendar, Assistant, More. */
export const TABS = [
  { name: 'Tournaments', component: TournamentsScreen },
  { name: 'Season', component: SeasonScreen },
  { name: 'Assistant', component: AssistantScreen },
  { name: 'More', component: MoreScreen },
];
