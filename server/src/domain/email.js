const MAX_EMAIL_LENGTH = 254;
const MAX_DISPLAY_NAME_LENGTH = 40;
const EMAIL_PATTERN = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([\w-]+\.)+[\w-]{2,}$/;

export function normalizeEmail(email) {
  return email.trim().toLowerCase();
}

/** True for exactly one bare address: no display name, list or whitespace. */
export function isEmailAddress(email) {
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
}

/** `nana+1@example.com` and `nana+2@example.com` reach one mailbox. */
export function removeSubaddress(email) {
  return email.replace(/\+[^@]*/, '');
}

/** The name of a user who has not entered one. */
export function getDefaultDisplayName(email) {
  return email.split('@')[0].slice(0, MAX_DISPLAY_NAME_LENGTH);
}
