import { randomInt, timingSafeEqual } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '../../domain/dates.js';
import { computeKeyedHash } from '../../hash.js';

export const CODE_LIFETIME_MINUTES = 10;
const CODE_LENGTH = 6;
const MAX_ATTEMPT_COUNT = 5;
// An expired code is retained so that a late attempt gets the outcome 'expired'.
const EXPIRED_RETENTION_MS = DAY_MS;

function hashCode(config, email, code) {
  return computeKeyedHash(config.authSecret, `${email} ${code}`);
}

/** Replaces any earlier code of `email`. */
export async function issueCode({ db, config, clock }, email) {
  const now = clock.now().getTime();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await db('signInCodes')
    .where('expiresAt', '<', new Date(now - EXPIRED_RETENTION_MS))
    .delete();
  await db('signInCodes')
    .insert({
      emailHash: computeKeyedHash(config.authSecret, email),
      codeHash: hashCode(config, email, code),
      attemptCount: 0,
      expiresAt: new Date(now + CODE_LIFETIME_MINUTES * MINUTE_MS),
    })
    .onConflict('emailHash')
    .merge();
  return code;
}

/**
 * Returns the outcome instead of throwing, so that `trx` commits the count of a failed attempt.
 *
 * @returns {Promise<'accepted' | 'invalid' | 'expired'>}
 */
export async function consumeCode(trx, { config, clock }, { email, code }) {
  const key = { emailHash: computeKeyedHash(config.authSecret, email) };
  const stored = await trx('signInCodes').where(key).forUpdate().first();
  if (!stored) {
    return 'invalid';
  }
  if (stored.attemptCount >= MAX_ATTEMPT_COUNT || new Date(stored.expiresAt) <= clock.now()) {
    return 'expired';
  }
  if (!timingSafeEqual(Buffer.from(stored.codeHash), Buffer.from(hashCode(config, email, code)))) {
    await trx('signInCodes').where(key).increment('attemptCount');
    return 'invalid';
  }
  await trx('signInCodes').where(key).delete();
  return 'accepted';
}
