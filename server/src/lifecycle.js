import { once } from 'node:events';
import { createServer } from 'node:http';

// A reminder whose send outlasts this is sent again when its lease expires.
const SHUTDOWN_TIMEOUT_MS = 25_000;
// Longer than the usual 60 seconds of a proxy, which would otherwise reuse a closing connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_POLL_INTERVAL_MS = 100;

/** `close()` stops accepting connections and resolves when the requests in flight have finished. */
export async function startHttpServer(app, { host, port }) {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app).listen(port, host);
  await once(server, 'listening');

  async function close() {
    // server.close() ends only the keep-alive connections that are idle when it is called.
    const interval = setInterval(() => server.closeIdleConnections(), IDLE_POLL_INTERVAL_MS);
    await once(server.close(), 'close');
    clearInterval(interval);
  }

  return { url: `http://${host}:${server.address().port}`, close };
}

export function registerShutdown(logger, shutDown) {
  let isShuttingDown = false;

  async function handleSignal(signal) {
    if (isShuttingDown) {
      return;
    }
    isShuttingDown = true;
    logger.info({ signal }, 'shutting down');
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
    await shutDown();
  }

  process.on('SIGINT', handleSignal);
  process.on('SIGTERM', handleSignal);
}
