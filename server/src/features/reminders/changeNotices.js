// A change notice is a reminder of the kind `tournament_change`. Until it is due, its `change`
// column holds the tournament's state before the first edit, and who last changed each part of it.
import { randomUUID } from 'node:crypto';
import { isWithdrawn } from '../../domain/calendar.js';
import { getDateInZone } from '../../domain/timezones.js';
import { describeChange, findDifference, isMoved } from './describeChange.js';

const NOTICE_DELAY_MS = 10 * 60_000;

/** @returns {import('./describeChange.js').ScheduleState} */
const getScheduleState = (tournament) => ({
  startDate: tournament.startDate,
  endDate: tournament.endDate,
  isWithdrawn: isWithdrawn(tournament),
});

const buildNotice = ({ family, now }, tournament, before) => ({
  id: randomUUID(),
  familyId: family.id,
  playerId: tournament.playerId,
  kind: 'tournament_change',
  fireAt: new Date(now.getTime() + NOTICE_DELAY_MS),
  isFinal: false,
  status: 'scheduled',
  createdBy: 'system',
  change: { before, users: {} },
});

/** Merges one edit into the tournament's scheduled notice, which it creates or deletes as needed. */
async function recordChange(write, tournament, previous, after) {
  const { trx, family, actor, now } = write;
  const members = await trx('memberships')
    .join('users', 'users.id', 'memberships.userId')
    .where({ familyId: family.id })
    .select('userId', 'displayName');
  if (!actor || members.length === 1) {
    return;
  }
  const scheduledNotice = await trx('reminders')
    .where({ tournamentId: tournament.id, kind: 'tournament_change', status: 'scheduled' })
    .first();
  const notice = scheduledNotice ?? buildNotice(write, tournament, previous);
  const { before } = notice.change;
  const difference = findDifference(before, after);
  const today = getDateInZone(now, family.timezone);
  if (!difference || (before.endDate < today && after.endDate < today)) {
    await trx('reminders').where({ id: notice.id }).delete();
    return;
  }

  const member = members.find(({ userId }) => userId === actor.userId);
  const users = {
    ...notice.change.users,
    ...(isMoved(previous, after) && { dates: member }),
    ...(previous.isWithdrawn !== after.isWithdrawn && { isWithdrawn: member }),
    ...(after.isDeleted && { isDeleted: member }),
  };
  const { userId, displayName } = users[difference];
  await trx('reminders')
    .insert({
      ...notice,
      // Without its reference, the notice is not deleted with the tournament.
      tournamentId: after.isDeleted ? null : tournament.id,
      title: describeChange({
        before,
        after,
        tournamentName: tournament.name,
        userName: displayName,
      }),
      changedByUserId: userId,
      change: { before, users },
    })
    .onConflict('id')
    .merge();
}

/** An `afterSave` hook of tournaments. */
export async function recordTournamentEdits(write, changes) {
  for (const { record, previous } of changes.filter((change) => change.previous)) {
    const [before, after] = [previous, record].map(getScheduleState);
    if (isMoved(before, after) || before.isWithdrawn !== after.isWithdrawn) {
      await recordChange(write, record, before, after);
    }
  }
}

/** A `beforeDelete` hook of tournaments. */
export function recordTournamentDeletion(write, tournament) {
  const before = getScheduleState(tournament);
  return recordChange(write, tournament, before, { ...before, isDeleted: true });
}

/** Removes the ID of a user whose membership ends from the family's notices, which remain. */
export async function unlinkChangeNotices({ trx, family }, userId) {
  const quotedId = JSON.stringify(userId);
  await trx('reminders')
    .where({ familyId: family.id, kind: 'tournament_change' })
    .whereRaw('strpos(change::text, ?) > 0', [quotedId])
    .update({
      changedByUserId: trx.raw('nullif(changed_by_user_id, ?)', [userId]),
      change: trx.raw("replace(change::text, ?, 'null')::jsonb", [quotedId]),
    });
}
