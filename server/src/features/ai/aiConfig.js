import { cleanEnv, str, url } from 'envalid';
import { createAiClient } from '../../adapters/aiClient.js';
import { createSearchClient } from '../../adapters/searchClient.js';

/** Returns the `ai` and `search` dependencies. Each is null when its URL is not set. */
export function loadAiClients(environment) {
  const env = cleanEnv(environment, {
    AI_BASE_URL: url({ default: '', desc: 'Base URL of a Chat Completions endpoint' }),
    AI_API_KEY: str({ default: '' }),
    AI_MODEL: str(environment.AI_BASE_URL ? {} : { default: '' }),
    AI_REASONING_EFFORT: str({ default: '', desc: 'Sent as reasoning_effort, such as "none"' }),
    SEARCH_URL: url({ default: '', desc: 'Base URL of a SearXNG instance' }),
  });
  const aiSettings = {
    baseUrl: env.AI_BASE_URL,
    apiKey: env.AI_API_KEY,
    model: env.AI_MODEL,
    reasoningEffort: env.AI_REASONING_EFFORT,
  };
  return {
    ai: env.AI_BASE_URL ? createAiClient(aiSettings) : null,
    search: env.SEARCH_URL ? createSearchClient({ baseUrl: env.SEARCH_URL }) : null,
  };
}
