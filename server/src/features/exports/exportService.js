import { Readable } from 'node:stream';
import { getExpenseSeason, getTournamentSeason } from '../../domain/season.js';
import { Problem } from '../../problem.js';
import { assertPermission } from '../../access/policy.js';
import { readSnapshot } from '../../sync/snapshot.js';
import { createCsvFormatter } from './exportCsv.js';
import { loadExportData } from './seasonData.js';

// Other requests run between pages, and a page with the longest notes has 100 kB.
const PAGE_SIZE = 20;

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

// Each page is its own query, so that a slow client holds no connection.
async function* generateCsv(db, { family }, { collection, ids, formatPage }) {
  for (let index = 0; index < ids.length; index += PAGE_SIZE) {
    const records = await db(collection)
      .where({ familyId: family.id })
      .whereIn('id', ids.slice(index, index + PAGE_SIZE))
      .orderBy([collection === 'tournaments' ? 'startDate' : 'date', 'id']);
    yield Buffer.from(formatPage(records, { hasHeader: index === 0 }));
  }
}

/** @returns {Promise<Readable>} The bytes of the CSV file. */
export async function exportSeason(dependencies, auth, request) {
  const { collection, season } = request;
  const seasonData = await readSnapshot(dependencies, auth, (trx, reader) => {
    assertPermission(reader, 'full');
    return loadExportData(trx, reader.family);
  });
  const records = listSeasonRecords(seasonData, request);
  if (records.length === 0) {
    throw new Problem(404, 'nothing_to_export', `Season ${season} has no ${collection}`);
  }
  const ids = records.map((record) => record.id);
  const formatPage = createCsvFormatter(seasonData, request);
  const pages = generateCsv(dependencies.db, seasonData, { collection, ids, formatPage });
  return Readable.from(pages, { objectMode: false });
}
