import { getUser, listMembers, serializeFamily } from '../account/accountQueries.js';
import { listUserFeeds, serializeFeed } from '../calendarFeeds/feedQueries.js';
import {
  listPendingInvites,
  listReceivedInvites,
  serializeInvite,
} from '../invites/inviteQueries.js';

/** Builds the `account` of a pull. */
export async function getAccount(trx, { userId, role, access, family }, { publicUrl, now }) {
  const user = await getUser(trx, userId);
  const invites = role === 'owner' ? await listPendingInvites(trx, family.id) : [];
  const feeds = await listUserFeeds(trx, userId);
  return {
    user,
    family: serializeFamily(family, now),
    role,
    access,
    members: await listMembers(trx, family.id, access),
    invites: invites.map((invite) => serializeInvite(invite, { publicUrl, now })),
    // A member cannot accept an invite before leaving the family.
    receivedInvites: role === 'owner' ? await listReceivedInvites(trx, user.email, now) : [],
    calendarFeeds: feeds.map((feed) => serializeFeed(feed, publicUrl)),
  };
}
