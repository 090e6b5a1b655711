import { getReadableResources, isSubscriptionActive } from '../access/policy.js';
import { listRecords } from './listRecords.js';
import { decodeCursor, encodeCursor } from './cursor.js';
import { readSnapshot } from './snapshot.js';

/** Most pulls bring one or two collections, so one query finds them and the rest are skipped. */
async function findChangedResources(trx, resources, familyId, sinceRevision) {
  const columns = resources.map(({ collection }) =>
    trx(collection).where({ familyId }).max('revision').as(collection),
  );
  const latestRevisions = await trx.first(columns).options({ name: 'find_latest_revisions' });
  return resources.filter(({ collection }) => latestRevisions[collection] > sinceRevision);
}

async function readChanges(trx, resources, { family, access }, sinceRevision) {
  const candidates =
    sinceRevision === undefined
      ? resources
      : await findChangedResources(trx, resources, family.id, sinceRevision);
  const changes = {};
  for (const resource of getReadableResources(candidates, access)) {
    const scope = { familyId: family.id, access, sinceRevision };
    const records = await listRecords(trx, resource, scope);
    if (records.length > 0) {
      changes[resource.collection] = records;
    }
  }
  return changes;
}

async function readDeletions(trx, resources, { family, access }, sinceRevision) {
  const collections = getReadableResources(resources, access).map(({ collection }) => collection);
  const rows = await trx('tombstones')
    .where({ familyId: family.id })
    .where('revision', '>', sinceRevision)
    .whereIn('collection', collections)
    .where(access === 'full' ? {} : { isRestricted: false })
    .groupBy('collection')
    .select('collection', trx.raw('array_agg(id) AS ids'));
  return Object.fromEntries(rows.map(({ collection, ids }) => [collection, ids]));
}

function hasAccountChanged(since, family, now) {
  return (
    family.accountRevision > since.revision ||
    isSubscriptionActive(family, now) !== since.isSubscriptionActive
  );
}

export async function pullChanges(dependencies, { resources, getAccount }, auth, cursor = '') {
  if (cursor === encodeCursor(auth, dependencies.clock.now())) {
    return { cursor, isReset: false, changes: {}, deletions: {} };
  }
  const { publicUrl } = dependencies.config;
  return readSnapshot(dependencies, auth, async (trx, reader, now) => {
    const since = decodeCursor(cursor, reader);
    const isReset = since === undefined;
    const shouldSendAccount = isReset || hasAccountChanged(since, reader.family, now);
    return {
      cursor: encodeCursor(reader, now),
      isReset,
      ...(shouldSendAccount && { account: await getAccount(trx, reader, { publicUrl, now }) }),
      changes: await readChanges(trx, resources, reader, since?.revision),
      deletions: isReset ? {} : await readDeletions(trx, resources, reader, since.revision),
    };
  });
}
