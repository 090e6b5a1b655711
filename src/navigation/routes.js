import { routes as calendarRoutes } from '../features/calendar/routes';
import { routes as checklistRoutes } from '../features/checklist/routes';
import { routes as collegeRoutes } from '../features/college/routes';
import { routes as expenseRoutes } from '../features/expenses/routes';
import { routes as familyRoutes } from '../features/family/routes';
import { routes as mealRoutes } from '../features/meals/routes';
import { routes as playerRoutes } from '../features/players/routes';
import { routes as seasonRoutes } from '../features/season/routes';
import { routes as spreadsheetRoutes } from '../features/spreadsheets/routes';
import { routes as reminderRoutes } from '../features/reminders/routes';
import { routes as settingsRoutes } from '../features/settings/routes';
import { routes as subscriptionRoutes } from '../features/subscription/routes';
import { routes as syncRoutes } from '../features/sync/routes';
import { routes as tournamentRoutes } from '../features/tournaments/routes';
import { routes as travelRoutes } from '../features/travel/routes';

/** The stack screens of a signed-in user, as `{ name, component, options }`. */
export const ROUTES = [
  ...calendarRoutes,
  ...checklistRoutes,
  ...collegeRoutes,
  ...expenseRoutes,
  ...familyRoutes,
  ...mealRoutes,
  ...playerRoutes,
  ...seasonRoutes,
  ...spreadsheetRoutes,
  ...reminderRoutes,
  ...settingsRoutes,
  ...subscriptionRoutes,
  ...syncRoutes,
  ...tournamentRoutes,
  ...travelRoutes,
];
