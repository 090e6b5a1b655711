/**
 * Groups `items` in their order. Like `Map.groupBy`, which Node 20 lacks.
 *
 * @type {<T, K>(items: T[], getKey: (item: T) => K) => Map<K, T[]>}
 */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return groups;
}
