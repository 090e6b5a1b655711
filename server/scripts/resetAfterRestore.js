import knex from 'knex';
import knexConfig from '../knexfile.js';
import { resetAfterRestore } from '../src/database/resetAfterRestore.js';

const db = knex(knexConfig);
try {
  await resetAfterRestore(db);
  process.stdout.write('Replaced the database epoch and revoked all sessions.\n');
} finally {
  await db.destroy();
}
