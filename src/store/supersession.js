import { WRITE_TARGETS } from './collections';

/** @import { Write } from './writes' */

/** An item of a delta field is an allergy, or the tournament of one player's share. */
const getItemKey = (item) => item.playerId ?? item;

/** Returns the part of the update's `fields` that the later update's `laterFields` leaves in force. */
function omitSupersededFields(collection, fields, laterFields) {
  const deltaFields = WRITE_TARGETS[collection]?.deltaFields ?? [];
  const laterKeys = deltaFields.flatMap((name) => laterFields[name] ?? []).map(getItemKey);
  const entries = Object.entries(fields).flatMap(([name, value]) => {
    if (!deltaFields.includes(name)) {
      return name in laterFields ? [] : [[name, value]];
    }
    const items = value.filter((item) => !laterKeys.includes(getItemKey(item)));
    return items.length > 0 ? [[name, items]] : [];
  });
  return Object.fromEntries(entries);
}

function supersedeWrite(write, laterWrite) {
  // `collection` is not compared: one ID can be written as a purchase and as an expense.
  if (write?.id !== laterWrite.id || write.type !== laterWrite.type) {
    return write;
  }
  if (write.type !== 'update') {
    return null;
  }
  const fields = omitSupersededFields(write.collection, write.fields, laterWrite.fields);
  // A purchase's `playerIds` is a precondition, which changes nothing by itself.
  return Object.keys(fields).some((name) => name !== 'playerIds') ? { ...write, fields } : null;
}

/**
 * Removes from `rejectedWrites` the values that `laterWrites` replace, so that a correction or a
 * retry cannot bring an older value back. A write with nothing left is removed.
 *
 * @param {import('./queueRules').RejectedWrite[]} rejectedWrites
 * @param {Write[]} laterWrites
 */
export const omitSuperseded = (rejectedWrites, laterWrites) =>
  rejectedWrites.flatMap((rejected) => {
    const write = laterWrites.reduce(supersedeWrite, rejected.write);
    if (write === rejected.write) {
      return [rejected];
    }
    return write ? [{ ...rejected, write }] : [];
  });
