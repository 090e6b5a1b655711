import { routes as syncRoutes } from '../features/sync/routes';

/** The stack screens of a signed-in user, as `{ name, component, options }`. */
export const ROUTES = [...syncRoutes];
