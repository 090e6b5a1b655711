/**
 * A `permanent` failure is not retried. A `message` failure, such as a full mailbox, concerns one
 * delivery. An `outage` concerns the whole channel.
 *
 * @typedef {'permanent' | 'message' | 'outage'} FailureType
 */

const FIRST_RETRY_DELAY_MS = 10_000;

// The low maximum for an outage gets every reminder out soon after the relay has recovered.
const MAX_DELAY_MS_BY_FAILURE_TYPE = { message: 3_600_000, outage: 120_000 };

/**
 * @param {'message' | 'outage'} failureType
 * @param {number} failureCount Includes the failure that is being retried.
 */
export const getRetryDelayMs = (failureType, failureCount) =>
  Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_DELAY_MS_BY_FAILURE_TYPE[failureType],
  );
