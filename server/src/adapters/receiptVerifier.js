/**
 * @typedef {object} Purchase
 * @property {string} transactionId Identifies the subscription; the same across its renewals.
 * @property {Date} expiresAt The latest expiry that the store reports.
 */

/**
 * @typedef {object} ReceiptVerifier
 * @property {(receipt: string) => Promise<Purchase | null>} verify Resolves with null for an
 *   invalid receipt. Rejects, within 10 seconds, when the store does not respond.
 */

/**
 * No store is integrated, so every receipt is invalid.
 *
 * @type {ReceiptVerifier}
 */
export const receiptVerifier = { verify: async () => null };
