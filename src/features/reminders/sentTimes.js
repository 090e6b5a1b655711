import { getStoredKey } from '../../../server/src/domain/reminderKeys';
import { isFinalSkipped } from '../../../server/src/domain/reminders';

/**
 * @param {import('../../api/types').Reminder[]} reminders
 * @param {number} now In epoch milliseconds.
 * @returns {Map<string, number>} When the server sent each plan, by key, in epoch milliseconds.
 */
export function getSentTimes(reminders, now) {
  // Only an open deadline is planned, and most sent reminders are of past seasons.
  const isOpen = ({ deadlineAt }) => !deadlineAt || Date.parse(deadlineAt) > now;
  return new Map(
    reminders
      .filter((reminder) => reminder.status === 'sent' && isOpen(reminder))
      .map((reminder) => [getStoredKey(reminder), Date.parse(reminder.sentAt)]),
  );
}

/** A deadline has one next reminder: its final one counts only once the first has been sent. */
export const isNextToSend = (plan, sentTimes, now) =>
  plan.isFinal
    ? sentTimes.has(plan.firstKey) && !isFinalSkipped(plan, sentTimes.get(plan.firstKey), now)
    : !sentTimes.has(plan.key);
