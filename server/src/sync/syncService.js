import { getReadableResources } from '../access/policy.js';
import { decodeCursor, encodeCursor, getCurrentCheckpoint } from './cursor.js';
import { readRecordPage } from './recordPages.js';
import { readSnapshot } from './snapshot.js';

/** @import { Schemas } from '../domain/types.js' */
/** @import { Resource } from '../records/resource.js' */
/** @import { Reader } from './types.js' */

/**
 * What a pull reads.
 *
 * @typedef {object} PullSources
 * @property {Resource[]} resources
 * @property {(trx, reader: Reader, context: {publicUrl: string, now: Date}) => Promise<Schemas['Account']>} getAccount
 */

const listCollections = (resources) => resources.map(({ collection }) => collection);

/** Most pulls return one or two collections, so one query finds them and the rest are skipped. */
async function findChangedResources(trx, resources, { family, access }, sinceRevision) {
  const columns = resources.map(({ collection }) =>
    trx(collection).where({ familyId: family.id }).max('revision').as(collection),
  );
  const latestRevisions = await trx.first(columns).options({ name: `latest_revisions_${access}` });
  return resources.filter(({ collection }) => latestRevisions[collection] > sinceRevision);
}

async function readDeletions(trx, resources, { family, access }, sinceRevision) {
  const rows = await trx('tombstones')
    .where({ familyId: family.id })
    .where('revision', '>', sinceRevision)
    .whereIn('collection', listCollections(resources))
    .where(access === 'full' ? {} : { isRestricted: false })
    .groupBy('collection')
    .select('collection', trx.raw('array_agg(id) AS ids'));
  return Object.fromEntries(rows.map(({ collection, ids }) => [collection, ids]));
}

async function readPage(trx, resources, reader, previous) {
  if (!previous || previous.position) {
    return readRecordPage(trx, resources, reader, previous?.position ?? {});
  }
  const sinceRevision = previous.revision;
  const changedResources = await findChangedResources(trx, resources, reader, sinceRevision);
  return {
    ...(await readRecordPage(trx, changedResources, reader, { sinceRevision })),
    deletions: await readDeletions(trx, resources, reader, sinceRevision),
  };
}

function shouldSendAccount(previous, current, family) {
  const hasChanged =
    !previous ||
    family.accountRevision > previous.revision ||
    current.isSubscriptionActive !== previous.isSubscriptionActive;
  return hasChanged && !previous?.position;
}

/**
 * Returns one page of what changed after `cursor`. Each page is read from its own snapshot, so the
 * cursor keeps the revision of the first page until the last. If the family has changed by then,
 * `hasMore` stays true and the next page holds those changes. The pages up to one without
 * `hasMore` therefore add up to the state in that page's snapshot.
 *
 * @param {PullSources} sources
 * @param {Reader} auth
 * @returns {Promise<Schemas['Pull']>}
 */
export async function pullChanges(dependencies, sources, auth, cursor = '') {
  const { clock, config } = dependencies;
  if (cursor === encodeCursor(auth, getCurrentCheckpoint(auth, clock.now()))) {
    return { cursor, isReset: false, changes: {}, deletions: {} };
  }
  return readSnapshot(dependencies, auth, async (trx, reader, now) => {
    const resources = getReadableResources(sources.resources, reader.access);
    const previous = decodeCursor(cursor, reader, listCollections(resources));
    const current = getCurrentCheckpoint(reader, now);
    const { changes, deletions = {}, position } = await readPage(trx, resources, reader, previous);
    const checkpoint = previous?.position ? previous : current;
    const nextCursor = encodeCursor(reader, { ...checkpoint, position });

    const pull = { cursor: nextCursor, isReset: !previous, changes, deletions };
    if (nextCursor !== encodeCursor(reader, current)) {
      pull.hasMore = true;
    }
    if (shouldSendAccount(previous, current, reader.family)) {
      pull.account = await sources.getAccount(trx, reader, { publicUrl: config.publicUrl, now });
    }
    return pull;
  });
}
