import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';

const ENTRY_POINT = fileURLToPath(new URL('./index.js', import.meta.url));
const REQUIRED_SETTINGS = ['DATABASE_URL', 'PUBLIC_URL', 'SMTP_URL', 'MAIL_FROM', 'AUTH_SECRET'];

it('refuses to start without the required settings, and names them', async () => {
  const run = promisify(execFile)(process.execPath, [ENTRY_POINT], { env: {} });

  const { code, stderr } = await run.catch((error) => error);

  expect(code).toBe(1);
  expect(REQUIRED_SETTINGS.filter((name) => !stderr.includes(name))).toEqual([]);
});
