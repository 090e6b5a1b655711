import { randomUUID } from 'node:crypto';
import {
  dropDatabase,
  ensureDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
} from '../dev/database.js';
import { createDatabase } from '../src/database/connection.js';

/** A migrated database with a unique name, on the server that DATABASE_URL names. */
export async function createTestDatabase(logger) {
  const name = `changeover_test_${randomUUID().replaceAll('-', '')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await ensureDatabase(url);
  const db = createDatabase(url, logger);

  async function drop() {
    await db.destroy();
    await dropDatabase(url);
  }

  try {
    await db.migrate.latest();
  } catch (error) {
    await drop();
    throw error;
  }
  return { url, db, drop };
}
