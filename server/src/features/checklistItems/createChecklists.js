import { randomUUID } from 'node:crypto';
import { buildChecklistItems } from '../../domain/checklist.js';
import { createRecords } from '../records/recordService.js';
import { checklistItemResource } from './checklistItemResource.js';

/** Gives each new tournament the items that its request carried, or else the default list. */
export async function createChecklists(write, tournamentChanges) {
  const creations = tournamentChanges.filter(({ previous }) => !previous);
  const items = creations.flatMap(({ record: { id: tournamentId }, input }) =>
    input.checklistItems
      ? input.checklistItems.map((item) => ({ ...item, tournamentId }))
      : buildChecklistItems({ tournamentId, generateId: randomUUID }),
  );
  await createRecords(write, checklistItemResource, items);
}
