/**
 * No store billing is wired in. Without an offer, the paywall reports that subscriptions are
 * unavailable.
 *
 * @type {import('./types').BillingService}
 */
export const billing = {
  getOffer: async () => null,
  async purchase() {
    throw new Error('purchase() requires an offer, and getOffer() returned null');
  },
  restore: async () => ({ receipt: null }),
  getStatus: async () => ({ receipt: null }),
};
