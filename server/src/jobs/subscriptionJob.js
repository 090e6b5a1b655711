import { verifyDueSubscriptions } from '../features/subscription/renewals.js';
import { startPollingLoop } from './pollingLoop.js';

const POLL_INTERVAL_MS = 5000;

/** Verifies stored receipts again around their expiry, until stopped. */
export function startSubscriptionJob(dependencies) {
  return startPollingLoop({
    name: 'subscriptions',
    step: () => verifyDueSubscriptions(dependencies),
    intervalMs: POLL_INTERVAL_MS,
    logger: dependencies.logger,
  });
}
