import { beforeEach, expect, it, vi } from 'vitest';
import { buildPlayer } from '../test/builders.js';
import { useTestServer } from '../test/useTestServer.js';
import { createLogger } from './logger.js';

const EMAIL = 'dana@example.com';

let lines = [];
const destination = { write: (line) => lines.push(line) };

const rejectingMailer = {
  send: ({ to }) =>
    Promise.reject(Object.assign(new Error(`Try ${to} later`), { code: 'EMESSAGE' })),
};

const server = useTestServer(() => ({
  logger: createLogger({ level: 'info', destination }),
  mailer: rejectingMailer,
}));

beforeEach(() => {
  lines = [];
});

function waitForLogEntry(route) {
  return vi.waitUntil(() => lines.find((line) => JSON.parse(line).route === route));
}

it('logs the route pattern of a request, and not its URL, token or body', async () => {
  const owner = await server.signIn();
  const { id } = await owner.create('/v1/players', buildPlayer());

  await owner.patch(`/v1/players/${id}`, { name: 'Maya' }).expect(200);

  const entry = await waitForLogEntry('/v1/players/:id');
  expect(entry).not.toMatch(new RegExp([id, owner.token, 'Maya'].join('|')));
});

it('logs the code of a mail failure, and not the address in its message', async () => {
  await server.anonymous.post('/v1/auth/codes', { email: EMAIL }).expect(503);

  const entry = await waitForLogEntry('/v1/auth/codes');
  expect(entry).toContain('EMESSAGE');
  expect(entry).not.toContain(EMAIL);
});
