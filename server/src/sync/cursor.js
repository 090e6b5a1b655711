import { isSubscriptionActive } from '../access/policy.js';

const SEPARATOR = '.';

export function encodeCursor({ epoch, access, family }, now) {
  // A subscription expires without a write, so its state is part of the cursor.
  const parts = [epoch, family.id, access, family.revision, isSubscriptionActive(family, now)];
  return Buffer.from(parts.join(SEPARATOR)).toString('base64url');
}

/** Returns undefined when `cursor` does not fit the reader, which then needs a full reset. */
export function decodeCursor(cursor, reader) {
  const [epoch, familyId, access, revision, subscriptionState] = Buffer.from(cursor, 'base64url')
    .toString()
    .split(SEPARATOR);
  const isApplicable =
    epoch === reader.epoch &&
    familyId === reader.family.id &&
    access === reader.access &&
    /^\d+$/.test(revision) &&
    Number(revision) <= reader.family.revision;
  return isApplicable
    ? { revision: Number(revision), isSubscriptionActive: subscriptionState === 'true' }
    : undefined;
}
