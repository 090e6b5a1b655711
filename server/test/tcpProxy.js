import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Forwards a loopback port to `targetUrl`, so that a test can simulate the outage of a shared service. */
export async function startTcpProxy(targetUrl, defaultPort) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: url.port || defaultPort, noDelay: true };
  const links = new Set();
  let isConnected = true;
  let refusedCount = 0;

  const server = createServer({ noDelay: true }, (socket) => {
    if (!isConnected) {
      refusedCount += 1;
      socket.resetAndDestroy();
      return;
    }
    const upstream = connect(target);
    const link = { socket, upstream };
    links.add(link);
    pipeline(socket, upstream, socket, () => links.delete(link));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;

  function disconnect() {
    isConnected = false;
    links.forEach(({ socket }) => socket.destroy());
  }

  return {
    url: url.href,
    getRefusedCount: () => refusedCount,
    disconnect,
    /** The open connections stop forwarding, and neither end is closed. New ones work. */
    stallConnections() {
      for (const { socket, upstream } of links) {
        socket.unpipe(upstream);
        upstream.unpipe(socket);
      }
    },
    reconnect() {
      isConnected = true;
    },
    async close() {
      disconnect();
      await once(server.close(), 'close');
    },
  };
}
