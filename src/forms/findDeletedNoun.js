import { selectRecord } from '../store';
import { COLLECTIONS } from '../store/collections';

const NOUNS = {
  players: 'player',
  tournaments: 'tournament',
  travelItems: 'booking',
  matches: 'match',
  expenses: 'expense',
};

/**
 * The noun of a parent of `record` that no longer exists, or else that of the record itself if
 * `isDeleted`. Undefined when `record` can be saved.
 *
 * @param {{collection: string, record: object, isDeleted: boolean}} subject
 */
export function findDeletedNoun(state, { collection, record, isDeleted }) {
  const [, parentCollection] =
    Object.entries(COLLECTIONS[collection]?.parents ?? {}).find(
      ([key, name]) => record[key] && !selectRecord(state, name, record[key]),
    ) ?? [];
  if (parentCollection) {
    return NOUNS[parentCollection];
  }
  return isDeleted ? (NOUNS[collection] ?? 'item') : undefined;
}
