import { writeFamily } from '../src/sync/familyWrite.js';

const BATCH_SIZE = 2000;

/** Adds `count` copies of one of the family's records, far faster than requests could. */
export async function copyRecord({ dependencies }, familyId, collection, count) {
  for (let remainingCount = count; remainingCount > 0; remainingCount -= BATCH_SIZE) {
    await writeFamily(dependencies, familyId, ({ trx }) =>
      trx.raw(
        `INSERT INTO :collection:
         SELECT copy.*
         FROM (SELECT gen_random_uuid() AS id FROM generate_series(1, :batchCount)) AS ids,
           jsonb_populate_record(
             (SELECT source FROM :collection: AS source WHERE family_id = :familyId LIMIT 1),
             to_jsonb(ids)
           ) AS copy`,
        { collection, familyId, batchCount: Math.min(remainingCount, BATCH_SIZE) },
      ),
    );
  }
}
