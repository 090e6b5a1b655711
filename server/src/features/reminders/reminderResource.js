import { createFieldError } from '../../domain/fieldErrors.js';
import { CALENDAR_KINDS } from '../../domain/reminderRecipients.js';
import {
  CUSTOM_GRACE_MS,
  CUSTOM_REMINDER_DEFAULTS,
  validateCustomReminder,
} from '../../domain/reminders.js';
import { Problem } from '../../problem.js';
import { defineResource } from '../../records/resource.js';

const FIELDS = [
  'id',
  'playerId',
  'tournamentId',
  'travelItemId',
  'matchId',
  'kind',
  'title',
  'fireAt',
  'deadlineAt',
  'isFinal',
  'status',
  'createdBy',
  'changedByUserId',
  'sentAt',
];

function assertCustom(reminder) {
  if (reminder.kind !== 'custom') {
    throw new Problem(403, 'forbidden', `kind (${reminder.kind}) must be custom to be changed`);
  }
}

const isRescheduled = (reminder, previous) =>
  Date.parse(reminder.fireAt) !== Date.parse(previous?.fireAt);

function applyPatch(reminder, patch) {
  assertCustom(reminder);
  const patched = { ...reminder, ...patch };
  return patched.status === 'sent' && isRescheduled(patched, reminder)
    ? { ...patched, status: 'scheduled', sentAt: null }
    : patched;
}

function validateTournamentOwner({ playerId }, tournament) {
  if (!tournament || tournament.playerId === playerId) {
    return [];
  }
  const detail = `tournamentId (${tournament.id}) must belong to playerId (${playerId})`;
  return [createFieldError('tournamentId', 'other_player', detail)];
}

function validate(reminder, { write, parents, previous }) {
  // A write that was queued offline may arrive after its fireAt; it is then sent at once.
  const earliestTime = isRescheduled(reminder, previous)
    ? write.now.getTime() - CUSTOM_GRACE_MS
    : -Infinity;
  return [
    ...validateCustomReminder(reminder, earliestTime),
    ...validateTournamentOwner(reminder, parents.tournamentId),
  ];
}

export const reminderResource = defineResource({
  collection: 'reminders',
  path: '/v1/reminders',
  fields: FIELDS,
  getDefaults: () => CUSTOM_REMINDER_DEFAULTS,
  parents: { playerId: 'players', tournamentId: 'tournaments' },
  // A final reminder may be skipped, and a change notice may cancel out: both appear once sent.
  filter: (query) =>
    query.whereRaw("(status = 'sent' or not (is_final or kind = 'tournament_change'))"),
  calendarFields: FIELDS,
  calendarFilter: (query) => query.whereIn('kind', CALENDAR_KINDS),
  limit: 20_000,
  applyPatch,
  validate,
  beforeDelete: [(_write, reminder) => assertCustom(reminder)],
});
