import { afterAll, beforeAll, beforeEach } from 'vitest';
import { startTestServer } from './testServer.js';

/** Runs one test server for the enclosing suite. The returned object is filled in `beforeAll`. */
export function useTestServer(getOverrides = () => ({})) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(await getOverrides()));
  });
  beforeEach(() => {
    server.clock.set();
  });
  afterAll(() => server.close?.());
  return server;
}
