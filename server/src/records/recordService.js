import { createFieldError } from '../domain/fieldErrors.js';
import { assertValid, Problem } from '../problem.js';
import {
  createNotFoundProblem,
  deleteRow,
  findRecord,
  getRecord,
  hasTombstone,
  insertRows,
  updateRow,
} from './recordQueries.js';
import { loadParents, loadParentsAndCount } from './parentQueries.js';

/** @import { SyncedRecord, Write } from '../sync/types.js' */
/** @import { Resource } from './resource.js' */

/** Keeps the resource's fields and trims their text. */
function pickFields(resource, values) {
  return Object.fromEntries(
    resource.fields.map((field) => {
      const value = values[field];
      return [field, typeof value === 'string' ? value.trim() : value];
    }),
  );
}

function validateImmutableFields(resource, record, previous) {
  return ['id', ...resource.immutableFields]
    .filter((field) => record[field] !== previous[field])
    .map((field) => createFieldError(field, 'immutable', `${field} must stay ${previous[field]}`));
}

function prepareRecord(resource, values, context) {
  const record = resource.normalize(values, context);
  assertValid(resource.validate(record, context));
  return record;
}

function assertWithinLimit({ collection, limit }, recordCount) {
  if (limit !== undefined && recordCount > limit) {
    const detail = `A family must not have more than ${limit} ${collection}`;
    throw new Problem(422, 'limit_exceeded', detail, { limit });
  }
}

async function runHooks(hooks, write, argument) {
  for (const hook of hooks) {
    await hook(write, argument);
  }
}

/**
 * Validates and inserts `inputs` in bulk, and returns the stored records in the same order.
 *
 * @param {Write} write
 * @param {Resource} resource
 * @param {Partial<SyncedRecord>[]} inputs
 * @returns {Promise<SyncedRecord[]>}
 */
export async function createRecords(write, resource, inputs) {
  if (inputs.length === 0) {
    return [];
  }
  const defaults = resource.getDefaults(write);
  const candidates = inputs.map((input) => pickFields(resource, { ...defaults, ...input }));
  const { parentsByIndex, recordCount } = await loadParentsAndCount(write, resource, candidates);
  const records = candidates.map((values, index) =>
    prepareRecord(resource, values, { write, parents: parentsByIndex[index] }),
  );
  assertWithinLimit(resource, recordCount + records.length);
  await runHooks(resource.beforeSave, write, records);
  const stored = await insertRows(write, resource, records);
  const changes = stored.map((record, index) => ({ record, input: inputs[index] }));
  await runHooks(resource.afterSave, write, changes);
  return stored;
}

/**
 * @param {Write} write
 * @param {Resource} resource
 * @param {Partial<SyncedRecord>} input
 * @returns {Promise<SyncedRecord>}
 */
export async function createRecord(write, resource, input) {
  if (resource.isUpsert && (await findRecord(write.trx, resource, write.family.id, input.id))) {
    return updateRecord(write, resource, input.id, resource.toUpsertPatch(input));
  }
  const [record] = await createRecords(write, resource, [input]);
  return record;
}

/**
 * @param {Write} write
 * @param {Resource} resource
 * @param {string} id
 * @param {Partial<SyncedRecord>} patch
 * @returns {Promise<SyncedRecord>}
 */
export async function updateRecord(write, resource, id, patch) {
  const previous = await getRecord(write.trx, resource, write.family.id, id);
  const merged = pickFields(resource, resource.applyPatch(previous, patch));
  const parents = await loadParents(write, resource, merged);
  assertValid(validateImmutableFields(resource, merged, previous));
  const prepared = prepareRecord(resource, merged, { write, parents, previous });
  await runHooks(resource.beforeSave, write, [prepared]);
  const record = await updateRow(write, resource, prepared);
  await runHooks(resource.afterSave, write, [{ record, previous, input: patch }]);
  return record;
}

/**
 * Deleting a record again succeeds, because two phones can each queue the same deletion.
 *
 * @param {Write} write
 * @param {Resource} resource
 * @param {string} id
 */
export async function deleteRecord(write, resource, id) {
  const record = await findRecord(write.trx, resource, write.family.id, id);
  if (record) {
    await runHooks(resource.beforeDelete, write, record);
    await deleteRow(write, resource, id);
  } else if (!(await hasTombstone(write, resource, id))) {
    throw createNotFoundProblem(resource.collection, id);
  }
}
