import { randomUUID } from 'node:crypto';
import {
  copyDatabase,
  dropDatabase,
  ensureDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
} from '../dev/database.js';
import { createDatabase } from '../src/database/connection.js';
import { createLogger } from '../src/logger.js';

export const SILENT_LOGGER = createLogger({ level: 'silent' });

function generateDatabaseUrl() {
  return replaceDatabaseName(
    getDatabaseUrl(),
    `changeover_test_${randomUUID().replaceAll('-', '')}`,
  );
}

/** Creates a database with a unique name, on the server that DATABASE_URL names. Returns its URL. */
export async function createEmptyDatabase() {
  const url = generateDatabaseUrl();
  await ensureDatabase(url);
  return url;
}

/** Copies the template of `globalSetup`. Outside Vitest there is none, and the database is empty. */
async function createFromTemplate() {
  const templateUrl = process.env.TEST_TEMPLATE_URL;
  if (!templateUrl) {
    return createEmptyDatabase();
  }
  const url = generateDatabaseUrl();
  await copyDatabase(templateUrl, url);
  return url;
}

/** Migrates the database at `existingUrl`, or else a new one. `drop()` removes it either way. */
export async function createTestDatabase(logger = SILENT_LOGGER, existingUrl = undefined) {
  const url = existingUrl ?? (await createFromTemplate());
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
