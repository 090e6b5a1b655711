import { buildPreview } from '../src/features/imports/preview.js';

export const MAYA = { id: 'maya-id', name: 'Maya' };

/** Previews `source` (bytes, or CSV lines) without a server or a database. */
export async function previewSheet(collection, source, { seasonData, ...options } = {}) {
  const bytes = Buffer.isBuffer(source) ? source : Buffer.from(source.join('\n'));
  const preview = buildPreview(
    bytes,
    { collection, playerId: MAYA.id, ...options },
    {
      family: { timezone: 'America/Los_Angeles', currency: 'USD' },
      players: [MAYA],
      tournaments: [],
      expenses: [],
      ...seasonData,
    },
  );
  return { ...preview, records: preview.rows.flatMap((row) => row.record ?? []) };
}
