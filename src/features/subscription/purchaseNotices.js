/** The banner of each outcome of a purchase or a restore. */
const PURCHASE_NOTICES = {
  slow: {
    tone: 'info',
    title: 'The store is taking a while',
    message: 'You can leave this screen. We’ll unlock your family as soon as it answers.',
  },
  purchased: { tone: 'success', title: 'Thank you', message: 'Your family is unlocked.' },
  restored: { tone: 'success', title: 'Restored', message: 'Your subscription is back.' },
  cancelled: { tone: 'neutral', title: 'Purchase cancelled', message: 'You weren’t charged.' },
  purchaseFailed: {
    tone: 'danger',
    title: 'The purchase didn’t go through',
    message: 'Check your payment method in the store and try again.',
  },
  restoreFailed: {
    tone: 'danger',
    title: 'The store didn’t answer',
    message: 'Try again in a moment.',
  },
  nothingToRestore: {
    tone: 'neutral',
    title: 'Nothing to restore',
    message: 'This store account has no active subscription.',
  },
  unconfirmed: {
    tone: 'warning',
    title: 'We couldn’t confirm your purchase yet',
    message: 'Don’t buy it again. We’ll keep trying and unlock your family as soon as we can.',
  },
  receiptInUse: {
    tone: 'danger',
    title: 'Already used by another family',
    message: 'Sign in with the address that bought this subscription.',
  },
  receiptInvalid: {
    tone: 'danger',
    title: 'The store didn’t confirm this purchase',
    message: 'If you were charged, ask the store for a refund.',
  },
};

/** The outcomes, by problem code, after which sending the same receipt again cannot succeed. */
export const REJECTION_OUTCOMES = {
  receipt_in_use: 'receiptInUse',
  receipt_invalid: 'receiptInvalid',
  receipt_expired: 'nothingToRestore',
};

/**
 * A success is shown only while the subscription is active, and anything else only while it is not.
 *
 * @param {import('./purchase').Purchase} purchase
 */
export function getPurchaseNotice({ operation, outcome, receipt }, isActive) {
  const notice = PURCHASE_NOTICES[receipt && !operation ? 'unconfirmed' : outcome];
  return notice && (notice.tone === 'success') === isActive ? notice : null;
}
