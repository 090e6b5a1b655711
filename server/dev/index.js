import { bool, cleanEnv, port, str } from 'envalid';
import express from 'express';
import { createMailer } from '../src/adapters/mailer.js';
import { createApp } from '../src/app.js';
import { systemClock } from '../src/clock.js';
import { createDatabase } from '../src/database/connection.js';
import { startMealJob } from '../src/jobs/mealJob.js';
import { MAX_CONCURRENT_SENDS, startReminderJob } from '../src/jobs/reminderJob.js';
import { startSubscriptionJob } from '../src/jobs/subscriptionJob.js';
import { registerShutdown, startHttpServer } from '../src/lifecycle.js';
import { createLogger } from '../src/logger.js';
import { startAiStandIns } from './aiStandIns.js';
import { ensureDatabase, getDatabaseUrl } from './database.js';
import { createDevRouter } from './devRoutes.js';
import { createFakeStore } from './fakeStore.js';
import { startMailInbox } from './mailInbox.js';
import { createPushInbox } from './pushInbox.js';
import { seedDemoFamily } from './seed/index.js';

const env = cleanEnv(process.env, {
  PORT: port({ default: 4000 }),
  SEED_DEMO: bool({ default: true }),
  LOG_LEVEL: str({ default: 'warn' }),
});

// Every sign-in of the preview and the end-to-end tests comes from one IP address.
const RELAXED_LIMIT = { points: 1000, duration: 60 };
const RELAXED_LIMITS = { emailAndIp: RELAXED_LIMIT, ip: RELAXED_LIMIT, email: RELAXED_LIMIT };

const config = {
  host: '127.0.0.1',
  port: env.PORT,
  publicUrl: `http://localhost:${env.PORT}`,
  mailFrom: 'Changeover <no-reply@example.com>',
  authSecret: 'development-secret-not-for-production',
  trustProxy: 0,
  signInLimits: { codeRequests: RELAXED_LIMITS, failedAttempts: RELAXED_LIMITS },
};

const databaseUrl = getDatabaseUrl();
try {
  await ensureDatabase(databaseUrl);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}

const logger = createLogger({ level: env.LOG_LEVEL });
const db = createDatabase(databaseUrl, logger);
const inbox = await startMailInbox();
const pushInbox = createPushInbox(logger);
const mailOptions = { smtpUrl: inbox.smtpUrl, from: config.mailFrom };
const mailer = createMailer(mailOptions);
const reminderMailer = createMailer({ ...mailOptions, poolSize: MAX_CONCURRENT_SENDS });
const aiStandIns = await startAiStandIns({ clock: systemClock, environment: process.env });

const dependencies = {
  config,
  logger,
  db,
  mailer,
  reminderMailer,
  pushSender: pushInbox,
  receiptVerifier: createFakeStore(systemClock),
  ...aiStandIns.clients,
  clock: systemClock,
  healthChecks: [],
};

await db.migrate.latest();
if (env.SEED_DEMO) {
  await seedDemoFamily(dependencies);
}

const app = express();
app.use('/dev', createDevRouter(dependencies, { inbox, pushInbox }));
app.use(createApp(dependencies));

const reminderJob = startReminderJob(dependencies);
const subscriptionJob = startSubscriptionJob(dependencies);
const mealJob = startMealJob(dependencies);
dependencies.healthChecks.push(reminderJob.isRunning, subscriptionJob.isRunning);

const server = await startHttpServer(app, config);
console.log(`API listening on ${server.url}`);

registerShutdown(logger, async () => {
  await server.close();
  await Promise.all([reminderJob.stop(), subscriptionJob.stop(), mealJob.stop()]);
  reminderMailer.close();
  mailer.close();
  await inbox.close();
  await aiStandIns.close();
  await db.destroy();
});
