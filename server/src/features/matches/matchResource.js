import { MATCH_DEFAULTS, MAX_MATCHES_PER_TOURNAMENT, validateMatch } from '../../domain/match.js';
import { Problem } from '../../problem.js';
import { defineResource } from '../../records/resource.js';
import { reconcileMatchReminders } from '../reminders/reconciliation.js';

const FIELDS = ['id', 'tournamentId', 'event', 'date', ...Object.keys(MATCH_DEFAULTS)];

async function assertWithinTournamentLimit({ trx }, changes) {
  const limit = MAX_MATCHES_PER_TOURNAMENT;
  const tournamentIds = changes.map(({ record }) => record.tournamentId);
  const excess = await trx('matches')
    .whereRaw('tournament_id = ANY(?)', [tournamentIds])
    .groupBy('tournamentId')
    .havingRaw('count(*) > ?', [limit])
    .first('tournamentId');
  if (excess) {
    const detail = `Tournament ${excess.tournamentId} must not have more than ${limit} matches`;
    throw new Problem(422, 'limit_exceeded', detail, { limit });
  }
}

export const matchResource = defineResource({
  collection: 'matches',
  path: '/v1/matches',
  limit: 10_000,
  fields: FIELDS,
  calendarFields: FIELDS.filter((field) => field !== 'notes'),
  parents: { tournamentId: 'tournaments' },
  immutableFields: ['tournamentId'],
  getDefaults: () => MATCH_DEFAULTS,
  validate: (match, { parents, previous }) =>
    validateMatch(match, { tournament: parents.tournamentId, previous }),
  afterSave: [assertWithinTournamentLimit, reconcileMatchReminders],
});
