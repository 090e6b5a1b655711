import { createHash, randomBytes } from 'node:crypto';
import { quoteColumns } from '../../database/identifiers.js';
import { runStatement } from '../../database/preparedStatement.js';
import { getAccess } from '../../access/policy.js';
import { DAY_MS } from '../../domain/dates.js';
import { FAMILY_FIELDS } from '../../sync/familyFields.js';

const SESSION_LIFETIME_MS = 90 * DAY_MS;
const TOKEN_BYTE_COUNT = 32;

const FIND_SESSION = {
  name: 'find_session',
  sql: `
    SELECT sessions.id AS session_id, sessions.expires_at, sessions.user_id, has_ai_consent, role,
      is_schedule_only, (SELECT epoch FROM database_epoch LIMIT 1), ${quoteColumns(FAMILY_FIELDS)}
    FROM sessions
    JOIN users ON users.id = sessions.user_id
    JOIN memberships ON memberships.user_id = sessions.user_id
    JOIN families ON families.id = memberships.family_id
    WHERE token_hash = :tokenHash AND sessions.expires_at > :now`,
};

function hashToken(token) {
  return createHash('sha256').update(token).digest('base64url');
}

function getExpiry(now) {
  return new Date(now.getTime() + SESSION_LIFETIME_MS);
}

export async function createSession(trx, userId, now) {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await trx('sessions').where({ userId }).where('expiresAt', '<=', now).delete();
  await trx('sessions').insert({ userId, tokenHash: hashToken(token), expiresAt: getExpiry(now) });
  return token;
}

/** The query also reads everything that a sync cursor holds, so an unchanged pull needs no other. */
export async function authenticateSession({ db, clock }, token) {
  const now = clock.now();
  const [row] = await runStatement(db, FIND_SESSION, { tokenHash: hashToken(token), now });
  if (!row) {
    return undefined;
  }
  const { sessionId, expiresAt, userId, hasAiConsent, role, isScheduleOnly, epoch, ...family } =
    row;
  // Extending at most once a day avoids an UPDATE in nearly every request.
  if (getExpiry(now) - new Date(expiresAt) >= DAY_MS) {
    await db('sessions')
      .where({ id: sessionId })
      .update({ expiresAt: getExpiry(now) });
  }
  const access = getAccess({ role, isScheduleOnly, family, now });
  return { sessionId, userId, hasAiConsent, role, access, family, epoch };
}

export async function setPushToken({ db }, sessionId, pushToken) {
  await db.transaction(async (trx) => {
    if (pushToken !== null) {
      // A token identifies a phone, so it is removed from that phone's earlier sessions.
      await trx('sessions').where({ pushToken }).update({ pushToken: null });
    }
    await trx('sessions').where({ id: sessionId }).update({ pushToken });
  });
}

export async function revokeSession({ db }, sessionId) {
  await db('sessions').where({ id: sessionId }).delete();
}

/** Keeps the hashes of the user's tokens, linked to no one, so that their phones can be told. */
export async function recordDeletedAccountTokens(trx, userId, now) {
  await trx('deletedAccountTokens').where('expiresAt', '<=', now).delete();
  const tokens = await trx('sessions').where({ userId }).select('tokenHash', 'expiresAt');
  if (tokens.length > 0) {
    await trx('deletedAccountTokens').insert(tokens);
  }
}

export async function isDeletedAccountToken({ db }, token) {
  return Boolean(
    await db('deletedAccountTokens')
      .where({ tokenHash: hashToken(token) })
      .first(),
  );
}
