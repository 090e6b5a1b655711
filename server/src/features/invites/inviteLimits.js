import { removeSubaddress } from '../../domain/email.js';
import { createRateLimiter } from '../../rateLimiter.js';

const DAY_SECONDS = 24 * 60 * 60;

export const DAILY_INVITE_LIMITS = { sender: 30, senderAndRecipient: 3, recipient: 10 };

/** The keys are addresses, so deleting and recreating an account resets no limit. */
export function createInviteLimiter(dependencies) {
  const createLimiter = (scope) =>
    createRateLimiter(dependencies, {
      name: `invites.${scope}`,
      points: DAILY_INVITE_LIMITS[scope],
      duration: DAY_SECONDS,
    });
  const senderLimiter = createLimiter('sender');
  const pairLimiter = createLimiter('senderAndRecipient');
  const recipientLimiter = createLimiter('recipient');

  return {
    consumeInvite: (sender) => senderLimiter.consume(removeSubaddress(sender)),

    // Sequential, so that one sender cannot exhaust the recipient's limit.
    async consumeMail(sender, recipient) {
      await pairLimiter.consume(`${removeSubaddress(sender)} ${removeSubaddress(recipient)}`);
      await recipientLimiter.consume(removeSubaddress(recipient));
    },
  };
}
