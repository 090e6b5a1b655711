const DEFAULT_MESSAGES = {
  timeout: 'That took too long. Check your connection and try again.',
  unreachable: 'We couldn’t reach Changeover. Check your connection and try again.',
  forbidden: 'You don’t have access to do that.',
  not_found: 'That no longer exists. Someone may have deleted it.',
  rate_limited: 'That’s too many tries for now. Try again later.',
};

/** Returns the user's words for an error. `messages` adds or overrides them by code. */
export const describeApiError = (error, messages) =>
  messages?.[error.code] ?? DEFAULT_MESSAGES[error.code] ?? 'Something went wrong. Try again.';
