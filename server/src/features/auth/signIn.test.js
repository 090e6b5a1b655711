import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createApiClient } from '../../../test/apiClient.js';
import { useTestServer } from '../../../test/useTestServer.js';

const MINUTE_MS = 60 * 1000;
const OTHER_IP = '198.51.100.7';

const server = useTestServer();
let email;

beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});

function postFromIp(path, body, ip = '192.0.2.1') {
  return server.anonymous.post(path, body).set('X-Forwarded-For', ip);
}

const requestCode = (ip) => postFromIp('/v1/auth/codes', { email }, ip);
const submitCode = (code, ip) => postFromIp('/v1/auth/sessions', { email, code }, ip);

async function receiveCode() {
  await requestCode().expect(204);
  return server.inbox.list(email)[0].text.match(/\d{6}/)[0];
}

function sendInParallel(count, send) {
  return Promise.all(Array.from({ length: count }, send));
}

function countStatus(responses, status) {
  return responses.filter((response) => response.status === status).length;
}

describe('the first sign-in', () => {
  it("creates a family with the phone's time zone and currency", async () => {
    const profile = { timezone: 'Europe/Berlin', currency: 'EUR' };

    const { body } = await postFromIp('/v1/auth/sessions', {
      email,
      code: await receiveCode(),
      ...profile,
    });

    const { account } = await createApiClient(server.url, body.token).pull();
    expect(account).toMatchObject({ role: 'owner', user: { email }, family: profile });
  });
});

describe('an address', () => {
  it('is trimmed and case-insensitive', async () => {
    const { userId } = await server.signIn({ email });
    const input = { email: ` ${email.toUpperCase()} `, code: await receiveCode() };

    const { body } = await postFromIp('/v1/auth/sessions', input);

    expect((await createApiClient(server.url, body.token).pull()).account.user.id).toBe(userId);
  });

  it.each(['dana', 'dana@example', 'a@example.com, b@example.com', 'Dana <a@example.com>'])(
    'is rejected on its field when it is %j',
    async (text) => {
      const { body } = await postFromIp('/v1/auth/codes', { email: text });

      expect(body.errors).toMatchObject([{ field: 'email', code: 'invalid' }]);
    },
  );
});

describe('a code', () => {
  it('is accepted with the spaces of a paste', async () => {
    const code = await receiveCode();

    expect((await submitCode(` ${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(201);
  });

  it('works once, also in parallel requests', async () => {
    const code = await receiveCode();

    expect(countStatus(await sendInParallel(4, () => submitCode(code)), 201)).toBe(1);
  });

  it('expires after 10 minutes', async () => {
    const code = await receiveCode();
    server.clock.advance(10 * MINUTE_MS);

    expect((await submitCode(code)).body.code).toBe('code_expired');
  });

  it('still works on the fifth attempt', async () => {
    const code = await receiveCode();
    await sendInParallel(4, () => submitCode('wrong'));

    expect((await submitCode(code)).status).toBe(201);
  });

  it('stops working after five wrong attempts', async () => {
    const code = await receiveCode();
    await sendInParallel(5, () => submitCode('wrong'));

    expect((await submitCode(code)).body.code).toBe('code_expired');
  });

  it('is stored without its digits or its address', async () => {
    const code = await receiveCode();

    const stored = JSON.stringify(await server.db('signInCodes'));

    expect(stored).not.toMatch(new RegExp(`${code}|${email}`));
  });
});

describe('rate limits', () => {
  it('names the limit and the time to wait', async () => {
    await sendInParallel(5, () => requestCode());

    const response = await requestCode();

    expect(response.body).toMatchObject({ status: 429, code: 'rate_limited', limit: 5 });
    expect(Number(response.get('Retry-After'))).toBeGreaterThan(0);
  });

  it('accepts the code after another IP address has exhausted its limits', async () => {
    await sendInParallel(35, () => requestCode(OTHER_IP));
    await sendInParallel(65, () => submitCode('wrong', OTHER_IP));

    expect((await submitCode(await receiveCode())).status).toBe(201);
  });
});
