import { RECORD_TYPES } from './recordTypes';

export const hasForm = (collection) => Boolean(RECORD_TYPES[collection].form);

/** Returns the arguments of `navigation.navigate` that reopen `write`, which yields `record`. */
export function getFormRoute(write, record) {
  const { name, idParam, fieldParams = [] } = RECORD_TYPES[write.collection].form;
  const fields = fieldParams
    .filter((field) => record[field])
    .map((field) => [field, record[field]]);
  return [
    name,
    {
      rejectedWriteKey: write.key,
      ...Object.fromEntries(fields),
      ...(idParam && write.type === 'update' && { [idParam]: write.id }),
    },
  ];
}
