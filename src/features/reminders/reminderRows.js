import { getBookingName } from '../../../server/src/domain/reminderText';
import { getKeySubjectId } from '../../../server/src/domain/reminderKeys';
import { listRecords } from '../../store';
import { joinDetails } from '../../utils/joinDetails';
import { createNewestFirstComparator } from '../expenses/expenseFilter';
import { getReminderContext, listPlannedReminders } from './plannedReminders';
import { getSentTimes, isNextToSend } from './sentTimes';

/**
 * @typedef {object} ReminderRow
 * @property {string} key
 * @property {string} kind
 * @property {string} title
 * @property {string} subtitle
 * @property {string | null} bookingName
 * @property {string} instant When it goes out or went out.
 * @property {'scheduled' | 'due' | 'sent'} state
 * @property {string} sourceId The record whose edits change the row.
 * @property {string | null} tournamentId
 */

// Each says "reminder", so that the time beside it is not mistaken for the deadline.
const LABEL_BY_KINDS = {
  entry_deadline: 'Entry reminder',
  withdrawal_deadline: 'Withdrawal reminder',
  'entry_deadline,withdrawal_deadline': 'Entry and withdrawal reminder',
  cancellation_deadline: 'Free cancellation reminder',
};

function describeContext({ player, tournament, travelItem }) {
  const bookingName = travelItem && getBookingName(travelItem);
  return {
    subtitle: joinDetails([player.name, tournament?.name, bookingName]),
    bookingName,
    tournamentId: tournament?.id ?? null,
  };
}

function getPlanTitle({ kinds, title, isFinal }) {
  if (kinds[0] === 'match') {
    return `${title} reminder`;
  }
  const label = title ?? LABEL_BY_KINDS[kinds.join()];
  return isFinal ? `Final ${label.toLowerCase()}` : label;
}

const listSent = ({ reminders }) =>
  listRecords(reminders).filter(({ status }) => status === 'sent');

export const countSentRows = (records) => listSent(records).length;

/** @returns {ReminderRow[]} Nearest first. */
export function listScheduledRows(records, now) {
  const sentTimes = getSentTimes(listRecords(records.reminders), now);
  return listPlannedReminders(records, now)
    .filter(({ plan }) => isNextToSend(plan, sentTimes, now))
    .map(({ plan, ...context }) => ({
      key: plan.key,
      kind: plan.kinds[0],
      title: getPlanTitle(plan),
      instant: plan.fireAt,
      state: Date.parse(plan.fireAt) <= now ? 'due' : 'scheduled',
      sourceId: getKeySubjectId(plan.key),
      ...describeContext(context),
    }));
}

/** @returns {ReminderRow[]} Latest first. */
export function listSentRows(records) {
  return listSent(records)
    .sort(createNewestFirstComparator('sentAt'))
    .map((reminder) => ({
      key: reminder.id,
      kind: reminder.kind,
      title: reminder.title,
      instant: reminder.sentAt,
      state: 'sent',
      sourceId: reminder.id,
      ...describeContext(getReminderContext(records, reminder)),
    }));
}
