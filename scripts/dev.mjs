import { concurrently } from 'concurrently';
import { ensureDatabase, getDatabaseUrl } from '../server/dev/database.js';

const API_URL = `http://127.0.0.1:${process.env.PORT ?? 4000}`;

// Checked first, so that Metro's and Vite's output does not bury the message.
try {
  await ensureDatabase(getDatabaseUrl());
} catch (error) {
  console.error(error.message);
  process.exit(1);
}

console.log(`Preview and dev panel  http://127.0.0.1:5173
API                    ${API_URL}
Metro                  http://127.0.0.1:8081

Ctrl-C stops all three.
`);

const { result } = concurrently(
  [
    { name: 'api', command: 'node dev/index.js', cwd: 'server' },
    { name: 'metro', command: 'react-native start --host 127.0.0.1 --no-interactive' },
    { name: 'preview', command: 'vite --config dev/preview/vite.config.mjs', env: { API_URL } },
  ],
  { prefix: 'name', prefixColors: ['auto'], killOthersOn: ['success', 'failure'] },
);

result.catch(() => {
  process.exitCode = 1;
});
