import { selectRecord } from '../store';
import { COLLECTIONS } from '../store/collections';

const PARENT_NOUNS = {
  players: 'player',
  tournaments: 'tournament',
  travelItems: 'booking',
  matches: 'match',
};

/**
 * The noun of a parent of `record` that no longer exists, or undefined.
 *
 * @param {string} collection That of `record`.
 */
export function findDeletedParent(state, collection, record) {
  const [, parentCollection] =
    Object.entries(COLLECTIONS[collection]?.parents ?? {}).find(
      ([key, name]) => record[key] && !selectRecord(state, name, record[key]),
    ) ?? [];
  return PARENT_NOUNS[parentCollection];
}
