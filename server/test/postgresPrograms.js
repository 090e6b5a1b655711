import { execFile } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import getPort from 'get-port';

const NOBODY_ID = 65534;

export const runProgram = promisify(execFile);

// Debian keeps initdb and pg_ctl out of PATH.
const binaryDirectory = await runProgram('pg_config', ['--bindir']).then(
  ({ stdout }) => stdout.trim(),
  () => '',
);

export function runPostgresProgram(name, args, options) {
  const PATH = [process.env.PATH, binaryDirectory].filter(Boolean).join(path.delimiter);
  return runProgram(name, args, { env: { ...process.env, PATH, LC_ALL: 'C' }, ...options });
}

/** False on a machine that only connects to a PostgreSQL server in a container or elsewhere. */
export function hasPostgresProgram(name) {
  return runPostgresProgram(name, ['--version']).then(
    () => true,
    () => false,
  );
}

/** A PostgreSQL server in a temporary directory, which a test may stop and start. */
export async function startCluster() {
  const directory = await mkdtemp(path.join(tmpdir(), 'changeover-cluster-'));
  const port = await getPort({ host: '127.0.0.1' });
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: NOBODY_ID, gid: NOBODY_ID } : undefined;
  if (user) {
    await chown(directory, user.uid, user.gid);
  }
  const runInCluster = (name, args) =>
    runPostgresProgram(name, ['--pgdata', directory, ...args], { cwd: directory, ...user });
  const settings = `-p ${port} -h 127.0.0.1 -c unix_socket_directories=`;
  let isRunning = false;

  async function start() {
    await runInCluster('pg_ctl', ['start', '--log', 'server.log', '--options', settings]);
    isRunning = true;
  }

  /** @param {'fast' | 'immediate'} mode `immediate` is a crash: the next start runs recovery. */
  async function stop(mode) {
    await runInCluster('pg_ctl', ['stop', '--mode', mode]);
    isRunning = false;
  }

  async function close() {
    if (isRunning) {
      await stop('immediate');
    }
    await rm(directory, { recursive: true });
  }

  await runInCluster('initdb', [
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-sync',
  ]);
  await start();
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, start, stop, close };
}
