import { userInfo } from 'node:os';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://localhost/changeover_dev';
const UNKNOWN_DATABASE_CODE = '3D000';

/** DATABASE_URL or its default, with the operating-system user when it names none. */
export function getDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

export function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runStatement(connectionString, sql) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
}

function runMaintenanceStatement(databaseUrl, sql) {
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), sql);
}

async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_CODE) {
      throw error;
    }
    const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
    await runMaintenanceStatement(databaseUrl, `CREATE DATABASE ${name}`);
  }
}

/** The copy is for one test file, so its commits do not wait for the disk. */
export async function copyDatabase(templateUrl, databaseUrl) {
  const [name, template] = [databaseUrl, templateUrl].map(getDatabaseName).map(pg.escapeIdentifier);
  await runMaintenanceStatement(databaseUrl, `CREATE DATABASE ${name} TEMPLATE ${template}`);
  await runMaintenanceStatement(databaseUrl, `ALTER DATABASE ${name} SET synchronous_commit = off`);
}

export async function ensureDatabase(databaseUrl) {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    const { host, username } = new URL(databaseUrl);
    throw new Error(
      `Cannot use PostgreSQL at ${host} as "${username}": ${error.message || error.code}.\n` +
        'Start PostgreSQL, or set DATABASE_URL to a login that may create databases, for example\n' +
        '  DATABASE_URL=postgres://user:password@localhost:5432/changeover_dev',
      { cause: error },
    );
  }
}

/**
 * WITH (FORCE) is denied to a role without pg_signal_backend whenever an autovacuum worker is
 * connected. A plain DROP ends those workers by itself.
 */
export async function dropDatabase(databaseUrl) {
  const name = getDatabaseName(databaseUrl);
  await runMaintenanceStatement(
    databaseUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = ${pg.escapeLiteral(name)} AND usename = current_user`,
  );
  await runMaintenanceStatement(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`,
  );
}
