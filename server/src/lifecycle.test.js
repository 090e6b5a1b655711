import { EventEmitter, once } from 'node:events';
import express from 'express';
import { expect, it } from 'vitest';
import { startHttpServer } from './lifecycle.js';

it('finishes a request in flight before it closes', async () => {
  const requests = new EventEmitter();
  const app = express().use((_req, res) => requests.emit('request', res));
  const server = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
  const body = fetch(server.url).then((response) => response.text());
  const [res] = await once(requests, 'request');

  const closing = server.close();
  res.end('finished');
  await closing;

  expect(await body).toBe('finished');
});
