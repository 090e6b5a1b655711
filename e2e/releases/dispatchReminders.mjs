// Queues the deliveries that are due at an instant, and sends none. It runs as a process of its
// own because Playwright has loaded the server's domain modules as CommonJS.
import { createDatabase } from '../../server/src/database/connection.js';
import { dispatchDueReminders } from '../../server/src/features/reminders/dispatch.js';

const [databaseUrl, instant] = process.argv.slice(2);
const db = createDatabase(databaseUrl, console);
await dispatchDueReminders({ db, clock: { now: () => new Date(instant) } }, ['email']);
await db.destroy();
