import { HOUR_MS } from './dates.js';
import { createFieldError, validateRequired } from './fieldErrors.js';
import { getMatchInstant } from './match.js';
import { formatRound } from './matchText.js';
import { buildKey } from './reminderKeys.js';

/** @import { Match, Reminder, Tournament, TravelItem } from './types.js' */

export const DEADLINE_LEAD_MS = 72 * HOUR_MS;
const FINAL_LEAD_MS = 24 * HOUR_MS;
const CANCELLATION_LEAD_MS = 24 * HOUR_MS;
const MATCH_LEAD_MS = HOUR_MS;
const MIN_FINAL_GAP_MS = 12 * HOUR_MS;

/** How long after its `fireAt` a custom reminder that was saved offline is still worth showing. */
export const CUSTOM_GRACE_MS = 24 * HOUR_MS;

/** How long a custom reminder or a change notice that could not be delivered is tried again. */
export const DELIVERY_WINDOW_MS = 72 * HOUR_MS;

/** The fields of a custom reminder that its create request may omit. */
export const CUSTOM_REMINDER_DEFAULTS = {
  tournamentId: null,
  travelItemId: null,
  matchId: null,
  changedByUserId: null,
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

const DEADLINE_KINDS = Object.keys(DEADLINE_FIELD_BY_KIND);

const ACTIONABLE_KIND_BY_STATUS = { planned: 'entry_deadline', entered: 'withdrawal_deadline' };

/**
 * One notification that a record requires. Every `now` in this module is in epoch milliseconds.
 *
 * @typedef {object} PlannedReminder
 * @property {string} key Identifies the notification on the server and on every phone.
 * @property {string[]} kinds Holds both deadline kinds when they fall at the same instant.
 * @property {boolean} isFinal
 * @property {string | null} firstKey On a final reminder, the key of the one that it follows.
 * @property {string | null} deadlineAt On a match reminder, the match's start.
 * @property {string} fireAt In the past when the deadline is nearer than the lead time.
 * @property {'planned' | 'entered' | 'alternate'} [entryStatus] Only on a tournament's deadline.
 * @property {string} [title] The text of a custom reminder or a change notice, or a match's round.
 * @property {boolean} [isNotBefore] Only on a match reminder.
 * @property {string | null} [changedByUserId] Whose change a notice reports.
 */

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
 * @param {Match} match
 * @param {Tournament} tournament
 * @returns {PlannedReminder[]}
 */
export function planMatchReminders(match, tournament, now) {
  if (match.result || !ACTIONABLE_KIND_BY_STATUS[tournament.status]) {
    return [];
  }
  const startsAt = getMatchInstant(match, tournament);
  if (!isOpen(startsAt, now)) {
    return [];
  }
  const plan = planDeadline({
    subjectId: match.id,
    stage: 'match',
    kinds: ['match'],
    deadlineAt: startsAt,
    leadMs: MATCH_LEAD_MS,
  });
  return [{ ...plan, title: formatRound(match), isNotBefore: match.isNotBefore }];
}

/**
 * The plan of a custom reminder or a change notice, which no other record implies.
 *
 * @param {Reminder} reminder
 * @returns {PlannedReminder}
 */
export function planStoredReminder({ id, kind, title, fireAt, changedByUserId }) {
  return {
    key: buildKey(id, kind, fireAt),
    kinds: [kind],
    isFinal: false,
    firstKey: null,
    deadlineAt: null,
    fireAt,
    title,
    changedByUserId,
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
 * @param {Reminder} reminder
 * @param {number} earliestTime `fireAt` must be later than this, in epoch milliseconds.
 */
export function validateCustomReminder(reminder, earliestTime) {
  const errors = validateRequired(reminder, ['title', 'fireAt']);
  return Date.parse(reminder.fireAt) <= earliestTime
    ? [...errors, createFieldError('fireAt', 'in_past', `fireAt (${reminder.fireAt}) has passed`)]
    : errors;
}
