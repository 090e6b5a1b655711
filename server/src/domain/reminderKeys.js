// A key identifies one notification on the server and on every phone. Phones store keys, so their
// format must not change.

/** @import { Reminder } from './types.js' */

/**
 * @param {string} subjectId The record that requires the notification.
 * @param {'deadline' | 'final' | 'cancellation' | 'match' | 'custom' | 'tournament_change'} stage
 * @param {string} instant
 */
export const buildKey = (subjectId, stage, instant) =>
  `${subjectId}:${stage}:${Date.parse(instant)}`;

export const getKeySubjectId = (key) => key.split(':')[0];

/**
 * The key of the plan that a Reminder record was made from.
 *
 * @param {Reminder} reminder
 */
export function getStoredKey(reminder) {
  const { id, kind, tournamentId, travelItemId, matchId, deadlineAt } = reminder;
  if (!deadlineAt) {
    return buildKey(id, kind, reminder.fireAt);
  }
  if (matchId) {
    return buildKey(matchId, 'match', deadlineAt);
  }
  return travelItemId
    ? buildKey(travelItemId, 'cancellation', deadlineAt)
    : buildKey(tournamentId, reminder.isFinal ? 'final' : 'deadline', deadlineAt);
}

/**
 * Whether the instant in `key` was moved or removed on `subject`. Such a key is discarded, so that
 * moving the instant back reminds again.
 *
 * @param {string} key
 * @param {object} subject A tournament, a travel item, or a match with its `startsAt`.
 */
export function isKeySuperseded(key, subject) {
  const keyTime = Number(key.split(':')[2]);
  const { entryDeadline, withdrawalDeadline, freeCancelUntil, startsAt } = subject;
  return [entryDeadline, withdrawalDeadline, freeCancelUntil, startsAt].every(
    (instant) => Date.parse(instant) !== keyTime,
  );
}
