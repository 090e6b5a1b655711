import { EMPTY_RECORDS } from '../api/generated/emptyRecords';

/**
 * The fields that the server's migration or default fills with something other than their empty
 * value (`''`, `false`, `[]` or null), by the keys of `EMPTY_RECORDS`.
 *
 * @type {Record<string, (record: object) => object>}
 */
const NON_EMPTY_DEFAULTS = {
  'account.user': () => ({ remindMatch: true, remindChanges: true }),
};

function completeValue(path, value) {
  if (!EMPTY_RECORDS[path] || value === null) {
    return value;
  }
  return Array.isArray(value)
    ? value.map((item) => completeRecord(path, item))
    : completeRecord(path, value);
}

/**
 * Gives `record` every field that the API has today, so that screens can read a record that an
 * earlier release cached or queued.
 *
 * @param {string} path A collection's name, or `account`.
 */
export function completeRecord(path, record) {
  const completed = { ...EMPTY_RECORDS[path], ...NON_EMPTY_DEFAULTS[path]?.(record) };
  for (const [name, value] of Object.entries(record)) {
    completed[name] = completeValue(`${path}.${name}`, value);
  }
  return completed;
}
