import { EMPTY_RECORDS } from '../api/generated/emptyRecords';
import { COLLECTION_NAMES } from './collections';
import { completeRecord } from './completeRecord';

/** The collections and fields that this release knows. The cache stores it beside its cursor. */
export const CACHE_SCHEMA = [
  ...COLLECTION_NAMES,
  ...Object.entries(EMPTY_RECORDS).map(([path, record]) => `${path}(${Object.keys(record)})`),
].join(' ');

const completeCollection = (name, records = {}) =>
  Object.fromEntries(
    Object.entries(records).map(([id, record]) => [id, completeRecord(name, record)]),
  );

/**
 * Makes a cache that another release stored readable without a connection. Its cursor is dropped,
 * because that release may have pulled past records and fields that it did not know.
 */
export function upgradeCache(cache) {
  if (cache.schema === CACHE_SCHEMA) {
    return cache;
  }
  const collections = COLLECTION_NAMES.map((name) => [name, completeCollection(name, cache[name])]);
  return {
    ...cache,
    ...Object.fromEntries(collections),
    account: cache.account && completeRecord('account', cache.account),
    schema: CACHE_SCHEMA,
    cursor: null,
  };
}
