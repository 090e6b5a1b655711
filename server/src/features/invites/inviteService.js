import { randomInt } from 'node:crypto';
import { REQUEST_MAIL_TIMEOUT_MS } from '../../adapters/mailer.js';
import { DAY_MS } from '../../domain/dates.js';
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_DAYS,
  isInviteExpired,
} from '../../domain/invites.js';
import { Problem } from '../../problem.js';
import { assertPermission } from '../../access/policy.js';
import { getUser, listMembers } from '../account/accountQueries.js';
import { parseEmail } from '../auth/signInService.js';
import { markAccountChanged, writeAsUser } from '../../sync/familyWrite.js';
import { createInviteLimiter } from './inviteLimits.js';
import { buildInviteMail } from './inviteMail.js';
import {
  INVITE_FIELDS,
  listPendingInvites,
  serializeInvite,
  setInviteStatus,
} from './inviteQueries.js';
import { refreshInvitees } from './refreshInvitees.js';

export const MAX_MEMBER_COUNT = 20;
const INVITE_LIFETIME_MS = INVITE_LIFETIME_DAYS * DAY_MS;
const AS_OWNER = { permission: 'owner' };

function generateCode() {
  const pickCharacter = () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
}

/**
 * Renews the open invite of `email` when there is one, so that a retry creates no second. An omitted
 * `isScheduleOnly` keeps the previous invite's value.
 */
export async function saveInvite(write, { email, isScheduleOnly }) {
  const { trx, family, now } = write;
  const members = await listMembers(trx, family.id, 'full');
  if (members.some((member) => member.email === email)) {
    throw new Problem(409, 'already_member', 'email belongs to a member of the family');
  }
  const invites = await listPendingInvites(trx, family.id);
  const previous = invites.find((invite) => invite.email === email);
  const terms = {
    expiresAt: new Date(now.getTime() + INVITE_LIFETIME_MS),
    isScheduleOnly: isScheduleOnly ?? previous?.isScheduleOnly ?? false,
  };
  await markAccountChanged(write);
  if (previous && !isInviteExpired(previous, now)) {
    const [invite] = await trx('invites').where({ id: previous.id }).update(terms, INVITE_FIELDS);
    return invite;
  }
  // Open invites count as members, so accepting one never exceeds the limit.
  const openInvites = invites.filter((invite) => !isInviteExpired(invite, now));
  if (members.length + openInvites.length >= MAX_MEMBER_COUNT) {
    const detail = `A family is limited to ${MAX_MEMBER_COUNT} members and open invites`;
    throw new Problem(422, 'limit_exceeded', detail, { limit: MAX_MEMBER_COUNT });
  }
  if (previous) {
    await setInviteStatus(trx, previous.id, 'expired');
  }
  const [invite] = await trx('invites').insert(
    { familyId: family.id, email, code: generateCode(), status: 'pending', ...terms },
    INVITE_FIELDS,
  );
  return invite;
}

async function markRevoked(write, id) {
  const invite = await write.trx('invites').where({ id, familyId: write.family.id }).first();
  if (!invite) {
    throw new Problem(404, 'not_found', `The family has no invite with id ${id}`);
  }
  if (invite.status === 'accepted') {
    throw new Problem(409, 'invite_used', `Invite ${id} has been accepted`);
  }
  await setInviteStatus(write.trx, id, 'revoked');
  await markAccountChanged(write);
  return invite;
}

export function createInviteService(dependencies) {
  const { db, clock, config, logger, mailer } = dependencies;
  const limiter = createInviteLimiter(dependencies);

  /** Resolves with whether the mail was sent. Without it the owner can still share the link. */
  async function sendMail(invite, owner) {
    try {
      await limiter.consumeMail(owner.email, invite.email);
      await mailer.send(buildInviteMail(invite, owner), { timeoutMs: REQUEST_MAIL_TIMEOUT_MS });
      return true;
    } catch (error) {
      logger.warn({ err: error }, 'Invite mail was not sent');
      return false;
    }
  }

  async function createInvite(auth, input) {
    assertPermission(auth, 'owner');
    const email = parseEmail(input.email);
    const owner = await getUser(db, auth.userId);
    await limiter.consumeInvite(owner.email);
    const { result } = await writeAsUser(dependencies, auth, AS_OWNER, (write) =>
      saveInvite(write, { ...input, email }),
    );
    await refreshInvitees(dependencies, [result]);
    const invite = serializeInvite(result, { publicUrl: config.publicUrl, now: clock.now() });
    return { ...invite, isMailSent: await sendMail(invite, owner) };
  }

  async function revokeInvite(auth, id) {
    const { result } = await writeAsUser(dependencies, auth, AS_OWNER, (write) =>
      markRevoked(write, id),
    );
    await refreshInvitees(dependencies, [result]);
  }

  return { createInvite, revokeInvite };
}
