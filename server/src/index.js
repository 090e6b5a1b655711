import { createMailer } from './adapters/mailer.js';
import { receiptVerifier } from './adapters/receiptVerifier.js';
import { createApp } from './app.js';
import { systemClock } from './clock.js';
import { loadConfig } from './config.js';
import { createDatabase } from './database/connection.js';
import { loadAiClients } from './features/ai/aiConfig.js';
import { startMealJob } from './jobs/mealJob.js';
import { MAX_CONCURRENT_SENDS, startReminderJob } from './jobs/reminderJob.js';
import { startSubscriptionJob } from './jobs/subscriptionJob.js';
import { registerShutdown, startHttpServer } from './lifecycle.js';
import { createLogger } from './logger.js';

const config = loadConfig(process.env);
const logger = createLogger({ level: config.logLevel });
const db = createDatabase(config.databaseUrl, logger);
const mailOptions = { smtpUrl: config.smtpUrl, from: config.mailFrom };
const mailer = createMailer(mailOptions);
const reminderMailer = createMailer({ ...mailOptions, poolSize: MAX_CONCURRENT_SENDS });

const dependencies = {
  config,
  logger,
  db,
  mailer,
  reminderMailer,
  pushSender: null,
  receiptVerifier,
  ...loadAiClients(process.env),
  clock: systemClock,
  healthChecks: [],
};

const reminderJob = startReminderJob(dependencies);
const subscriptionJob = startSubscriptionJob(dependencies);
const mealJob = startMealJob(dependencies);
dependencies.healthChecks.push(reminderJob.isRunning, subscriptionJob.isRunning);

const server = await startHttpServer(createApp(dependencies), config);
logger.info({ url: server.url }, 'listening');

registerShutdown(logger, async () => {
  await Promise.all([server.close(), reminderJob.stop(), subscriptionJob.stop(), mealJob.stop()]);
  reminderMailer.close();
  mailer.close();
  await db.destroy();
});
