/** @typedef {import('../api/types').Pull} Pull */

/**
 * Combines two consecutive pages into one pull with the same effect. The cache applies a pull's
 * deletions first, and then its changes in order.
 *
 * @param {Pull} earlier
 * @param {Pull} later
 * @returns {Pull}
 */
function mergePages(earlier, later) {
  const changes = { ...earlier.changes };
  const deletions = { ...earlier.deletions };
  for (const [name, ids] of Object.entries(later.deletions)) {
    const deletedIds = new Set(ids);
    changes[name] = changes[name]?.filter(({ id }) => !deletedIds.has(id));
    deletions[name] = (deletions[name] ?? []).concat(ids);
  }
  for (const [name, records] of Object.entries(later.changes)) {
    changes[name] = (changes[name] ?? []).concat(records);
  }
  const account = later.account ?? earlier.account;
  return { cursor: later.cursor, isReset: earlier.isReset, account, changes, deletions };
}

/**
 * Returns a function that downloads every page after a cursor and resolves with them as one pull,
 * so that the cache never holds a part of one. After a failed request, the next call with the same
 * cursor continues at that page.
 *
 * @returns {(cursor: string | null) => Promise<Pull>}
 */
export function createPullDownloader(api) {
  let incomplete = null;

  return async function downloadPull(startCursor) {
    let pull = incomplete?.startCursor === startCursor ? incomplete.pull : null;
    for (;;) {
      const cursor = pull?.cursor ?? startCursor;
      const { data: page } = await api.get('/v1/sync', { params: { cursor } });
      pull = pull && !page.isReset ? mergePages(pull, page) : page;
      if (!page.hasMore) {
        incomplete = null;
        return pull;
      }
      incomplete = { startCursor, pull };
    }
  };
}
