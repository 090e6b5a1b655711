import { weakMapMemoize } from '@reduxjs/toolkit';

/**
 * The records of a collection, in a frozen array that all callers share. Enumerating thousands of
 * keys costs more than filtering them, so it happens once for each version of a collection.
 */
export const listRecords = weakMapMemoize((recordsById) =>
  Object.freeze(Object.values(recordsById)),
);
