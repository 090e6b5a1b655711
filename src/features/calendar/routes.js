import { CalendarFeedScreen } from './screens/CalendarFeedScreen';

export const routes = [{ name: 'CalendarFeed', component: CalendarFeedScreen }];
