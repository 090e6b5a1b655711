/** @import { Problem } from './types' */

/**
 * The failure of an API request. `problem` is the server's problem document, or null when none
 * arrived: then `code` is `timeout`, `unreachable`, `cancelled` or `session_ended`.
 */
export class ApiError extends Error {
  /** @param {{code: string, message: string, problem?: Problem | null}} fields */
  constructor({ code, message, problem = null }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.problem = problem;
    this.status = problem?.status ?? null;
  }
}

export const isConnectionError = (error) =>
  error?.code === 'timeout' || error?.code === 'unreachable';

/** A failed request is expected: it is retried or shown. Any other `error` goes to `reportError`. */
export function reportUnlessApiError(error, reportError) {
  if (!(error instanceof ApiError)) {
    reportError(error);
  }
}
