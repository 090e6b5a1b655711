import { Problem } from '../problem.js';

export function isSubscriptionActive({ subscriptionExpiresAt }, now) {
  return subscriptionExpiresAt !== null && new Date(subscriptionExpiresAt) > now;
}

/** @returns {'full' | 'calendar'} */
export function getAccess({ role, isScheduleOnly, family, now }) {
  const isUnlocked = !isScheduleOnly && isSubscriptionActive(family, now);
  return role === 'owner' || isUnlocked ? 'full' : 'calendar';
}

/** The only 401 after which the app discards the writes that it has not sent. */
export const createAccountDeletedProblem = () =>
  new Problem(401, 'account_deleted', "The session's account has been deleted");

const PERMISSION_CHECKS = {
  calendar: () => true,
  full: (actor) => actor.access === 'full',
  owner: (actor) => actor.role === 'owner',
};

/** @param {'calendar' | 'full' | 'owner'} permission */
export function assertPermission(actor, permission) {
  if (!PERMISSION_CHECKS[permission](actor)) {
    const detail = `The operation requires ${permission} permission; role is ${actor.role} and access is ${actor.access}`;
    throw new Problem(403, 'forbidden', detail);
  }
}

export function getReadPermission(resource) {
  return resource.calendarFields ? 'calendar' : 'full';
}

export function getReadableResources(resources, access) {
  return access === 'full' ? resources : resources.filter((resource) => resource.calendarFields);
}

export function getReadableFields(resource, access) {
  return access === 'full' ? resource.fields : resource.calendarFields;
}

/** Restricts `query` to the fields and rows of `resource` that `access` may read. */
export function selectReadable(query, resource, access) {
  query.select(getReadableFields(resource, access));
  return access === 'full' ? query : query.modify(resource.calendarFilter);
}
