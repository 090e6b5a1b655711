/** @import { Invite } from './types.js' */

export const INVITE_LIFETIME_DAYS = 7;
export const INVITE_CODE_LENGTH = 12;
/** Crockford's base 32, which omits the letters that look like digits. */
export const INVITE_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

const CODE_PATTERN = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);
const LINK_PATTERN = /\/invites\/([0-9a-z-]+)/i;
const FORMATTED_CODE_PATTERN = /(?:^|\s)(\w{4}-\w{4}-\w{4})(?![\w-])/;

/** Reads a typed code, or the code in a pasted link or message. Null when `text` holds neither. */
export function parseInviteCode(text) {
  const match = text.match(LINK_PATTERN) ?? text.match(FORMATTED_CODE_PATTERN);
  const code = (match?.[1] ?? text)
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return CODE_PATTERN.test(code) ? code : null;
}

export function formatInviteCode(code) {
  return code.match(/.{4}/g).join('-');
}

/**
 * @param {Invite} invite
 * @param {Date | number} now
 */
export function isInviteExpired({ expiresAt }, now) {
  return new Date(expiresAt) <= now;
}
