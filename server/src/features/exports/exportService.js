import { getExpenseSeason, getTournamentSeason } from '../../domain/season.js';
import { Problem } from '../../problem.js';
import { assertPermission } from '../../access/policy.js';
import { readSnapshot } from '../../sync/snapshot.js';
import { buildCsv } from './exportCsv.js';
import { loadSeasonData } from './seasonData.js';

function listSeasonRecords(seasonData, { collection, season, playerId }) {
  const tournamentsById = new Map(seasonData.tournaments.map((record) => [record.id, record]));
  const getSeason = {
    tournaments: getTournamentSeason,
    expenses: (expense) => getExpenseSeason(expense, tournamentsById.get(expense.tournamentId)),
  }[collection];
  return seasonData[collection].filter(
    (record) => getSeason(record) === season && (!playerId || record.playerId === playerId),
  );
}

export async function exportSeason(dependencies, auth, request) {
  const { collection, season, hasDecimalComma } = request;
  const seasonData = await readSnapshot(dependencies, auth, (trx, reader) => {
    assertPermission(reader, 'full');
    return loadSeasonData(trx, reader.family);
  });
  const records = listSeasonRecords(seasonData, request);
  if (records.length === 0) {
    throw new Problem(404, 'nothing_to_export', `Season ${season} has no ${collection}`);
  }
  const csv = buildCsv({ ...seasonData, collection, records, hasDecimalComma });
  return { base64: Buffer.from(csv).toString('base64') };
}
