import { getNotificationPermission, requestNotificationPermission } from './notifications';

/**
 * No push vendor is wired in. Without a token, the app schedules its reminders locally.
 *
 * @type {import('./types').PushService}
 */
export const push = {
  getPermission: getNotificationPermission,
  requestPermission: requestNotificationPermission,
  getToken: async () => null,
  onMessage: () => () => {},
};
