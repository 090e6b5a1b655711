import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Forwards a loopback port to `targetUrl`, so that a test can take a shared service down. */
export async function startTcpProxy(targetUrl, defaultPort) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: url.port || defaultPort, noDelay: true };
  const sockets = new Set();
  let isConnected = true;
  let refusedCount = 0;

  const server = createServer({ noDelay: true }, (socket) => {
    if (!isConnected) {
      refusedCount += 1;
      socket.resetAndDestroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;

  function disconnect() {
    isConnected = false;
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: url.href,
    getRefusedCount: () => refusedCount,
    disconnect,
    reconnect() {
      isConnected = true;
    },
    async close() {
      disconnect();
      await once(server.close(), 'close');
    },
  };
}
