import { object, string } from 'yup';
import { isEmailAddress, normalizeEmail } from '../../../server/src/domain/email.js';

export const CODE_LENGTH = 6;

export const buildEmailSchema = (requiredMessage) =>
  object({
    email: string()
      .transform(normalizeEmail)
      .required(requiredMessage)
      .test(
        'address',
        'That doesn’t look like an e-mail address',
        (email) => !email || isEmailAddress(email),
      ),
  });

export const SIGN_IN_MESSAGES = {
  validation_failed: 'Check your e-mail address and try again.',
  rate_limited: 'Too many tries. Wait a few minutes, then try again.',
  mail_unavailable: 'We couldn’t send the e-mail. Try again in a minute.',
  invalid_code: 'That code isn’t right. Check the latest e-mail and try again.',
  code_expired: 'That code no longer works. Ask for a new one below.',
};

/** Finds a whole code in pasted text, such as "123 456" or the entire e-mail. */
export const findCode = (text) =>
  text.match(/\b\d{3}[\s-]?\d{3}\b/)?.[0].replace(/\D/g, '') ?? null;

/** Returns the digits to show for what was typed or pasted into the code field. */
export const normalizeCodeInput = (text) =>
  findCode(text) ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
