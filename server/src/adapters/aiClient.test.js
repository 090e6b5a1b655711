import { describe, expect, it, onTestFinished } from 'vitest';
import { startJsonServer } from '../../dev/jsonServer.js';
import { buildCompletion, buildToolCompletion } from '../../dev/scriptedModel/completions.js';
import { FAILURES } from '../../dev/scriptedModel/failures.js';
import { createAiClient } from './aiClient.js';

const tool = {
  name: 'save_query',
  description: 'Saves a query.',
  parameters: { type: 'object', properties: { query: { type: 'string' } }, required: ['query'] },
};
const dataRequest = { instructions: 'Write a query.', input: { age: 12 }, tool };

async function startClient(handler) {
  const { baseUrl, close } = await startJsonServer(handler);
  onTestFinished(close);
  return createAiClient({ baseUrl: `${baseUrl}/v1`, apiKey: 'test-key', model: 'test-model' });
}

const respondWith = (body) => (_request, response) => response.json(body);

describe('createAiClient', () => {
  it('sends the key, the model and the tools to the Chat Completions path', async () => {
    let received;
    const ai = await startClient((request, response) => {
      received = request;
      response.json(buildToolCompletion(tool.name, { query: 'open' }));
    });

    await ai.requestData(dataRequest);

    expect(received.path).toBe('/v1/chat/completions');
    expect(received.headers.authorization).toBe('Bearer test-key');
    expect(received.body).toMatchObject({ model: 'test-model', tools: [{ function: tool }] });
  });

  it('returns a text reply', async () => {
    const ai = await startClient(respondWith(buildCompletion({ content: ' Aim higher. ' })));

    const reply = await ai.requestReply({ messages: [], tools: [tool] });

    expect(reply).toEqual({ text: 'Aim higher.' });
  });

  it('removes arguments that the schema does not name', async () => {
    const completion = buildToolCompletion(tool.name, { query: 'open', id: 1 });
    const ai = await startClient(respondWith(completion));

    expect(await ai.requestData(dataRequest)).toEqual({ query: 'open' });
  });

  it('accepts arguments written as fenced text', async () => {
    const content = '```json\n{"query": "open"}\n```';
    const ai = await startClient(respondWith(buildCompletion({ content })));

    expect(await ai.requestData(dataRequest)).toEqual({ query: 'open' });
  });

  it.each([
    ['a refusal', FAILURES.refusal, 'ai_refused'],
    ['filtered content', FAILURES.filter, 'ai_refused'],
    ['a truncated completion', FAILURES.truncation, 'ai_invalid_output'],
    ['arguments that are not JSON', FAILURES.arguments, 'ai_invalid_output'],
    ['a schema violation', respondWith(buildToolCompletion(tool.name, {})), 'ai_invalid_output'],
    ['an unknown tool', respondWith(buildToolCompletion('delete_all', {})), 'ai_invalid_output'],
    ['an empty completion', respondWith(buildCompletion({ content: '' })), 'ai_invalid_output'],
    ['a body without choices', respondWith({}), 'ai_invalid_output'],
    ['status 429', FAILURES[429], 'ai_busy'],
    ['status 500', FAILURES[500], 'ai_failed'],
  ])('rejects %s', async (_description, handler, code) => {
    const ai = await startClient(handler);

    await expect(ai.requestData(dataRequest)).rejects.toMatchObject({ code });
  });

  it.each([
    ['never responds', FAILURES.timeout],
    ['stalls after the headers', (_request, response) => response.type('json').write('{')],
  ])('times out when the endpoint %s', async (_description, handler) => {
    const ai = await startClient(handler);

    const result = ai.requestData({ ...dataRequest, signal: AbortSignal.timeout(200) });

    await expect(result).rejects.toMatchObject({ code: 'ai_timeout' });
  });
});
