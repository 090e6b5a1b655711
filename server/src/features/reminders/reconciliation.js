import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { getMatchInstant } from '../../domain/match.js';
import { getVenueTimezone } from '../../domain/tournament.js';
import { composeSummary } from '../../domain/reminderText.js';
import { getKeySubjectId, isKeySuperseded } from '../../domain/reminderKeys.js';
import {
  getSendTime,
  planBookingReminders,
  planMatchReminders,
  planTournamentReminders,
} from '../../domain/reminders.js';

// Keeps a statement under PostgreSQL's limit of 65,535 parameters.
const UPSERT_CHUNK_SIZE = 2000;

function buildScheduledRow(plan, now) {
  const sendTime = getSendTime(plan, now);
  return {
    id: randomUUID(),
    key: plan.key,
    kind: plan.kinds[0],
    title: composeSummary(plan, sendTime),
    fireAt: new Date(sendTime).toISOString(),
    deadlineAt: plan.deadlineAt,
    isFinal: plan.isFinal,
    status: 'scheduled',
    createdBy: 'system',
    sentAt: null,
  };
}

function reconcilePlannedRow(row, plan, now) {
  if (!row || row.status === 'cancelled') {
    // An edit made in the last 24 hours must not send a final reminder at once.
    const isOverdueFinal = plan.isFinal && Date.parse(plan.fireAt) <= now;
    return isOverdueFinal ? row : { ...buildScheduledRow(plan, now), ...(row && { id: row.id }) };
  }
  return row.status === 'sent'
    ? row
    : { ...row, kind: plan.kinds[0], title: composeSummary(plan, Date.parse(row.fireAt)) };
}

function reconcileUnplannedRow(row, subject) {
  if (row.status === 'sent') {
    return isKeySuperseded(row.key, subject) ? { ...row, key: null } : row;
  }
  return { ...row, status: 'cancelled' };
}

function listChangedRows({ subject, plans, parentIds }, rows, now) {
  const rowsByKey = new Map(rows.map((row) => [row.key, row]));
  const plansByKey = new Map(plans.map((plan) => [plan.key, plan]));

  return [...new Set([...rowsByKey.keys(), ...plansByKey.keys()])].flatMap((key) => {
    const [row, plan] = [rowsByKey.get(key), plansByKey.get(key)];
    const reconciled = plan
      ? reconcilePlannedRow(row, plan, now)
      : reconcileUnplannedRow(row, subject);
    const nextRow = reconciled && { ...reconciled, ...parentIds };
    return isDeepStrictEqual(nextRow, row) ? [] : [nextRow];
  });
}

/** Makes the stored reminders of each schedule's subject match its plans. */
async function reconcileSchedules({ trx, family, now }, subjectColumn, schedules) {
  const rowsBySubjectId = new Map(schedules.map(({ subject }) => [subject.id, []]));
  const rows = await trx('reminders')
    .whereIn(subjectColumn, [...rowsBySubjectId.keys()])
    .whereNotNull('key');
  for (const row of rows) {
    rowsBySubjectId.get(getKeySubjectId(row.key))?.push(row);
  }

  const changedRows = schedules
    .flatMap((schedule) =>
      listChangedRows(schedule, rowsBySubjectId.get(schedule.subject.id), now.getTime()),
    )
    .map((row) => ({ ...row, familyId: family.id }));
  for (let index = 0; index < changedRows.length; index += UPSERT_CHUNK_SIZE) {
    await trx('reminders')
      .insert(changedRows.slice(index, index + UPSERT_CHUNK_SIZE))
      .onConflict('id')
      .merge();
  }
}

function reconcileMatchSchedules(write, matches, tournaments) {
  const tournamentsById = new Map(tournaments.map((tournament) => [tournament.id, tournament]));
  const schedules = matches.map((match) => {
    const tournament = tournamentsById.get(match.tournamentId);
    return {
      subject: { id: match.id, startsAt: getMatchInstant(match, tournament) },
      plans: planMatchReminders(match, tournament, write.now.getTime()),
      parentIds: { playerId: tournament.playerId, tournamentId: tournament.id, matchId: match.id },
    };
  });
  return reconcileSchedules(write, 'matchId', schedules);
}

/** An `afterSave` hook of matches. */
export async function reconcileMatchReminders(write, changes) {
  const matches = changes.map(({ record }) => record);
  const tournamentIds = matches.map(({ tournamentId }) => tournamentId);
  const tournaments = await write.trx('tournaments').whereIn('id', tournamentIds);
  await reconcileMatchSchedules(write, matches, tournaments);
}

const affectsMatches = ({ record, previous }) =>
  previous &&
  (record.status !== previous.status || getVenueTimezone(record) !== getVenueTimezone(previous));

/** An `afterSave` hook of tournaments. */
export async function reconcileTournamentReminders(write, changes) {
  const schedules = changes.map(({ record: tournament }) => ({
    subject: tournament,
    plans: planTournamentReminders(tournament, write.now.getTime()),
    parentIds: { playerId: tournament.playerId, tournamentId: tournament.id, travelItemId: null },
  }));
  await reconcileSchedules(write, 'tournamentId', schedules);

  for (const { record: tournament } of changes.filter(affectsMatches)) {
    const matches = await write.trx('matches').where({ tournamentId: tournament.id });
    await reconcileMatchSchedules(write, matches, [tournament]);
  }
}

/** An `afterSave` hook of travel items. The reminder follows a booking to another tournament. */
export async function reconcileBookingReminders(write, changes) {
  const tournaments = await write
    .trx('tournaments')
    .select('id', 'playerId')
    .whereIn(
      'id',
      changes.map(({ record }) => record.tournamentId),
    );
  const playerIdByTournamentId = new Map(tournaments.map(({ id, playerId }) => [id, playerId]));

  const schedules = changes.map(({ record: travelItem }) => ({
    subject: travelItem,
    plans: planBookingReminders(travelItem, write.now.getTime()),
    parentIds: {
      playerId: playerIdByTournamentId.get(travelItem.tournamentId),
      tournamentId: travelItem.tournamentId,
      travelItemId: travelItem.id,
    },
  }));
  await reconcileSchedules(write, 'travelItemId', schedules);
}
