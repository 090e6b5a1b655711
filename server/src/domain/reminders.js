import { createFieldError, validateRequired } from './fieldErrors.js';

/** @import { Reminder, Tournament, TravelItem, User } from './types.js' */

export const HOUR_MS = 3_600_000;
export const DEADLINE_LEAD_MS = 72 * HOUR_MS;
const FINAL_LEAD_MS = 24 * HOUR_MS;
const CANCELLATION_LEAD_MS = 24 * HOUR_MS;
const MIN_FINAL_GAP_MS = 12 * HOUR_MS;

/** How long after its `fireAt` a custom reminder that was saved offline is still worth showing. */
export const CUSTOM_GRACE_MS = 24 * HOUR_MS;

/** The fields of a custom reminder that its create request may omit. */
export const CUSTOM_REMINDER_DEFAULTS = {
  tournamentId: null,
  travelItemId: null,
  kind: 'custom',
  deadlineAt: null,
  isFinal: false,
  status: 'scheduled',
  createdBy: 'user',
  sentAt: null,
};

const DEADLINE_FIELD_BY_KIND = {
  entry_deadline: 'entryDeadline',
  withdrawal_deadline: 'withdrawalDeadline',
};

export const DEADLINE_KINDS = Object.keys(DEADLINE_FIELD_BY_KIND);

const ACTIONABLE_KIND_BY_STATUS = { planned: 'entry_deadline', entered: 'withdrawal_deadline' };

const PREFERENCE_BY_KIND = {
  entry_deadline: 'remindEntry',
  withdrawal_deadline: 'remindWithdrawal',
  cancellation_deadline: 'remindCancellation',
  custom: 'remindCustom',
};

/**
 * One notification that a record requires. Every `now` in this module is in epoch milliseconds.
 *
 * @typedef {object} PlannedReminder
 * @property {string} key Identifies the notification on the server and on every phone.
 * @property {string[]} kinds Holds both deadline kinds when they fall at the same instant.
 * @property {boolean} isFinal
 * @property {string | null} firstKey On a final reminder, the key of the one that it follows.
 * @property {string | null} deadlineAt
 * @property {string} fireAt In the past when the deadline is nearer than the lead time.
 * @property {'planned' | 'entered' | 'alternate'} [entryStatus] Only on a tournament's deadline.
 * @property {string} [title] Only on a custom reminder.
 */

const buildKey = (subjectId, stage, instant) => `${subjectId}:${stage}:${Date.parse(instant)}`;

const isOpen = (deadlineAt, now) => Boolean(deadlineAt) && Date.parse(deadlineAt) > now;

function planDeadline({ subjectId, stage, kinds, deadlineAt, leadMs }) {
  const isFinal = stage === 'final';
  return {
    key: buildKey(subjectId, stage, deadlineAt),
    kinds,
    isFinal,
    firstKey: isFinal ? buildKey(subjectId, 'deadline', deadlineAt) : null,
    deadlineAt,
    fireAt: new Date(Date.parse(deadlineAt) - leadMs).toISOString(),
  };
}

/**
 * @param {Tournament} tournament
 * @returns {PlannedReminder[]}
 */
export function planTournamentReminders(tournament, now) {
  const actionableKind = ACTIONABLE_KIND_BY_STATUS[tournament.status];
  if (!actionableKind) {
    return [];
  }
  const getDeadline = (kind) => tournament[DEADLINE_FIELD_BY_KIND[kind]];
  const isAlternate = tournament.status === 'entered' && tournament.isAlternate;
  const planStage = (stage, leadMs, kinds) => ({
    ...planDeadline({
      subjectId: tournament.id,
      stage,
      kinds,
      leadMs,
      deadlineAt: getDeadline(kinds[0]),
    }),
    entryStatus: isAlternate ? 'alternate' : tournament.status,
  });

  const openKinds = DEADLINE_KINDS.filter((kind) => isOpen(getDeadline(kind), now));
  const isSameInstant = new Set(openKinds.map((kind) => Date.parse(getDeadline(kind)))).size === 1;
  const kindGroups = isSameInstant ? [openKinds] : openKinds.map((kind) => [kind]);
  const reminders = kindGroups.map((kinds) => planStage('deadline', DEADLINE_LEAD_MS, kinds));

  return openKinds.includes(actionableKind)
    ? [...reminders, planStage('final', FINAL_LEAD_MS, [actionableKind])]
    : reminders;
}

