import { dropDatabase } from '../dev/database.js';
import { createTestDatabase } from './testDatabase.js';

/** Migrates one database, which `createTestDatabase` then copies for each test file. */
export async function setup() {
  const { url, db } = await createTestDatabase();
  // PostgreSQL copies only a database that has no connection.
  await db.destroy();
  process.env.TEST_TEMPLATE_URL = url;
  return () => dropDatabase(url);
}
