import { getMatchInstant } from '../../../server/src/domain/match';
import { composeNotification } from '../../../server/src/domain/reminderText';
import { getKeySubjectId, isKeySuperseded } from '../../../server/src/domain/reminderKeys';
import { applyPreferences } from '../../../server/src/domain/reminderRecipients';
import {
  DEADLINE_LEAD_MS,
  getSendTime,
  isFinalRedundant,
  isFinalSkipped,
} from '../../../server/src/domain/reminders';

// Android keeps about 50 pending triggers and iOS 64.
const MAX_SCHEDULED_COUNT = 50;

// Outlasts the longest time for which a shown reminder is still planned.
const RETENTION_MS = 2 * DEADLINE_LEAD_MS;

/**
 * What this phone has shown or scheduled, by notification ID.
 *
 * @typedef {Record<string, {timestamp: number, title?: string, body?: string}>} NotificationLog
 */

function findSubject({ tournaments, travelItems, matches }, id) {
  const match = matches[id];
  return match
    ? { startsAt: getMatchInstant(match, tournaments[match.tournamentId]) }
    : (tournaments[id] ?? travelItems[id]);
}

/**
 * The part of the log that has been shown and could still be planned again.
 * An overdue notification that the system still holds has not been shown.
 *
 * @param {NotificationLog} notificationLog
 * @returns {NotificationLog}
 */
export function getShownEntries(notificationLog, { records, scheduledIds, now }) {
  const isShown = ([id, { timestamp }]) => timestamp <= now && !scheduledIds.includes(id);
  const isRelevant = ([id, { timestamp }]) => {
    const subject = findSubject(records, getKeySubjectId(id));
    return now - timestamp <= RETENTION_MS && !(subject && isKeySuperseded(id, subject));
  };
  return Object.fromEntries(Object.entries(notificationLog).filter(isShown).filter(isRelevant));
}

/**
 * The nearest notifications that this phone still has to show. A due one has `now` as timestamp.
 *
 * @param {ReturnType<import('./plannedReminders').listPlannedReminders>} plannedReminders
 */
export function listLocalNotifications(plannedReminders, options) {
  const { account, shown, scheduledIds, now, formatDeadline } = options;
  const plansByKey = new Map(plannedReminders.map(({ plan }) => [plan.key, plan]));
  const getFirstSendTime = ({ firstKey }) =>
    shown[firstKey]?.timestamp ?? getSendTime(plansByKey.get(firstKey), now);
  // Android's alarms are inexact, so a final reminder that was scheduled in time can be overdue.
  const isSkipped = (plan) =>
    plan.isFinal &&
    (scheduledIds.includes(plan.key)
      ? isFinalRedundant(plan, getFirstSendTime(plan))
      : isFinalSkipped(plan, getFirstSendTime(plan), now));

  const entries = plannedReminders
    .filter(({ plan }) => !shown[plan.key] && !isSkipped(plan))
    .map((entry) => ({ ...entry, plan: applyPreferences(entry.plan, account) }))
    .filter(({ plan }) => plan);
  const dueCount = entries.filter(({ plan }) => getSendTime(plan, now) === now).length;

  return entries.slice(0, dueCount + MAX_SCHEDULED_COUNT).map(({ plan, ...context }) => {
    const sendTime = getSendTime(plan, now);
    const notification = composeNotification(plan, { ...context, sendTime, formatDeadline });
    return { notification, timestamp: sendTime };
  });
}
