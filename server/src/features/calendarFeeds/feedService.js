import { randomBytes } from 'node:crypto';
import { playerResource } from '../players/playerResource.js';
import { createNotFoundProblem, getRecord } from '../../records/recordQueries.js';
import { markAccountChanged } from '../../sync/familyWrite.js';
import { FEED_FIELDS, selectMembershipId } from './feedQueries.js';

const SECRET_BYTE_COUNT = 32;

/** Returns the existing feed when there is one, so that a retry creates no second. */
export async function findOrCreateFeed(write, playerId) {
  const { trx, family, actor } = write;
  if (playerId) {
    await getRecord(trx, playerResource, family.id, playerId);
  }
  const scope = { membershipId: selectMembershipId(trx, actor.userId), playerId };
  const existing = await trx('calendarFeeds').where(scope).first(FEED_FIELDS);
  if (existing) {
    return existing;
  }
  const secret = randomBytes(SECRET_BYTE_COUNT).toString('base64url');
  const [feed] = await trx('calendarFeeds').insert({ ...scope, secret }, FEED_FIELDS);
  await markAccountChanged(write);
  return feed;
}

export async function revokeFeed(write, id) {
  const { trx, actor } = write;
  const deletedCount = await trx('calendarFeeds')
    .where({ id, membershipId: selectMembershipId(trx, actor.userId) })
    .delete();
  if (deletedCount === 0) {
    throw createNotFoundProblem('calendarFeeds', id);
  }
  await markAccountChanged(write);
}
