import { randomUUID } from 'node:crypto';
import { buildChecklistItems } from '../../domain/checklist.js';
import { listRecords } from '../../sync/listRecords.js';
import { createRecords } from '../../records/recordService.js';
import { checklistItemResource } from './checklistItemResource.js';
import { checklistTemplateResource } from './checklistTemplateResource.js';

/** Gives each new tournament the items that its request carried, or else the default list. */
export async function createChecklists(write, tournamentChanges) {
  const creations = tournamentChanges.filter(({ previous }) => !previous);
  if (creations.length === 0) {
    return;
  }
  const scope = { familyId: write.family.id, access: 'full' };
  const templates = await listRecords(write.trx, checklistTemplateResource, scope);
  const items = creations.flatMap(({ record: { id: tournamentId, status }, input }) =>
    input.checklistItems
      ? input.checklistItems.map((item) => ({ ...item, tournamentId }))
      : buildChecklistItems({ tournamentId, status, templates, generateId: randomUUID }),
  );
  await createRecords(write, checklistItemResource, items);
}
