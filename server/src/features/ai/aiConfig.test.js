import { expect, it, onTestFinished } from 'vitest';
import { startJsonServer } from '../../../dev/jsonServer.js';
import { buildCompletion } from '../../../dev/scriptedModel/completions.js';
import { loadAiClients } from './aiConfig.js';

async function captureRequestBody(environment) {
  let body;
  const { baseUrl, close } = await startJsonServer((request, response) => {
    body = request.body;
    response.json(buildCompletion({ content: 'Aim higher.' }));
  });
  onTestFinished(close);
  const { ai } = loadAiClients({ AI_BASE_URL: baseUrl, AI_MODEL: 'test-model', ...environment });
  await ai.requestReply({ messages: [], tools: [] });
  return body;
}

it('sends AI_REASONING_EFFORT as reasoning_effort', async () => {
  const body = await captureRequestBody({ AI_REASONING_EFFORT: 'none' });

  expect(body.reasoning_effort).toBe('none');
});

it('omits reasoning_effort by default', async () => {
  expect(await captureRequestBody({})).not.toHaveProperty('reasoning_effort');
});
