import { buildCompletion, buildToolCompletion } from './completions.js';

/** Express handlers for the ways in which a real endpoint fails. */
export const FAILURES = {
  refusal: (_request, response) => response.json(buildCompletion({ refusal: 'I cannot help.' })),
  filter: (_request, response) => response.json(buildCompletion({}, 'content_filter')),
  truncation: (_request, response) => response.json(buildCompletion({ content: 'Aim' }, 'length')),
  arguments: (request, response) =>
    response.json(buildToolCompletion(request.body.tools[0].function.name, '{"query": ')),
  400: (_request, response) =>
    response.status(400).json({
      error: {
        message: 'Function tools need reasoning_effort "none"',
        type: 'invalid_request_error',
        code: 'unsupported_value',
        param: 'reasoning_effort',
      },
    }),
  429: (_request, response) => response.status(429).json({ error: { message: 'Rate limit' } }),
  500: (_request, response) => response.status(500).json({ error: { message: 'Server error' } }),
  timeout: () => {},
};
