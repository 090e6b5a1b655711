import {
  CUSTOM_GRACE_MS,
  planBookingReminders,
  DELIVERY_WINDOW_MS,
  planMatchReminders,
  planStoredReminder,
  planTournamentReminders,
} from '../../../server/src/domain/reminders';
import { listRecords } from '../../store';

/** @import { Match, Player, Reminder, Tournament, TravelItem } from '../../api/types' */

/**
 * @typedef {object} ReminderRecords Collections keyed by ID, with pending writes applied.
 * @property {Record<string, Player>} players
 * @property {Record<string, Tournament>} tournaments
 * @property {Record<string, TravelItem>} travelItems
 * @property {Record<string, Match>} matches
 * @property {Record<string, Reminder>} reminders
 */

const isActiveCustom = ({ kind, status, fireAt }, now) =>
  kind === 'custom' && status !== 'cancelled' && Date.parse(fireAt) > now - CUSTOM_GRACE_MS;

const isRecentNotice = ({ kind, fireAt }, now) =>
  kind === 'tournament_change' && Date.parse(fireAt) > now - DELIVERY_WINDOW_MS;

/** The records that a reminder's text names. */
export function getReminderContext(records, { playerId, tournamentId, travelItemId, matchId }) {
  const tournament = records.tournaments[tournamentId] ?? null;
  return {
    player: records.players[playerId ?? tournament.playerId],
    tournament,
    travelItem: records.travelItems[travelItemId] ?? null,
    match: records.matches[matchId] ?? null,
  };
}

/**
 * Every reminder that is due or still to come, nearest first. It is derived from the records
 * instead of read from the server's reminders, so that an edit made offline counts at once.
 *
 * @param {ReminderRecords} records
 */
export function listPlannedReminders(records, now) {
  const attachContext = (plans, ids) =>
    plans.map((plan) => ({ plan, ...getReminderContext(records, ids) }));

  return [
    ...listRecords(records.tournaments).flatMap((tournament) =>
      attachContext(planTournamentReminders(tournament, now), { tournamentId: tournament.id }),
    ),
    ...listRecords(records.travelItems).flatMap((travelItem) =>
      attachContext(planBookingReminders(travelItem, now), {
        tournamentId: travelItem.tournamentId,
        travelItemId: travelItem.id,
      }),
    ),
    ...listRecords(records.matches).flatMap((match) =>
      attachContext(planMatchReminders(match, records.tournaments[match.tournamentId], now), {
        tournamentId: match.tournamentId,
        matchId: match.id,
      }),
    ),
    ...listRecords(records.reminders)
      .filter((reminder) => isActiveCustom(reminder, now) || isRecentNotice(reminder, now))
      .flatMap((reminder) => attachContext([planStoredReminder(reminder)], reminder)),
  ].sort((left, right) => Date.parse(left.plan.fireAt) - Date.parse(right.plan.fireAt));
}
