import { Socket } from 'node:net';
import { fileURLToPath } from 'node:url';
import knex from 'knex';
import pg from 'pg';
import { convertRows, toSnakeCase } from './identifiers.js';

const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 20_000;
const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);

// Rows hold the API's representations. By default pg turns a DATE into local midnight.
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, (text) => text);
types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
types.setTypeParser(INT8, Number);

function isRow(value) {
  return value?.constructor === Object;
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

/**
 * pg's own `query_timeout` would return the connection to the pool with its query and transaction
 * still open. Destroying the socket fails the query and makes the pool discard the connection.
 */
function createSocket(timeoutMs) {
  const socket = new Socket();
  return socket.setTimeout(timeoutMs, () => {
    const error = new Error(`The database connection was inactive for ${timeoutMs} ms`);
    socket.destroy(Object.assign(error, { code: 'ETIMEDOUT' }));
  });
}

/** The pool of a running server. Migrations use `createKnexConfig`, which has no query timeout. */
export function createDatabase(databaseUrl, logger, { timeoutMs = QUERY_TIMEOUT_MS } = {}) {
  const config = createKnexConfig(databaseUrl);
  const logWarning = (message) => logger.warn(String(message));
  return knex({
    ...config,
    connection: {
      ...config.connection,
      stream: () => createSocket(timeoutMs),
      // These make PostgreSQL release the locks of a process that it can no longer reach.
      statement_timeout: timeoutMs,
      idle_in_transaction_session_timeout: timeoutMs,
    },
    // An idle connection leaves the pool before its socket times out.
    pool: { ...config.pool, idleTimeoutMillis: timeoutMs / 2 },
    log: { warn: logWarning, error: logWarning },
  });
}
