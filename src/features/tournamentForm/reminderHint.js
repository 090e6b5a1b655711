import { getFirstReminderTime } from '../../../server/src/domain/reminders.js';
import { formatWeekdayDate } from '../../utils/dates';
import { getDateInZone } from '../../utils/timezones';
import { isActive } from '../tournaments/deadlines';

const DEADLINE_FIELDS = ['entryDeadline', 'withdrawalDeadline'];

/**
 * The form's text about reminders, or null when the tournament gets none.
 *
 * @param {{status: string, entryDeadline: ?string, withdrawalDeadline: ?string}} fields
 * @param {object} options
 * @param {object | null} options.savedFields The deadlines as stored; null for a new tournament.
 * @param {number} options.now Epoch milliseconds.
 * @param {string} options.timezone The phone's zone.
 */
export function getReminderHint(fields, { savedFields, now, timezone }) {
  if (!isActive(fields)) {
    return null;
  }
  const sendTimes = DEADLINE_FIELDS.flatMap((name) => {
    const sendTime = getFirstReminderTime({ status: fields.status, [name]: fields[name] }, now);
    const hasBeenSent = sendTime === now && fields[name] === savedFields?.[name];
    return sendTime === null || hasBeenSent ? [] : [sendTime];
  });
  if (sendTimes.includes(now)) {
    return 'That’s within 3 days, so we’ll remind your family right away.';
  }
  if (sendTimes.length > 0) {
    const date = getDateInZone(Math.min(...sendTimes), timezone);
    return `We’ll remind your family on ${formatWeekdayDate(date)}.`;
  }
  const deadlines = DEADLINE_FIELDS.map((name) => fields[name]).filter(Boolean);
  return deadlines.length > 0 && deadlines.every((deadline) => Date.parse(deadline) <= now)
    ? 'That time has passed, so there won’t be a reminder.'
    : 'We remind your family 3 days before each deadline.';
}
