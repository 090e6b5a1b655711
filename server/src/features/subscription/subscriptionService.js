import { isUniqueViolation } from '../../database/errors.js';
import { Problem } from '../../problem.js';
import { createRateLimiter } from '../../rateLimiter.js';
import { assertPermission } from '../../access/policy.js';
import { FAMILY_FIELDS } from '../../sync/familyFields.js';
import { serializeFamily } from '../account/accountQueries.js';
import { markAccountChanged, writeAsUser } from '../../sync/familyWrite.js';
import { getNextVerificationTime } from './verificationSchedule.js';

const RECEIPT_LIMIT = { name: 'receipts', points: 60, duration: 60 * 60 };

/** Stores the purchase only when it extends the subscription. Returns the family. */
export async function applyPurchase(write, receipt, { transactionId, expiresAt }) {
  const { trx, family, now } = write;
  if (family.subscriptionExpiresAt && expiresAt <= new Date(family.subscriptionExpiresAt)) {
    return family;
  }
  const subscription = {
    subscriptionReceipt: receipt,
    subscriptionTransactionId: transactionId,
    subscriptionExpiresAt: expiresAt,
    subscriptionVerifyAt: getNextVerificationTime(expiresAt, now),
  };
  const [updated] = await trx('families')
    .where({ id: family.id })
    .update(subscription, FAMILY_FIELDS);
  await markAccountChanged(write);
  return updated;
}

export function createSubscriptionService(dependencies) {
  const { clock, receiptVerifier } = dependencies;
  const limiter = createRateLimiter(dependencies, RECEIPT_LIMIT);

  async function verifyReceipt(receipt) {
    const purchase = await receiptVerifier.verify(receipt).catch((cause) => {
      throw new Problem(503, 'store_unavailable', 'The store is unavailable', { cause });
    });
    if (!purchase) {
      throw new Problem(422, 'receipt_invalid', 'receipt was rejected by the store');
    }
    if (purchase.expiresAt <= clock.now()) {
      const detail = `receipt expired at ${purchase.expiresAt.toISOString()}`;
      throw new Problem(422, 'receipt_expired', detail);
    }
    return purchase;
  }

  async function submitReceipt(auth, receipt) {
    assertPermission(auth, 'owner');
    await limiter.consume(auth.userId);
    const purchase = await verifyReceipt(receipt);
    try {
      const { result } = await writeAsUser(dependencies, auth, { permission: 'owner' }, (write) =>
        applyPurchase(write, receipt, purchase),
      );
      return serializeFamily(result, clock.now());
    } catch (error) {
      throw isUniqueViolation(error)
        ? new Problem(409, 'receipt_in_use', 'receipt belongs to another family')
        : error;
    }
  }

  return { submitReceipt };
}
