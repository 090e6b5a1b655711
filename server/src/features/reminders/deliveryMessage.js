import { DateTime } from 'luxon';
import { composeNotification, composeSummary } from '../../domain/reminderText.js';
import { applyPreferences } from '../../domain/reminderRecipients.js';
import {
  DELIVERY_WINDOW_MS,
  planBookingReminders,
  planMatchReminders,
  planStoredReminder,
  planTournamentReminders,
} from '../../domain/reminders.js';
import { getAccess } from '../../access/policy.js';
import { getZone } from '../../timezones.js';

const DEADLINE_FORMAT = 'ccc, LLL d, h:mm a ZZZZ';

function listPlans({ tournament, travelItem, match }, now) {
  if (match) {
    return planMatchReminders(match, tournament, now);
  }
  return travelItem
    ? planBookingReminders(travelItem, now)
    : planTournamentReminders(tournament, now);
}

/** Null when the reminder was cancelled or moved, or its deadline has passed, since its dispatch. */
function findCurrentPlan({ reminder, ...subjects }, now) {
  if (reminder.status !== 'sent') {
    return null;
  }
  if (!reminder.deadlineAt) {
    const isExpired = now - Date.parse(reminder.sentAt) > DELIVERY_WINDOW_MS;
    return isExpired ? null : planStoredReminder(reminder);
  }
  return listPlans(subjects, now).find(({ key }) => key === reminder.key) ?? null;
}

/** A withdrawal, or a booking's cancellation, can be undone while the deadline is open. */
export function isSuspended(delivery, now) {
  const { key, deadlineAt } = delivery.reminder;
  return key !== null && Date.parse(deadlineAt) > now && !findCurrentPlan(delivery, now);
}

const formatInZone = (instant, zone) =>
  DateTime.fromJSDate(new Date(instant), { zone: getZone(zone), locale: 'en-US' }).toFormat(
    DEADLINE_FORMAT,
  );

/** Null when the delivery is no longer due or permitted. */
export function composeMessage(delivery, now) {
  const { membership, family, user } = delivery;
  const sendTime = now.getTime();
  const plan = membership && findCurrentPlan(delivery, sendTime);
  const permittedPlan =
    plan && applyPreferences(plan, { user, access: getAccess({ ...membership, family, now }) });
  if (!permittedPlan) {
    return null;
  }
  const formatDeadline = (instant, timezone = family.timezone) => formatInZone(instant, timezone);
  return {
    summary: composeSummary(permittedPlan, sendTime),
    notification: composeNotification(permittedPlan, { ...delivery, sendTime, formatDeadline }),
  };
}
