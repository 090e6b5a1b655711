import { AI_TIMEOUT_MS, AiError } from '../../adapters/aiClient.js';
import { SearchError } from '../../adapters/searchClient.js';
import { Problem } from '../../problem.js';
import { createRateLimiter } from '../../rateLimiter.js';

const DAY_SECONDS = 24 * 60 * 60;
const DEFAULT_DAILY_QUOTA = 100;

const STATUS_BY_CODE = {
  ai_refused: 422,
  ai_invalid_output: 502,
  ai_failed: 502,
  ai_busy: 503,
  ai_timeout: 504,
};

// These failures produced no completion, so they do not count against the quota.
const REFUNDED_CODES = ['ai_busy', 'ai_failed'];

function convertToProblem(error) {
  if (error instanceof AiError) {
    return new Problem(STATUS_BY_CODE[error.code], error.code, error.message, { cause: error });
  }
  return error instanceof SearchError
    ? new Problem(502, 'search_failed', error.message, { cause: error })
    : error;
}

/** Every use of the model passes through `runAiRequest`. Call it outside transactions. */
export function createAiGate(dependencies) {
  const { ai, config } = dependencies;
  const quota = createRateLimiter(dependencies, {
    name: 'ai_requests',
    points: config.aiDailyQuota ?? DEFAULT_DAILY_QUOTA,
    duration: DAY_SECONDS,
  });

  /**
   * Checks the configuration, the user's consent and the family's quota, then calls
   * `callback({ ai, signal })`. `signal` is the one timeout of all the calls that `callback` makes.
   */
  async function runAiRequest(auth, callback) {
    if (!ai) {
      throw new Problem(503, 'ai_unavailable', 'AI_BASE_URL and AI_MODEL are not configured');
    }
    if (!auth.hasAiConsent) {
      throw new Problem(403, 'ai_consent_required', 'hasAiConsent must be true');
    }
    await quota.consume(auth.family.id);
    try {
      return await callback({
        ai,
        signal: AbortSignal.timeout(config.aiTimeoutMs ?? AI_TIMEOUT_MS),
      });
    } catch (error) {
      if (REFUNDED_CODES.includes(error.code)) {
        await quota.refund(auth.family.id);
      }
      throw convertToProblem(error);
    }
  }

  return { runAiRequest };
}
