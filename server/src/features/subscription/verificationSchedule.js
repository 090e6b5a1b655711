import { DAY_MS, MINUTE_MS } from '../../domain/dates.js';

// Stores renew ahead of the expiry. Verifying early prevents a gap in the members' access.
const LEAD_MS = 10 * MINUTE_MS;
// Stores retry a failed payment for weeks.
const RETRY_PERIOD_MS = 60 * DAY_MS;
const RETRY_INTERVAL_MS = DAY_MS / 4;

/** When to verify the stored receipt next; null once a renewal is no longer expected. */
export function getNextVerificationTime(expiresAt, now) {
  const remainingMs = expiresAt - now;
  if (remainingMs > LEAD_MS) {
    return new Date(expiresAt.getTime() - LEAD_MS);
  }
  if (remainingMs > 0) {
    return expiresAt;
  }
  return -remainingMs < RETRY_PERIOD_MS ? new Date(now.getTime() + RETRY_INTERVAL_MS) : null;
}
