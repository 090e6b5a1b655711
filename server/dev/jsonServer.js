import { once } from 'node:events';
import express from 'express';

/** Serves an Express `handler` on a free loopback port. */
export async function startJsonServer(handler) {
  const server = express()
    .use(express.json({ limit: '1mb' }), handler)
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  async function close() {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  }

  return { baseUrl: `http://127.0.0.1:${server.address().port}`, close };
}
