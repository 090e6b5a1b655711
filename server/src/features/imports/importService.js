import { randomUUID } from 'node:crypto';
import { Problem } from '../../problem.js';
import { assertPermission } from '../../access/policy.js';
import { expenseResource } from '../expenses/expenseResource.js';
import { loadSeasonData } from '../exports/seasonData.js';
import { createNotFoundProblem } from '../../records/recordQueries.js';
import { createRecords } from '../../records/recordService.js';
import { writeAsUser } from '../../sync/familyWrite.js';
import { readSnapshot } from '../../sync/snapshot.js';
import { tournamentResource } from '../tournaments/tournamentResource.js';
import { buildPreview } from './preview.js';
import { readSheets } from './sheets/readSheets.js';

const RESOURCES = { tournaments: tournamentResource, expenses: expenseResource };

function assertPlayerExists({ players }, playerId) {
  if (!players.some((player) => player.id === playerId)) {
    throw createNotFoundProblem('players', playerId);
  }
}

export async function previewImport(dependencies, auth, { bytes, options }) {
  const sheets = await readSheets(bytes);
  const seasonData = await readSnapshot(dependencies, auth, (trx, reader) => {
    assertPermission(reader, 'full');
    return loadSeasonData(trx, reader.family);
  });
  assertPlayerExists(seasonData, options.playerId);
  return buildPreview(sheets, options, seasonData);
}

async function saveRows(write, sheets, options) {
  const seasonData = await loadSeasonData(write.trx, write.family);
  assertPlayerExists(seasonData, options.playerId);
  const { rows, previewHash } = buildPreview(sheets, options, seasonData);
  if (previewHash !== options.previewHash) {
    const detail = `previewHash (${options.previewHash}) does not match the current rows`;
    throw new Problem(409, 'preview_outdated', detail);
  }
  const savedStatuses = options.shouldSaveDuplicates ? ['new', 'duplicate'] : ['new'];
  const inputs = rows
    .filter((row) => savedStatuses.includes(row.status))
    .map((row) => ({ ...row.record, id: randomUUID() }));
  const records = await createRecords(write, RESOURCES[options.collection], inputs);
  return { savedCount: records.length };
}

/** Saves exactly the rows that the user previewed, or nothing. Resolves as `writeAsUser` does. */
export async function confirmImport(dependencies, auth, { bytes, options, idempotencyKey }) {
  const sheets = await readSheets(bytes);
  return writeAsUser(dependencies, auth, { permission: 'full', idempotencyKey }, (write) =>
    saveRows(write, sheets, options),
  );
}
