/** The columns of the `family` that a session, a write and a snapshot carry. */
export const FAMILY_FIELDS = [
  'id',
  'ownerUserId',
  'timezone',
  'currency',
  'subscriptionExpiresAt',
  'revision',
  'accountRevision',
].map((field) => `families.${field}`);
