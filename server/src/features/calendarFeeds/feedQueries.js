export const FEED_FIELDS = ['calendarFeeds.id', 'playerId', 'secret'];

export function serializeFeed({ id, playerId, secret }, publicUrl) {
  return { id, playerId, url: `${publicUrl}/calendars/${secret}/changeover.ics` };
}

function joinMembership(trx) {
  return trx('calendarFeeds').join('memberships', 'memberships.id', 'calendarFeeds.membershipId');
}

export function listUserFeeds(trx, userId) {
  return joinMembership(trx).where({ userId }).orderBy('calendarFeeds.id').select(FEED_FIELDS);
}

export function findFeedBySecret(trx, secret) {
  return joinMembership(trx)
    .join('families', 'families.id', 'memberships.familyId')
    .where({ secret })
    .first('calendarFeeds.id', 'familyId', 'playerId', 'revision');
}

export function selectMembershipId(trx, userId) {
  return trx('memberships').where({ userId }).select('id');
}
