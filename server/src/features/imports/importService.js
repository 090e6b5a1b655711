import { assertPermission } from '../../access/policy.js';
import { isRowIncluded } from '../../domain/spreadsheets.js';
import { Problem } from '../../problem.js';
import { createNotFoundProblem } from '../../records/recordQueries.js';
import { createRecords } from '../../records/recordService.js';
import { writeAsUser } from '../../sync/familyWrite.js';
import { readSnapshot } from '../../sync/snapshot.js';
import { expenseResource } from '../expenses/expenseResource.js';
import { hasSeasonDataChanged, loadSeasonData } from '../exports/seasonData.js';
import { tournamentResource } from '../tournaments/tournamentResource.js';
import { buildRecords } from './buildRecords.js';
import { buildPreviewInWorker } from './previewPool.js';

const RESOURCES = { tournaments: tournamentResource, expenses: expenseResource };
// Other requests run between batches.
const BATCH_SIZE = 50;

/** Resolves to the preview and the family revision that it was built from. */
export async function previewImport(dependencies, auth, { bytes, options }) {
  const seasonData = await readSnapshot(dependencies, auth, (trx, reader) => {
    assertPermission(reader, 'full');
    return loadSeasonData(trx, reader.family, options.collection);
  });
  if (!seasonData.players.some((player) => player.id === options.playerId)) {
    throw createNotFoundProblem('players', options.playerId);
  }
  const preview = await buildPreviewInWorker(bytes, options, seasonData);
  return { preview, revision: seasonData.family.revision };
}

async function saveRows(write, { preview, revision }, options) {
  const { collection, previewHash, shouldSaveDuplicates } = options;
  if (preview.previewHash !== previewHash || (await hasSeasonDataChanged(write, revision))) {
    const detail = `previewHash (${previewHash}) does not match the current rows`;
    throw new Problem(409, 'preview_outdated', detail);
  }
  const selection = { shouldSaveDuplicates, toggledRowNumbers: new Set(options.toggledRowNumbers) };
  const rows = preview.rows.filter((row) => isRowIncluded(row, selection));
  for (const [name, inputs] of Object.entries(buildRecords(collection, rows))) {
    for (let index = 0; index < inputs.length; index += BATCH_SIZE) {
      await createRecords(write, RESOURCES[name], inputs.slice(index, index + BATCH_SIZE));
    }
  }
  return { savedCount: rows.length };
}

/** Saves the previewed rows that the user included, or nothing. Resolves as `writeAsUser` does. */
export async function confirmImport(dependencies, auth, upload) {
  const { options, idempotencyKey } = upload;
  // Built before the transaction, so that no connection or lock is held while a worker is awaited.
  const result = await previewImport(dependencies, auth, upload);
  return writeAsUser(dependencies, auth, { permission: 'full', idempotencyKey }, (write) =>
    saveRows(write, result, options),
  );
}
