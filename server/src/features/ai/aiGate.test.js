import { describe, expect, it } from 'vitest';
import { openChat } from '../../../test/chat.js';
import { useAiTestServer } from '../../../test/useAiTestServer.js';
import { useTestServer } from '../../../test/useTestServer.js';
import { createLogger } from '../../logger.js';

const QUESTION = 'Any serve tips?';

describe('with a model', () => {
  const server = useAiTestServer({ config: { aiDailyQuota: 1 } });
  const startChat = async () => openChat(await server.signInWithConsent());

  it('requires the user’s consent', async () => {
    const chat = await openChat(await server.signIn());

    const response = await chat.postMessage(QUESTION);

    expect(response.body).toMatchObject({ status: 403, code: 'ai_consent_required' });
  });

  it('shares the daily quota across a family', async () => {
    const chat = await startChat();
    const member = await server.addMember(chat.user);
    await server.setSubscription(chat.user, '2027-06-01T00:00:00Z');
    await member.patch('/v1/me', { hasAiConsent: true });
    await chat.postMessage(QUESTION);

    const response = await (await openChat(member)).postMessage(QUESTION);

    expect(response.body).toMatchObject({ status: 429, code: 'rate_limited', limit: 1 });
  });

  it('does not count a request that the provider failed', async () => {
    const chat = await startChat();
    await chat.postMessage('simulate 500');

    expect((await chat.postMessage(QUESTION)).status).toBe(200);
  });

  it.each([
    ['refusal', 'ai_refused'],
    ['truncation', 'ai_invalid_output'],
    ['arguments', 'ai_invalid_output'],
    ['429', 'ai_busy'],
    ['500', 'ai_failed'],
  ])('reports the failure "%s" as %s and stores nothing', async (failure, code) => {
    const chat = await startChat();

    const response = await chat.postMessage(`simulate ${failure}`);

    expect(response.body.code).toBe(code);
    expect((await chat.getPage()).messages).toEqual([]);
  });
});

describe('with a model that rejects a parameter', () => {
  const logLines = [];
  const destination = { write: (line) => logLines.push(line) };
  const server = useAiTestServer({ logger: createLogger({ level: 'error', destination }) });

  it('logs the provider’s error code and parameter, without its message', async () => {
    const chat = await openChat(await server.signInWithConsent());

    await chat.postMessage('simulate 400');

    await expect.poll(() => logLines).toHaveLength(1);
    expect(JSON.parse(logLines[0]).err.cause.providerError).toEqual({
      status: 400,
      type: 'invalid_request_error',
      code: 'unsupported_value',
      param: 'reasoning_effort',
    });
    expect(logLines[0]).not.toContain('Function tools');
  });
});

describe('with a model that hangs', () => {
  const server = useAiTestServer({ config: { aiTimeoutMs: 100 } });

  it('answers 504 at the timeout', async () => {
    const chat = await openChat(await server.signInWithConsent());

    const response = await chat.postMessage('simulate timeout');

    expect(response.body).toMatchObject({ status: 504, code: 'ai_timeout' });
  });
});

describe('without a model', () => {
  const server = useTestServer();

  it('answers 503 to a question', async () => {
    const chat = await openChat(await server.signIn());

    expect((await chat.postMessage(QUESTION)).body).toMatchObject({
      status: 503,
      code: 'ai_unavailable',
    });
  });

  it('still sets a reminder', async () => {
    const chat = await openChat(await server.signIn());

    await chat.postMessage('remind me Friday 6pm to restring');

    expect(await chat.listReminders()).toHaveLength(1);
  });
});
