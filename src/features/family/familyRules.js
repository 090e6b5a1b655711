import { object, string } from 'yup';
import { DAY_MS } from '../../../server/src/domain/dates.js';
import { getDefaultDisplayName } from '../../../server/src/domain/email.js';
import {
  formatInviteCode,
  INVITE_CODE_LENGTH,
  isInviteExpired,
  parseInviteCode,
} from '../../../server/src/domain/invites.js';
import { formatCount } from '../../utils/formatCount';

/** @import { Account, Invite, Member, User } from '../../api/types' */

export const inviteCodeSchema = object({
  code: string()
    .trim()
    .required('Enter the code from your invite')
    .test(
      'code',
      `An invite code has ${INVITE_CODE_LENGTH} letters and digits`,
      (code) => !code || parseInviteCode(code) !== null,
    ),
});

/** @param {Account} account */
export const getOwnerName = ({ members }) =>
  members.find(({ role }) => role === 'owner').displayName;

/** @param {Account} account */
export const listOpenInvites = ({ receivedInvites }, now) =>
  receivedInvites.filter((invite) => !isInviteExpired(invite, now));

/** @param {User} user */
export const hasDefaultName = ({ displayName, email }) =>
  displayName === getDefaultDisplayName(email);

/** @param {Account} account */
export const describeSubscribedAccess = ({ members, invites }) =>
  [...members, ...invites].some(({ isScheduleOnly }) => isScheduleOnly)
    ? 'Your family is unlocked'
    : 'Everyone has full access';

/** @param {Member} member */
export function getRoleBadge(member, family) {
  if (member.role === 'owner') {
    return { label: 'Owner', tone: 'accent' };
  }
  if (member.isScheduleOnly) {
    return { label: 'Schedule only', tone: 'info' };
  }
  return family.subscriptionActive
    ? { label: 'Full access', tone: 'success' }
    : { label: 'View only', tone: 'neutral' };
}

/** @param {Invite} invite */
export function formatExpiry(invite, now) {
  if (isInviteExpired(invite, now)) {
    return 'Expired';
  }
  const dayCount = (new Date(invite.expiresAt) - now) / DAY_MS;
  return dayCount < 1
    ? 'Expires within a day'
    : `Expires in ${formatCount(Math.round(dayCount), 'days')}`;
}

/** @param {Invite} invite */
export const buildShareContent = ({ url, email, code }) => ({
  title: 'Join our family in Changeover',
  message: `Follow our tennis season in Changeover: ${url}\n\nSign in with ${email}. Your invite code is ${formatInviteCode(code)}.`,
});

/**
 * Explains why the app has just returned to its first screen; null when it has not.
 *
 * @param {Account} previous
 * @param {Account} current
 */
export function describeAccountChange(previous, current) {
  if (previous.family.id !== current.family.id) {
    return current.role === 'member' ? `You joined ${getOwnerName(current)}’s family` : null;
  }
  if (previous.access === current.access) {
    return null;
  }
  if (previous.family.subscriptionActive && current.family.subscriptionActive) {
    const access = current.access === 'full' ? 'full' : 'schedule-only';
    return `${getOwnerName(current)} gave you ${access} access.`;
  }
  return current.access === 'full'
    ? `${getOwnerName(current)} subscribed. You have full access.`
    : 'The subscription ended. You have view-only access.';
}
