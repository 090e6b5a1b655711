import { MoreScreen } from '../features/more/screens/MoreScreen';

/** The tabs, as `{ name, component }`, in order: Tournaments, Season, Calendar, Assistant, More. */
export const TABS = [{ name: 'More', component: MoreScreen }];
