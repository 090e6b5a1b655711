import { buildCreate, buildUpdate } from '../store';

const pickFields = (fields, shouldPick) =>
  Object.fromEntries(Object.entries(fields).filter(([name, value]) => shouldPick(name, value)));

export const getChangedFields = (fields, initialFields) =>
  pickFields(
    fields,
    (name, value) => JSON.stringify(value) !== JSON.stringify(initialFields[name]),
  );

/**
 * Returns the writes that save a form's `fields`: one create, one update, or none for no change.
 * What a reopened write holds beyond the form's own fields is sent again with it.
 */
export function buildFormWrites(fields, source, options) {
  const { id, isNew, savedRecord, rejectedFields } = source;
  const { collection, toValues, toFields, buildCreateFields, toPatch } = options;
  if (isNew) {
    return [
      buildCreate(collection, { ...buildCreateFields?.(id), ...rejectedFields, ...fields, id }),
    ];
  }
  const initialFields = toFields(toValues(savedRecord));
  const changedFields = getChangedFields(fields, initialFields);
  const patch = {
    ...pickFields(rejectedFields, (name) => name in savedRecord && !(name in fields)),
    ...(toPatch ? toPatch(changedFields, initialFields) : changedFields),
  };
  return Object.keys(patch).length > 0 ? [buildUpdate(collection, id, patch)] : [];
}
