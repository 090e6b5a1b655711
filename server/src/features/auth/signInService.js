import pTimeout from 'p-timeout';
import { isRecipientRejected, REQUEST_MAIL_TIMEOUT_MS } from '../../adapters/mailer.js';
import { isEmailAddress, normalizeEmail } from '../../domain/email.js';
import { createFieldError } from '../../domain/fieldErrors.js';
import { createValidationProblem, Problem } from '../../problem.js';
import { findOrCreateUser } from '../account/accountService.js';
import { createSession } from './sessionService.js';
import { consumeCode, issueCode } from './signInCodes.js';
import { createSignInLimiter } from './signInLimits.js';
import { buildSignInMail } from './signInMail.js';

const CODE_REJECTIONS = {
  invalid: { code: 'invalid_code', detail: 'code does not match the latest code sent to email' },
  expired: { code: 'code_expired', detail: 'code has expired or has no attempts left' },
};

function createEmailProblem(detail) {
  return createValidationProblem([createFieldError('email', 'invalid', detail)]);
}

export function parseEmail(text) {
  const email = normalizeEmail(text);
  if (!isEmailAddress(email)) {
    throw createEmailProblem('email must be one e-mail address');
  }
  return email;
}

function toMailProblem(error) {
  return isRecipientRejected(error)
    ? createEmailProblem('email was rejected by the mail server')
    : new Problem(503, 'mail_unavailable', 'The mail server is unavailable', { cause: error });
}

/** Starts a session for a verified `email`, creating the user and their family on first use. */
export async function signInUser(trx, { email, timezone, currency }, now) {
  const userId = await findOrCreateUser(trx, { email, timezone, currency });
  return createSession(trx, userId, now);
}

export function createSignInService(dependencies) {
  const { db, clock, logger, mailer } = dependencies;
  const requestLimiter = createSignInLimiter(dependencies, 'codeRequests');
  const attemptLimiter = createSignInLimiter(dependencies, 'failedAttempts');

  async function sendCode(input, ip) {
    const email = parseEmail(input.email);
    await requestLimiter.consume({ email, ip });
    const code = await issueCode(dependencies, email);
    const sending = mailer.send(buildSignInMail(email, code));
    // A slow relay finishes after the response: cancelling the mail would let nobody sign in.
    function continueInBackground() {
      sending.catch((error) => logger.warn({ err: error }, 'Sign-in mail was not sent'));
    }
    try {
      await pTimeout(sending, {
        milliseconds: REQUEST_MAIL_TIMEOUT_MS,
        fallback: continueInBackground,
      });
    } catch (error) {
      throw toMailProblem(error);
    }
  }

  async function exchangeCode(input, ip) {
    const email = parseEmail(input.email);
    // Counted first and refunded on success, so that parallel guesses cannot exceed the limit.
    await attemptLimiter.consume({ email, ip });
    const result = await db.transaction(async (trx) => {
      const code = input.code.replace(/\s/g, '');
      const outcome = await consumeCode(trx, dependencies, { email, code });
      return outcome === 'accepted'
        ? { token: await signInUser(trx, { ...input, email }, clock.now()) }
        : { rejection: CODE_REJECTIONS[outcome] };
    });
    if (result.rejection) {
      const { code, detail } = result.rejection;
      throw new Problem(422, code, detail, { errors: [createFieldError('code', code, detail)] });
    }
    await attemptLimiter.refund({ email, ip });
    return result.token;
  }

  return { sendCode, exchangeCode };
}
