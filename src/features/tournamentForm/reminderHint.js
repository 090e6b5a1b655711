import { getStoredKey, isKeySuperseded } from '../../../server/src/domain/reminderKeys';
import { getSendTime, planTournamentReminders } from '../../../server/src/domain/reminders';
import { formatWeekdayDate } from '../../utils/dates';
import { getDateInZone } from '../../utils/timezones';
import { getSentTimes, isNextToSend } from '../reminders/sentTimes';
import { isActive } from '../tournaments/deadlines';

/** @typedef {import('../../api/types').Tournament} Tournament */

/**
 * The form's text about reminders, or null when the tournament gets none.
 *
 * @param {Pick<Tournament, 'id' | 'status' | 'entryDeadline' | 'withdrawalDeadline'>} tournament
 * @param {object} context
 * @param {Tournament} [context.savedTournament] Absent for a new tournament.
 * @param {import('../../api/types').Reminder[]} context.reminders Those of `savedTournament`.
 * @param {number} context.now In epoch milliseconds.
 * @param {string} context.timezone The phone's zone.
 */
export function getReminderHint(tournament, { savedTournament, reminders, now, timezone }) {
  if (!isActive(tournament)) {
    return null;
  }
  if (!tournament.entryDeadline && !tournament.withdrawalDeadline) {
    return 'We remind your family 3 days before each deadline.';
  }
  const plans = planTournamentReminders(tournament, now);
  if (plans.length === 0) {
    return 'That time has passed, so there won’t be a reminder.';
  }

  // A deadline that is moved back to an earlier value is reminded of again.
  const isCurrent = (reminder) => !isKeySuperseded(getStoredKey(reminder), savedTournament);
  const sentTimes = getSentTimes(reminders.filter(isCurrent), now);
  const nextPlans = plans.filter((plan) => isNextToSend(plan, sentTimes, now));
  if (nextPlans.length === 0) {
    return 'We’ve already reminded your family.';
  }
  const sendTime = Math.min(...nextPlans.map((plan) => getSendTime(plan, now)));
  if (sendTime === now) {
    return 'That’s within 3 days, so we’ll remind your family right away.';
  }
  const date = formatWeekdayDate(getDateInZone(sendTime, timezone));
  return `We’ll remind your family ${sentTimes.size > 0 ? 'again ' : ''}on ${date}.`;
}
