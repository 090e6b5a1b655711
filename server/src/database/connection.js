import { fileURLToPath } from 'node:url';
import knex from 'knex';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);

// Rows hold the API's representations. By default pg turns a DATE into local midnight.
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, (text) => text);
types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
types.setTypeParser(INT8, Number);

function toSnakeCase(identifier) {
  return identifier.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function toCamelCase(identifier) {
  return identifier.replace(/_([a-z])/g, (_match, letter) => letter.toUpperCase());
}

function isRow(value) {
  return value?.constructor === Object;
}

function convertRows(rows) {
  const keys = Object.keys(rows[0]).map((column) => [column, toCamelCase(column)]);
  return rows.map((row) => {
    const converted = {};
    for (const [column, field] of keys) {
      converted[field] = row[column];
    }
    return converted;
  });
}

function convertResult(result) {
  if (Array.isArray(result) && isRow(result[0])) {
    return convertRows(result);
  }
  return isRow(result) ? convertRows([result])[0] : result;
}

/**
 * Identifiers are camelCase in the query builder and its rows, and snake_case in raw SQL and in
 * `pluck()`, which reads its column before the rows are converted.
 */
export function createKnexConfig(databaseUrl) {
  return {
    client: 'pg',
    connection: {
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      types,
    },
    pool: { min: 0, max: 10 },
    acquireConnectionTimeout: CONNECTION_TIMEOUT_MS,
    // Keeps bound values out of error messages.
    compileSqlOnError: false,
    wrapIdentifier: (identifier, wrap) => wrap(toSnakeCase(identifier)),
    postProcessResponse: convertResult,
    migrations: { directory: fileURLToPath(new URL('../../migrations', import.meta.url)) },
  };
}

export function createDatabase(databaseUrl, logger) {
  const logWarning = (message) => logger.warn(String(message));
  return knex({ ...createKnexConfig(databaseUrl), log: { warn: logWarning, error: logWarning } });
}
