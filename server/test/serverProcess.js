import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import getPort from 'get-port';

export const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

/** Runs an entry point in its own process, on a free port. `close()` sends SIGKILL. */
export async function startServerProcess(options) {
  const { databaseUrl, smtpUrl, entryPoint = 'src/index.js', env } = options;
  const child = spawn(process.execPath, [entryPoint], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpUrl,
      HOST: '127.0.0.1',
      PORT: await getPort({ host: '127.0.0.1' }),
      PUBLIC_URL: 'https://changeover.example.com',
      MAIL_FROM: 'no-reply@example.com',
      AUTH_SECRET: 'test-secret-of-at-least-32-characters',
      LOG_LEVEL: 'info',
      SEED_DEMO: 'false',
      AI_BASE_URL: undefined,
      SEARCH_URL: undefined,
      ...env,
    },
  });
  const exit = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (output += chunk));
  }

  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const [listeningUrl] = line.match(/http:\/\/127\.0\.0\.1:\d+/) ?? [];
      if (listeningUrl && line.includes('listening')) {
        resolve(listeningUrl);
      }
    });
    exit.then(([code]) => reject(new Error(`${entryPoint} exited with code ${code}: ${output}`)));
  });

  /** Resolves with the exit code. */
  async function stop(signal) {
    child.kill(signal);
    const [code] = await exit;
    return code;
  }

  return { url, pid: child.pid, getOutput: () => output, stop, close: () => stop('SIGKILL') };
}
