import { writeFamily } from '../../sync/familyWrite.js';
import { applyPurchase } from './subscriptionService.js';
import { getNextVerificationTime } from './verificationSchedule.js';

const BATCH_SIZE = 10;
const LEASE_MS = 60_000;

/** Postpones the due families by the lease, so that a failed verification is retried after it. */
function claimDueFamilies(db, now) {
  const dueIds = db('families')
    .where('subscriptionVerifyAt', '<=', now)
    .orderBy('subscriptionVerifyAt')
    .limit(BATCH_SIZE)
    .forUpdate()
    .skipLocked()
    .select('id');
  return db('families')
    .whereIn('id', dueIds)
    .update({ subscriptionVerifyAt: new Date(now.getTime() + LEASE_MS) }, [
      'id',
      'subscriptionReceipt',
    ]);
}

async function verifySubscription(dependencies, { id, subscriptionReceipt }) {
  const purchase = await dependencies.receiptVerifier.verify(subscriptionReceipt);
  await writeFamily(dependencies, id, async (write) => {
    const family = purchase
      ? await applyPurchase(write, subscriptionReceipt, purchase)
      : write.family;
    const expiresAt = new Date(family.subscriptionExpiresAt);
    await write
      .trx('families')
      .where({ id })
      .update({ subscriptionVerifyAt: getNextVerificationTime(expiresAt, write.now) });
  });
}

/** Resolves with the number of families that were due. */
export async function verifyDueSubscriptions(dependencies) {
  const { db, clock, logger } = dependencies;
  const families = await claimDueFamilies(db, clock.now());
  await Promise.all(
    families.map((family) =>
      verifySubscription(dependencies, family).catch((error) => {
        logger.error({ err: error, familyId: family.id }, 'Receipt verification failed');
      }),
    ),
  );
  return families.length;
}
