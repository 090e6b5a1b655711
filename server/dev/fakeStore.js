const RECEIPT_PATTERN = /^dev-receipt-[\w-]+$/;
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/**
 * A receipt verifier for the app's billing stand-in. A receipt lasts a year from its first
 * verification in this process, unless `setExpiry` renews or ends it.
 */
export function createFakeStore(clock) {
  const expiries = new Map();

  return {
    async verify(receipt) {
      if (!RECEIPT_PATTERN.test(receipt)) {
        return null;
      }
      if (!expiries.has(receipt)) {
        expiries.set(receipt, new Date(clock.now().getTime() + YEAR_MS));
      }
      return { transactionId: receipt, expiresAt: expiries.get(receipt) };
    },

    setExpiry(receipt, expiresAt) {
      expiries.set(receipt, new Date(expiresAt));
    },
  };
}
