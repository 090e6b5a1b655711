import { Problem } from '../../problem.js';
import { selectReadable } from '../access/policy.js';

// PostgreSQL accepts 65,535 bound values per statement.
const INSERT_BATCH_SIZE = 1000;

export function createNotFoundProblem(collection, id) {
  return new Problem(404, 'not_found', `${collection} has no record with id ${id}`);
}

export function listRecords(trx, resource, { familyId, access, sinceRevision }) {
  const query = trx(resource.collection).where({ familyId }).modify(resource.filter);
  if (sinceRevision !== undefined) {
    query.where('revision', '>', sinceRevision);
  }
  return selectReadable(query, resource, access);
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

export async function countRecords({ trx, family }, resource) {
  const { count } = await trx(resource.collection).where({ familyId: family.id }).count().first();
  return count;
}

export async function hasTombstone({ trx, family }, { collection }, id) {
  return Boolean(await trx('tombstones').where({ familyId: family.id, collection, id }).first());
}

/** Returns each record's parent rows by referencing field. A parent outside the family is a 404. */
export async function loadParents({ trx, family }, resource, records) {
  const parentsByIndex = records.map(() => ({}));
  for (const [field, collection] of Object.entries(resource.parents)) {
    const ids = [...new Set(records.map((record) => record[field]).filter(Boolean))];
    const rows =
      ids.length > 0 ? await trx(collection).where({ familyId: family.id }).whereIn('id', ids) : [];
    const rowsById = new Map(rows.map((row) => [row.id, row]));
    const missingId = ids.find((id) => !rowsById.has(id));
    if (missingId) {
      throw createNotFoundProblem(collection, missingId);
    }
    records.forEach((record, index) => {
      parentsByIndex[index][field] = rowsById.get(record[field]);
    });
  }
  return parentsByIndex;
}

/** knex's `batchInsert` would add a timer and a savepoint to every write. */
export async function insertRows({ trx, family }, resource, records) {
  const rows = records.map((record) => ({ ...record, familyId: family.id }));
  const storedRecords = [];
  for (let index = 0; index < rows.length; index += INSERT_BATCH_SIZE) {
    const batch = rows.slice(index, index + INSERT_BATCH_SIZE);
    storedRecords.push(...(await trx(resource.collection).insert(batch, resource.fields)));
  }
  return storedRecords;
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
