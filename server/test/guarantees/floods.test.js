import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { DEFAULT_SIGN_IN_LIMITS } from '../../src/features/auth/signInLimits.js';
import { DAILY_INVITE_LIMITS } from '../../src/features/invites/inviteLimits.js';
import { createApiClient } from '../apiClient.js';
import { buildPlayer } from '../builders.js';
import { generateEmail, startDeployment } from '../deployment.js';
import { IS_SOAK } from '../soak.js';
import { createTestDatabase } from '../testDatabase.js';

const EXCESS_COUNT = IS_SOAK ? 300 : 10;
const CONCURRENCY = 20;
const ATTEMPTS_PER_CODE = 5;
const { codeRequests, failedAttempts } = DEFAULT_SIGN_IN_LIMITS;

vi.setConfig({ testTimeout: IS_SOAK ? 600_000 : 120_000 });

let database;
let deployment;
let email;

beforeAll(async () => {
  database = await createTestDatabase();
  deployment = await startDeployment({ databaseUrl: database.url, processCount: 2 });
});

beforeEach(async () => {
  email = generateEmail();
  await database.db('rateLimits').delete();
});

afterAll(async () => {
  await deployment?.close();
  await database?.drop();
});

const getSameIp = () => '192.0.2.1';
const getSeparateIp = (index) => `2001:db8:${index.toString(16)}::1`;
const getIpInOneNetwork = (index) => `2001:db8::${index.toString(16)}`;
const getSubaddress = (index) => email.replace('@', `+${index}@`);

/** Exceeds `limit` with parallel requests that alternate between the processes. */
async function sendFlood(limit, path, buildRequest) {
  const bodies = [];
  const indexes = Array(limit + EXCESS_COUNT).keys();
  async function sendRequests() {
    for (const index of indexes) {
      const { body, ip = getSameIp(), token } = buildRequest(index);
      const client = createApiClient(deployment.processes[index % 2].url, token);
      bodies.push((await client.post(path, body).set('X-Forwarded-For', ip)).body);
    }
  }
  await Promise.all(Array.from({ length: CONCURRENCY }, sendRequests));
  return bodies;
}

async function countFloodMail(...floodParameters) {
  const initialCount = deployment.inbox.list().length;
  await sendFlood(...floodParameters);
  return deployment.inbox.list().length - initialCount;
}

const countCode = (bodies, code) => bodies.filter((body) => body.code === code).length;

describe('sign-in mail', () => {
  it.each([
    ['one address from one IP address', 'emailAndIp', () => email, getSameIp],
    ['one address from one IPv6 network', 'emailAndIp', () => email, getIpInOneNetwork],
    ['the subaddresses of one mailbox', 'emailAndIp', getSubaddress, getSameIp],
    ['one address from many IP addresses', 'email', () => email, getSeparateIp],
    ['many addresses from one IP address', 'ip', generateEmail, getSameIp],
  ])('to %s stops at the %s limit', async (_description, scope, getEmail, getIp) => {
    const { points } = codeRequests[scope];

    const mailCount = await countFloodMail(points, '/v1/auth/codes', (index) => ({
      body: { email: getEmail(index) },
      ip: getIp(index),
    }));

    expect(mailCount).toBe(points);
  });

  it('ignores the addresses that a client puts before the one that the proxy adds', async () => {
    const { points } = codeRequests.emailAndIp;

    const mailCount = await countFloodMail(points, '/v1/auth/codes', (index) => ({
      body: { email },
      ip: `${getSeparateIp(index)}, ${getSameIp()}`,
    }));

    expect(mailCount).toBe(points);
  });
});

describe('guessing', () => {
  const sendGuesses = (limit, getIp) =>
    sendFlood(limit, '/v1/auth/sessions', (index) => ({
      body: { email, code: 'wrong' },
      ip: getIp(index),
    }));

  it('gets five attempts at a code, from any number of IP addresses', async () => {
    await deployment.receiveCode(email);

    const bodies = await sendGuesses(ATTEMPTS_PER_CODE, getSeparateIp);

    expect(countCode(bodies, 'invalid_code')).toBe(ATTEMPTS_PER_CODE);
  });

  it.each([
    ['one IP address', 'emailAndIp', getSameIp],
    ['many IP addresses', 'email', getSeparateIp],
  ])('from %s stops at the %s limit', async (_description, scope, getIp) => {
    const bodies = await sendGuesses(failedAttempts[scope].points, getIp);

    expect(countCode(bodies, 'rate_limited')).toBe(EXCESS_COUNT);
  });

  it('from one IP address does not block a sign-in from another', async () => {
    await sendGuesses(failedAttempts.email.points, getSameIp);

    const parent = await deployment.signIn(email);

    expect((await parent.get('/v1/sync')).status).toBe(200);
  });
});

it('starts one session when the right code is sent to both processes', async () => {
  const code = await deployment.receiveCode(email);

  const bodies = await sendFlood(1, '/v1/auth/sessions', (index) => ({
    body: { email, code },
    ip: getSeparateIp(index),
  }));

  expect(bodies.filter(({ token }) => token)).toHaveLength(1);
});

it('holds a record limit against writes to both processes', async () => {
  const { token } = await deployment.signIn();

  const bodies = await sendFlood(12, '/v1/players', () => ({ body: buildPlayer(), token }));

  expect(countCode(bodies, 'limit_exceeded')).toBe(EXCESS_COUNT);
});

describe('invite mail', () => {
  const { sender, senderAndRecipient, recipient } = DAILY_INVITE_LIMITS;

  it('from one owner to one mailbox stops at the senderAndRecipient limit', async () => {
    const { token } = await deployment.signIn();

    const mailCount = await countFloodMail(senderAndRecipient, '/v1/invites', (index) => ({
      body: { email: getSubaddress(index) },
      token,
    }));

    expect(mailCount).toBe(senderAndRecipient);
  });

  it('from many owners to one address stops at the recipient limit', async () => {
    const owners = await Promise.all(Array.from({ length: 6 }, () => deployment.signIn()));

    const mailCount = await countFloodMail(recipient, '/v1/invites', (index) => ({
      body: { email },
      token: owners[index % owners.length].token,
    }));

    expect(mailCount).toBe(recipient);
  });

  it('from one owner to many addresses stops at the sender limit', async () => {
    const { token } = await deployment.signIn();
    const recipients = Array.from({ length: 15 }, generateEmail);

    const mailCount = await countFloodMail(sender, '/v1/invites', (index) => ({
      body: { email: recipients[index % recipients.length] },
      token,
    }));

    expect(mailCount).toBe(sender);
  });
});