/**
 * The tournament's status plays no part: a booking still needs cancelling after a withdrawal.
 *
 * @param {TravelItem} travelItem
 * @returns {PlannedReminder[]}
 */
export function planBookingReminders(travelItem, now) {
  if (travelItem.isCancelled || !isOpen(travelItem.freeCancelUntil, now)) {
    return [];
  }
  return [
    planDeadline({
      subjectId: travelItem.id,
      stage: 'cancellation',
      kinds: ['cancellation_deadline'],
      deadlineAt: travelItem.freeCancelUntil,
      leadMs: CANCELLATION_LEAD_MS,
    }),
  ];
}

/**
 * @param {Reminder} reminder
 * @returns {PlannedReminder}
 */
export function planCustomReminder({ id, title, fireAt }) {
  return {
    key: buildKey(id, 'custom', fireAt),
    kinds: ['custom'],
    isFinal: false,
    firstKey: null,
    deadlineAt: null,
    fireAt,
    title,
  };
}

/** When a reminder that has not been sent yet will be, in epoch milliseconds. */
export const getSendTime = (reminder, now) => Math.max(Date.parse(reminder.fireAt), now);

/** A final reminder is skipped when the first one was sent shortly before it, or after it. */
export const isFinalRedundant = (finalReminder, firstSendTime) =>
  Date.parse(finalReminder.fireAt) - firstSendTime < MIN_FINAL_GAP_MS;

/** Whether a final reminder that has not been scheduled yet is left out; a late one always is. */
export const isFinalSkipped = (finalReminder, firstSendTime, now) =>
  Date.parse(finalReminder.fireAt) <= now || isFinalRedundant(finalReminder, firstSendTime);

/**
 * The key of the plan that a Reminder record was made from.
 *
 * @param {Reminder} reminder
 */
export function getStoredKey(reminder) {
  if (reminder.kind === 'custom') {
    return planCustomReminder(reminder).key;
  }
  return reminder.travelItemId
    ? buildKey(reminder.travelItemId, 'cancellation', reminder.deadlineAt)
    : buildKey(reminder.tournamentId, reminder.isFinal ? 'final' : 'deadline', reminder.deadlineAt);
}

export const getKeySubjectId = (key) => key.split(':')[0];

/**
 * Whether the deadline in `key` was moved or removed on `subject`, a tournament or a travel item.
 * Such a key is discarded, so that moving the deadline back reminds again.
 */
export function isKeySuperseded(key, subject) {
  const deadlineTime = Number(key.split(':')[2]);
  return [subject.entryDeadline, subject.withdrawalDeadline, subject.freeCancelUntil].every(
    (deadlineAt) => Date.parse(deadlineAt) !== deadlineTime,
  );
}

/**
 * Narrows a reminder to the kinds that the user receives; null when none remains.
 *
 * @param {PlannedReminder} reminder
 * @param {{user: User, access: 'full' | 'calendar'}} recipient
 */
export function applyPreferences(reminder, { user, access }) {
  if (reminder.isFinal && !user.remindFinal) {
    return null;
  }
  const kinds = reminder.kinds.filter(
    (kind) =>
      user[PREFERENCE_BY_KIND[kind]] && (access === 'full' || DEADLINE_KINDS.includes(kind)),
  );
  return kinds.length > 0 ? { ...reminder, kinds } : null;
}

/**
 * @param {Reminder} reminder
 * @param {number} earliestTime `fireAt` must be later than this, in epoch milliseconds.
 */
export function validateCustomReminder(reminder, earliestTime) {
  const errors = validateRequired(reminder, ['title', 'fireAt']);
  return Date.parse(reminder.fireAt) <= earliestTime
    ? [...errors, createFieldError('fireAt', 'in_past', `fireAt (${reminder.fireAt}) has passed`)]
    : errors;
}
