import { AssistantScreen } from '../features/assistant/screens/AssistantScreen';
import { CalendarScreen } from '../features/calendar/screens/CalendarScreen';
import { MoreScreen } from '../features/more/screens/MoreScreen';
import { SeasonScreen } from '../features/season/screens/SeasonScreen';
import { TournamentsScreen } from '../features/tournamentList/screens/TournamentsScreen';

/** The tabs, as `{ name, component }`, in order: Tournaments, Season, Calendar, Assistant, More. */
export const TABS = [
  { name: 'Tournaments', component: TournamentsScreen },
  { name: 'Season', component: SeasonScreen },
  { name: 'Calendar', component: CalendarScreen },
  { name: 'Assistant', component: AssistantScreen },
  { name: 'More', component: MoreScreen },
];
