const NO_ANSWER = 'The assistant couldn’t answer just now. Try again.';

/** The user's words for the problem codes of AI requests. */
export const AI_ERROR_MESSAGES = {
  ai_unavailable: 'The assistant isn’t available right now.',
  ai_consent_required: 'This needs your permission to use the AI provider.',
  ai_refused: 'The assistant can’t help with that. Try putting it another way.',
  ai_invalid_output: NO_ANSWER,
  ai_failed: NO_ANSWER,
  ai_busy: 'The assistant is busy. Try again in a moment.',
  ai_timeout: 'The assistant took too long to answer. Try again.',
  rate_limited: 'Your family has reached its daily limit for the assistant. Try again tomorrow.',
  search_failed: 'Tournament search isn’t responding. Try again, or paste the page’s text.',
  tournament_not_found:
    'We couldn’t find a tournament in that text. Paste the page’s text, not just its link.',
  booking_not_found: 'We couldn’t find a flight, hotel or car booking in that text.',
};
