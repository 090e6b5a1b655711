import { expect, it } from 'vitest';
import { useTestServer } from '../../test/useTestServer.js';

const server = useTestServer();

function listTables() {
  return server
    .db('informationSchema.tables')
    .where({ tableSchema: 'public' })
    .whereNot('tableName', 'like', 'knex%')
    .orderBy('tableName')
    .pluck('table_name');
}

it('migrates down to an empty schema and up again', async () => {
  const tables = await listTables();

  await server.db.migrate.rollback(undefined, true);
  expect(await listTables()).toEqual([]);

  await server.db.migrate.latest();
  expect(await listTables()).toEqual(tables);
});
