import { convertRows } from './identifiers.js';

/**
 * Runs raw SQL that each connection parses and plans once, and resolves with camelCase rows.
 * `name` must identify `sql`. The result's columns must be listed: PostgreSQL rejects a prepared
 * statement whose result a migration has changed, and adding a column changes that of `*`.
 *
 * @param {import('knex').Knex} db The pool or a transaction.
 * @param {{ name: string, sql: string }} statement
 * @param {object} bindings The value of each `:parameter` in `sql`.
 */
export async function runStatement(db, { name, sql }, bindings) {
  const { rows } = await db.raw(sql, bindings).options({ name });
  return convertRows(rows);
}
