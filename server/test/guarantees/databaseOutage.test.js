import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createApp } from '../../src/app.js';
import { createDatabase } from '../../src/database/connection.js';
import { startHttpServer } from '../../src/lifecycle.js';
import { createApiClient } from '../apiClient.js';
import { buildPlayer } from '../builders.js';
import { interruptWrite } from '../interruptWrite.js';
import { startTcpProxy } from '../tcpProxy.js';
import { SILENT_LOGGER } from '../testDatabase.js';
import { useTestServer } from '../useTestServer.js';

const POSTGRES_PORT = 5432;
const TIMEOUT_MS = 4000;
const UNAVAILABLE = { status: 503, code: 'database_unavailable' };

const server = useTestServer();
let proxy;
let proxiedDb;
let proxiedServer;
let owner;
let client;

beforeEach(async () => {
  proxy = await startTcpProxy(server.databaseUrl, POSTGRES_PORT);
  proxiedDb = createDatabase(proxy.url, SILENT_LOGGER, { timeoutMs: TIMEOUT_MS });
  const app = createApp({ ...server.dependencies, logger: SILENT_LOGGER, db: proxiedDb });
  proxiedServer = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
  owner = await server.signIn();
  client = createApiClient(proxiedServer.url, owner.token);
  await client.pull();
});

afterEach(async () => {
  await proxiedServer.close();
  await proxy.close();
  await proxiedDb.destroy();
});

const createPlayer = () => client.post('/v1/players', buildPlayer());

describe('a database that refuses connections', () => {
  it.each([
    ['a pull', () => client.get('/v1/sync')],
    ['the health check', () => client.get('/health')],
    ['a sign-in', () => client.post('/v1/auth/codes', { email: 'dana@example.com' })],
  ])('gives %s a 503', async (_description, send) => {
    proxy.disconnect();

    expect((await send()).body).toMatchObject(UNAVAILABLE);
  });

  it('gives a write in mid-transaction a 503', async () => {
    const response = await interruptWrite(server.db, createPlayer, proxy.disconnect);

    expect(response.body).toMatchObject(UNAVAILABLE);
  });

  it('is used again when it accepts them', async () => {
    proxy.disconnect();
    await client.get('/v1/sync').expect(503);

    proxy.reconnect();

    expect((await createPlayer()).status).toBe(201);
  });
});

describe('a connection that stalls inside a write', () => {
  let response;

  beforeEach(async () => {
    response = await interruptWrite(server.db, createPlayer, proxy.stallConnections);
  });

  it('gives that write a 503', () => {
    expect(response.body).toMatchObject(UNAVAILABLE);
  });

  it('is replaced, and its lock is released, so that the next write is committed', async () => {
    const { body: player } = await createPlayer().expect(201);

    expect((await owner.get('/v1/players')).body).toEqual([player]);
  });
});
