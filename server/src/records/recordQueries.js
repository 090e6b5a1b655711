import { quoteColumns, quoteIdentifier, toSnakeCase } from '../database/identifiers.js';
import { runStatement } from '../database/preparedStatement.js';
import { Problem } from '../problem.js';

export function createNotFoundProblem(collection, id) {
  return new Problem(404, 'not_found', `${collection} has no record with id ${id}`);
}

export function findRecord(trx, resource, familyId, id) {
  return trx(resource.collection).where({ familyId, id }).first(resource.fields);
}

export async function getRecord(trx, resource, familyId, id) {
  const record = await findRecord(trx, resource, familyId, id);
  if (!record) {
    throw createNotFoundProblem(resource.collection, id);
  }
  return record;
}

export async function hasTombstone({ trx, family }, { collection }, id) {
  return Boolean(await trx('tombstones').where({ familyId: family.id, collection, id }).first());
}

// PostgreSQL rejects an unpaired surrogate in JSON. Imported and generated text can hold one.
const replaceUnpairedSurrogates = (_key, value) =>
  typeof value === 'string' ? value.toWellFormed() : value;

/** The rows are bound as one JSON array, so that one prepared statement inserts any number. */
export function insertRows({ trx, family }, { collection, fields }, records) {
  const table = quoteIdentifier(collection);
  const columns = quoteColumns(fields);
  const sql = `
    INSERT INTO ${table} (family_id, ${columns})
    SELECT :familyId, ${columns} FROM json_populate_recordset(NULL::${table}, :rows)
    RETURNING ${columns}`;
  const rows = records.map((record) =>
    Object.fromEntries(fields.map((field) => [toSnakeCase(field), record[field]])),
  );
  const bindings = { familyId: family.id, rows: JSON.stringify(rows, replaceUnpairedSurrogates) };
  return runStatement(trx, { name: `insert_${collection}`, sql }, bindings);
}

export async function updateRow({ trx, family }, resource, { id, ...fields }) {
  const [record] = await trx(resource.collection)
    .where({ familyId: family.id, id })
    .update(fields, resource.fields);
  return record;
}

export async function deleteRow({ trx, family }, resource, id) {
  await trx(resource.collection).where({ familyId: family.id, id }).delete();
}
