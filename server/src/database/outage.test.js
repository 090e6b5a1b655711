import { afterAll, beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { createApiClient } from '../../test/apiClient.js';
import { buildPlayer } from '../../test/builders.js';
import { startTcpProxy } from '../../test/tcpProxy.js';
import { useTestServer } from '../../test/useTestServer.js';
import { createApp } from '../app.js';
import { startHttpServer } from '../lifecycle.js';
import { createLogger } from '../logger.js';
import { createDatabase } from './connection.js';

const POSTGRES_PORT = 5432;

const server = useTestServer();
let proxy;
let proxiedDb;
let proxiedServer;
let owner;
let client;

beforeAll(async () => {
  const logger = createLogger({ level: 'silent' });
  proxy = await startTcpProxy(server.databaseUrl, POSTGRES_PORT);
  proxiedDb = createDatabase(proxy.url, logger);
  const app = createApp({ ...server.dependencies, logger, db: proxiedDb });
  proxiedServer = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
});

beforeEach(async () => {
  proxy.reconnect();
  owner = await server.signIn();
  client = createApiClient(proxiedServer.url, owner.token);
  await client.pull();
});

afterAll(async () => {
  await proxiedServer.close();
  await proxiedDb.destroy();
  await proxy.close();
});

function findBlockedQuery() {
  return server
    .db('pgStatActivity')
    .where({ datname: server.db.raw('current_database()'), waitEventType: 'Lock' })
    .first('pid');
}

it.each([
  ['a pull', () => client.get('/v1/sync')],
  ['the health check', () => client.get('/health')],
  ['a sign-in', () => client.post('/v1/auth/codes', { email: 'dana@example.com' })],
])('answers %s with 503 while the database is down', async (_description, send) => {
  proxy.disconnect();

  expect((await send()).body).toMatchObject({ status: 503, code: 'database_unavailable' });
});

it('answers 503 when the connection drops inside a write transaction', async () => {
  const response = await server.db.transaction(async (trx) => {
    await trx('families').where({ id: owner.familyId }).forUpdate();
    const request = Promise.resolve(client.post('/v1/players', buildPlayer()));
    await vi.waitUntil(findBlockedQuery, { timeout: 20_000 });
    proxy.disconnect();
    return request;
  });

  expect(response.status).toBe(503);
});

it('serves requests again when the database is back', async () => {
  proxy.disconnect();
  await client.get('/v1/sync').expect(503);

  proxy.reconnect();

  expect((await client.post('/v1/players', buildPlayer())).status).toBe(201);
});
