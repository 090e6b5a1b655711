import { pipeline } from 'node:stream/promises';
import { assertPermission, getReadPermission } from '../access/policy.js';
import { readRecordPage } from '../sync/recordPages.js';
import { readSnapshot } from '../sync/snapshot.js';

async function* generateJsonArray(firstPage, readPage) {
  // A record that is updated between two pages is read again.
  const sentIds = new Set();
  for (let page = firstPage; page; page = page.position && (await readPage(page.position))) {
    for (const record of page.records.filter(({ id }) => !sentIds.has(id))) {
      yield `${sentIds.size === 0 ? '[' : ','}${JSON.stringify(record)}`;
      sentIds.add(record.id);
    }
  }
  yield ']';
}

function ignoreDisconnect(error) {
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
    throw error;
  }
}

/**
 * An Express handler that lists the family's records. A list longer than one page is streamed.
 *
 * @param {import('./resource.js').Resource} resource
 */
export function createListHandler(dependencies, resource) {
  return async function handleList(req, res) {
    const readPage = (start) =>
      readSnapshot(dependencies, req.auth, async (trx, reader) => {
        assertPermission(reader, getReadPermission(resource));
        const { changes, position } = await readRecordPage(trx, [resource], reader, start);
        return { records: changes[resource.collection] ?? [], position };
      });

    const firstPage = await readPage({});
    if (firstPage.position) {
      await pipeline(generateJsonArray(firstPage, readPage), res.type('json')).catch(
        ignoreDisconnect,
      );
    } else {
      res.json(firstPage.records);
    }
  };
}
