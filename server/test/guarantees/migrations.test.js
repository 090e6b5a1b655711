import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { seedDemoFamily } from '../../dev/seed/index.js';
import { createTestClock } from '../testClock.js';
import { createTestDatabase } from '../testDatabase.js';

const DESCRIBE_SCHEMA = `
  SELECT concat_ws(' ', table_name, column_name, data_type, is_nullable) AS line
  FROM information_schema.columns WHERE table_schema = 'public'
  UNION ALL SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
  UNION ALL SELECT pg_get_triggerdef(oid) FROM pg_trigger WHERE NOT tgisinternal
  UNION ALL SELECT conname FROM pg_constraint WHERE connamespace = 'public'::regnamespace
  UNION ALL SELECT proname FROM pg_proc WHERE pronamespace = 'public'::regnamespace
  UNION ALL SELECT typname FROM pg_type WHERE typnamespace = 'public'::regnamespace
  ORDER BY line`;

vi.setConfig({ testTimeout: 90_000 });

let db;
let drop;

beforeEach(async () => {
  ({ db, drop } = await createTestDatabase());
});

afterEach(() => drop());

async function describeSchema() {
  const { rows } = await db.raw(DESCRIBE_SCHEMA);
  return rows.map(({ line }) => line).filter((line) => !line.includes('knex_migrations'));
}

it('migrates a database that holds data down to an empty schema', async () => {
  await seedDemoFamily({ db, clock: createTestClock() });

  await db.migrate.rollback(undefined, true);

  expect(await describeSchema()).toEqual([]);
});

it('reverses exactly one migration with each step down', async () => {
  const [migrations] = await db.migrate.list();
  const schemas = new Map();
  for (const { name } of migrations.reverse()) {
    schemas.set(name, await describeSchema());
    await db.migrate.down();
  }

  for (const [name, expected] of [...schemas].reverse()) {
    await db.migrate.up();
    expect(await describeSchema(), name).toEqual(expected);
  }
});
