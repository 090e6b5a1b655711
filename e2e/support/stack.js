const { spawn } = require('node:child_process');
const { randomUUID } = require('node:crypto');
const { once } = require('node:events');
const { mkdtemp, rm } = require('node:fs/promises');
const { tmpdir, userInfo } = require('node:os');
const path = require('node:path');
const { expect } = require('@playwright/test');
const { Client } = require('pg');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const VITE_CONFIG_FILE = path.join(ROOT_DIRECTORY, 'dev/preview/vite.config.mjs');
const STARTUP_TIMEOUT_MS = 120_000;

/** Returns the address of `databaseName` on the PostgreSQL server that DATABASE_URL names. */
function buildDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL ?? `postgres://${userInfo().username}@localhost`);
  url.pathname = databaseName;
  return url.href;
}

async function runSql(databaseName, sql) {
  const client = new Client(buildDatabaseUrl(databaseName));
  await client.connect();
  await client.query(sql);
  await client.end();
}

/** Resolves, once the server is healthy, with a function that stops it. */
async function spawnServer({ url, port, databaseUrl }) {
  const server = spawn(process.execPath, ['dev/index.js'], {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    env: {
      ...process.env,
      PORT: port,
      DATABASE_URL: databaseUrl,
      AI_BASE_URL: undefined,
      SEARCH_URL: undefined,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const serverExit = once(server, 'exit');

  const isHealthy = () =>
    fetch(`${url}/health`).then(
      (response) => response.ok,
      () => false,
    );
  await expect
    .poll(async () => server.exitCode !== null || isHealthy(), { timeout: STARTUP_TIMEOUT_MS })
    .toBe(true);
  if (server.exitCode !== null) {
    throw new Error(`server/dev/index.js exited with code ${server.exitCode}`);
  }

  return () => {
    server.kill();
    return serverExit;
  };
}

/**
 * Starts the dev server on a free port and a throwaway database, which holds the demo family or
 * the SQL of `databaseDump`.
 */
async function startApi({ databaseDump } = {}) {
  const { default: getPort } = await import('get-port');
  const port = await getPort({ host: '127.0.0.1' });
  const databaseName = `changeover_e2e_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = buildDatabaseUrl(databaseName);
  const url = `http://127.0.0.1:${port}`;

  let stopServer;

  async function startServer() {
    stopServer = await spawnServer({ url, port, databaseUrl });
  }

  async function stop() {
    await stopServer();
    await runSql('postgres', `DROP DATABASE IF EXISTS ${databaseName}`);
  }

  if (databaseDump) {
    await runSql('postgres', `CREATE DATABASE ${databaseName}`);
    await runSql(databaseName, databaseDump);
  }
  await startServer();
  return { url, databaseUrl, startServer, stopServer: () => stopServer(), stop };
}

async function buildPreview(buildOptions) {
  const { build } = await import('vite');
  const outDir = await mkdtemp(path.join(tmpdir(), 'changeover-preview-'));
  await build({
    configFile: VITE_CONFIG_FILE,
    logLevel: 'error',
    build: { ...buildOptions, outDir },
  });
  return outDir;
}

/** Serves a production build of the preview in front of the real server. */
async function startStack(buildOptions) {
  const outDir = await buildPreview(buildOptions);
  const api = await startApi();

  const { preview } = await import('vite');
  process.env.API_URL = api.url;
  const previewServer = await preview({
    configFile: VITE_CONFIG_FILE,
    build: { outDir },
    preview: { port: 0 },
  });

  async function stop() {
    await previewServer.close();
    await api.stop();
    await rm(outDir, { recursive: true });
  }

  return {
    previewUrl: previewServer.resolvedUrls.local[0],
    apiUrl: api.url,
    databaseUrl: api.databaseUrl,
    stop,
  };
}

module.exports = { startApi, startStack };
