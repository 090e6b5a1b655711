import { markAccountChanged, writeFamily } from '../src/sync/familyWrite.js';

/** Ends the family's subscription now, in the database and in the fake store. */
export function lapseSubscription(dependencies, familyId) {
  return writeFamily(dependencies, familyId, async (write) => {
    const [family] = await write
      .trx('families')
      .where({ id: familyId })
      .whereNotNull('subscriptionReceipt')
      .update({ subscriptionExpiresAt: write.now, subscriptionVerifyAt: null }, [
        'subscriptionReceipt',
      ]);
    if (family) {
      dependencies.receiptVerifier.setExpiry(family.subscriptionReceipt, write.now);
      await markAccountChanged(write);
    }
  });
}
