import { v4 as generateUuid } from 'uuid';
import { readSettings } from './settings';

export const RECEIPT_KEY = 'dev:receipt';
const SLOW_PURCHASE_MS = 20_000;

/**
 * A fake store. The dev server's verifier accepts its receipts.
 *
 * @param {{storage: import('../../src/services/types').StorageService}} options
 * @returns {import('../../src/services/types').BillingService}
 */
export function createBillingStandIn({ storage }) {
  const readReceipt = async () => ({ receipt: await storage.getItem(RECEIPT_KEY) });

  return {
    async getOffer() {
      const { purchaseOutcome } = await readSettings(storage);
      return purchaseOutcome === 'unavailable' ? null : { price: '$49.99', period: 'year' };
    },

    async purchase() {
      const { purchaseOutcome } = await readSettings(storage);
      if (purchaseOutcome === 'cancelled') {
        return { receipt: null };
      }
      if (purchaseOutcome === 'failed') {
        throw new Error('purchaseOutcome is "failed"');
      }
      if (purchaseOutcome === 'slow') {
        await new Promise((resolve) => setTimeout(resolve, SLOW_PURCHASE_MS));
      }
      await storage.setItem(RECEIPT_KEY, `dev-receipt-${generateUuid()}`);
      return readReceipt();
    },

    restore: readReceipt,
    getStatus: readReceipt,
  };
}
