import { randomBytes } from 'node:crypto';
import { addDays, toLocalDate } from '../../domain/dates.js';
import { Problem } from '../../problem.js';
import { playerResource } from '../players/playerResource.js';
import { createNotFoundProblem, getRecord } from '../../records/recordQueries.js';
import { listRecords } from '../../sync/listRecords.js';
import { markAccountChanged } from '../../sync/familyWrite.js';
import { tournamentResource } from '../tournaments/tournamentResource.js';
import { FEED_FIELDS, findFeedBySecret, selectMembershipId } from './feedQueries.js';
import { renderCalendar } from './renderCalendar.js';

const SECRET_BYTE_COUNT = 32;
// Calendar apps download the whole document at every refresh, so old seasons are left out.
const HISTORY_DAY_COUNT = 366;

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

/** Reads with a view-only member's field filter, whatever the access of the feed's member. */
async function readFeed(trx, secret, now) {
  const feed = await findFeedBySecret(trx, secret);
  if (!feed) {
    throw new Problem(404, 'not_found', 'No calendar feed has this secret');
  }
  const reader = { familyId: feed.familyId, access: 'calendar' };
  const players = await listRecords(trx, playerResource, reader);
  const tournaments = await listRecords(trx, tournamentResource, reader)
    .where(feed.playerId ? { playerId: feed.playerId } : {})
    .where('endDate', '>=', addDays(toLocalDate(now, 'UTC'), -HISTORY_DAY_COUNT))
    .orderBy(['startDate', 'id']);
  return { feed, players, tournaments };
}

export async function renderFeed({ db, clock }, secret) {
  const now = clock.now();
  const content = await db.transaction((trx) => readFeed(trx, secret, now), {
    isolationLevel: 'repeatable read',
    readOnly: true,
  });
  return renderCalendar(content, now);
}
