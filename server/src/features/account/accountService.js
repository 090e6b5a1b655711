import { getDefaultDisplayName } from '../../domain/email.js';
import { validateRequired } from '../../domain/fieldErrors.js';
import { assertValid } from '../../problem.js';
import { FAMILY_FIELDS } from '../../sync/familyFields.js';
import { markAccountChanged } from '../../sync/familyWrite.js';
import { getUser, serializeFamily } from './accountQueries.js';

/** Creates an empty family for each of `ownerUserIds`, and returns the families' ids. */
export async function createFamilies(trx, ownerUserIds, { timezone = 'UTC', currency = 'USD' }) {
  const rows = ownerUserIds.map((ownerUserId) => ({ ownerUserId, timezone, currency }));
  const families = await trx('families').insert(rows, ['id', 'ownerUserId']);
  await trx('memberships').insert(
    families.map(({ id, ownerUserId }) => ({ familyId: id, userId: ownerUserId, role: 'owner' })),
  );
  return families.map(({ id }) => id);
}

export async function createFamily(trx, ownerUserId, settings) {
  const [familyId] = await createFamilies(trx, [ownerUserId], settings);
  return familyId;
}

export async function findOrCreateUser(trx, { email, timezone, currency }) {
  const displayName = getDefaultDisplayName(email);
  const [created] = await trx('users')
    .insert({ email, displayName }, ['id'])
    .onConflict('email')
    .ignore();
  if (created) {
    await createFamily(trx, created.id, { timezone, currency });
    return created.id;
  }
  const existing = await trx('users').where({ email }).first('id');
  return existing.id;
}

export async function updateUser(write, userId, patch) {
  const current = await getUser(write.trx, userId);
  const user = { ...current, ...patch };
  user.displayName = user.displayName.trim();
  assertValid(validateRequired(user, ['displayName']));
  await write.trx('users').where({ id: userId }).update(user);
  await markAccountChanged(write);
  return user;
}

export async function updateFamily(write, patch) {
  const { id, timezone, currency } = { ...write.family, ...patch };
  const [family] = await write
    .trx('families')
    .where({ id })
    .update({ timezone, currency }, FAMILY_FIELDS);
  await markAccountChanged(write);
  return serializeFamily(family, write.now);
}
