import { omitSuperseded } from './supersession';
import { applyUpdate, generateId } from './writes';

/** @import { Problem } from '../api/types' */

/**
 * @typedef {object} RejectedWrite
 * @property {import('./writes').Write} write
 * @property {Pick<Problem, 'code' | 'errors' | 'limit'>} problem
 * @property {import('./writes').Write[]} dependents Later writes that need the rejected record.
 *
 * @typedef {{pending: import('./writes').Write[], rejected: RejectedWrite[]}} Queue
 */

function getReferencedIds({ id, fields }) {
  const children = [fields, ...(fields.shares ?? []), ...(fields.shareTournaments ?? [])];
  return [id, ...children.flatMap(({ playerId, tournamentId }) => [playerId, tournamentId])];
}

function getCreatedIds({ type, id, fields }) {
  const children = fields.checklistItems ?? fields.shares ?? [];
  return type === 'create' ? [id, ...children.map((child) => child.id)] : [];
}

function findDependents(write, laterWrites) {
  const missingIds = new Set(getCreatedIds(write));
  const dependents = [];
  for (const laterWrite of laterWrites) {
    if (getReferencedIds(laterWrite).some((id) => missingIds.has(id))) {
      dependents.push(laterWrite);
      getCreatedIds(laterWrite).forEach((id) => missingIds.add(id));
    }
  }
  return dependents;
}

/** Moves a pending write to the rejected list, with the writes that depend on it. */
export function rejectWrite(queue, key, problem) {
  const index = queue.pending.findIndex((write) => write.key === key);
  const write = queue.pending[index];
  const dependents = findDependents(write, queue.pending.slice(index + 1));
  // Later edits of the record are merged into it. Sent afterwards, they would undo a correction.
  const isEdit = ({ type, collection, id }) =>
    type === 'update' && collection === write.collection && id === write.id;
  const fields = dependents.filter(isEdit).reduce(applyUpdate, write.fields);
  const movedWrites = new Set([write, ...dependents]);
  const pending = queue.pending.filter((pendingWrite) => !movedWrites.has(pendingWrite));
  const rejected = {
    write: { ...write, fields },
    problem,
    dependents: dependents.filter((dependent) => !isEdit(dependent)),
  };

  return {
    pending,
    rejected: [...queue.rejected, ...omitSuperseded([rejected], pending.slice(index))],
  };
}

export const findRejectedWrite = (queue, key) =>
  queue.rejected.find(({ write }) => write.key === key);

export const removeRejectedWrite = (queue, key) => ({
  pending: queue.pending,
  rejected: queue.rejected.filter(({ write }) => write.key !== key),
});

/** Appends `writes`. They replace the rejected write `replacedKey`, whose dependents follow them. */
export function appendWrites(queue, writes, replacedKey) {
  const replaced = findRejectedWrite(queue, replacedKey);
  return {
    pending: [...queue.pending, ...writes, ...(replaced?.dependents ?? [])],
    rejected: omitSuperseded(removeRejectedWrite(queue, replacedKey).rejected, writes),
  };
}

// The key is new because the fields may include merged edits, which a repeat would not apply.
export function requeueRejectedWrite(queue, key) {
  const rejected = findRejectedWrite(queue, key);
  return rejected ? appendWrites(queue, [{ ...rejected.write, key: generateId() }], key) : queue;
}

export const removePendingWrites = (queue, keys) => ({
  pending: queue.pending.filter((write) => !keys.has(write.key)),
  rejected: queue.rejected,
});
