/** @import { PlannedReminder } from './reminders.js' */
/** @import { User } from './types.js' */

const PREFERENCE_BY_KIND = {
  entry_deadline: 'remindEntry',
  withdrawal_deadline: 'remindWithdrawal',
  cancellation_deadline: 'remindCancellation',
  custom: 'remindCustom',
  match: 'remindMatch',
  tournament_change: 'remindChanges',
};

/** The kinds that hold only calendar data, and so reach view-only members. */
export const CALENDAR_KINDS = [
  'entry_deadline',
  'withdrawal_deadline',
  'match',
  'tournament_change',
];

/**
 * Narrows a reminder to the kinds that the user receives; null when none remains.
 *
 * @param {PlannedReminder} reminder
 * @param {{user: User, access: 'full' | 'calendar'}} recipient
 */
export function applyPreferences(reminder, { user, access }) {
  const isOwnChange = Boolean(reminder.changedByUserId) && reminder.changedByUserId === user.id;
  if (isOwnChange || (reminder.isFinal && !user.remindFinal)) {
    return null;
  }
  const kinds = reminder.kinds.filter(
    (kind) =>
      user[PREFERENCE_BY_KIND[kind]] && (access === 'full' || CALENDAR_KINDS.includes(kind)),
  );
  return kinds.length > 0 ? { ...reminder, kinds } : null;
}
