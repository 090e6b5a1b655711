import { afterAll, beforeAll, expect, it } from 'vitest';
import { createApiClient } from '../test/apiClient.js';
import { startServerProcess } from '../test/serverProcess.js';
import { useTestServer } from '../test/useTestServer.js';
import { systemClock } from './clock.js';

const server = useTestServer(() => ({ clock: { ...systemClock, set() {} } }));
let production;

beforeAll(async () => {
  const { databaseUrl, inbox } = server;
  production = await startServerProcess({ databaseUrl, smtpUrl: inbox.smtpUrl });
});

afterAll(() => production.close());

it('has no test login', async () => {
  const anonymous = createApiClient(production.url);

  await anonymous.post('/dev/sessions', { email: 'dana@example.com' }).expect(404);
});

it("rejects the fake store's receipt", async () => {
  const owner = createApiClient(production.url, (await server.signIn()).token);

  const { body } = await owner.put('/v1/subscription', { receipt: 'dev-receipt-1' });

  expect(body.code).toBe('receipt_invalid');
});
