import { timingSafeEqual } from 'node:crypto';
import { computeKeyedHash } from '../../hash.js';
import { markAccountChanged, writeFamily } from '../../sync/familyWrite.js';

const signUserId = (config, userId) => computeKeyedHash(config.authSecret, `unsubscribe ${userId}`);

/** The URL needs no session, and can do nothing but turn off the user's reminder e-mails. */
export const buildUnsubscribeUrl = (config, userId) =>
  `${config.publicUrl}/unsubscribe/${userId}/${signUserId(config, userId)}`;

/** @param {{id: string, signature: string}} link The path parameters of an unsubscribe URL. */
export function isSignatureValid(config, { id, signature }) {
  const [actual, expected] = [signature, signUserId(config, id)].map((text) => Buffer.from(text));
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}

/** Does nothing when the user has been deleted. */
export async function unsubscribeUser(dependencies, userId) {
  const membership = await dependencies.db('memberships').where({ userId }).first('familyId');
  if (membership) {
    await writeFamily(dependencies, membership.familyId, async (write) => {
      await write.trx('users').where({ id: userId }).update({ notifyByEmail: false });
      await markAccountChanged(write);
    });
  }
}
