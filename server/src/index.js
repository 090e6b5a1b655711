import { createMailer } from './adapters/mailer.js';
import { createApp } from './app.js';
import { systemClock } from './clock.js';
import { loadConfig } from './config.js';
import { createDatabase } from './database/connection.js';
import { loadAiClients } from './features/ai/aiConfig.js';
import { registerShutdown, startHttpServer } from './lifecycle.js';
import { createLogger } from './logger.js';

const config = loadConfig(process.env);
const logger = createLogger({ level: config.logLevel });
const db = createDatabase(config.databaseUrl, logger);
const mailer = createMailer({ smtpUrl: config.smtpUrl, from: config.mailFrom });

const dependencies = {
  config,
  logger,
  db,
  mailer,
  ...loadAiClients(process.env),
  clock: systemClock,
  healthChecks: [],
};

const server = await startHttpServer(createApp(dependencies), config);
logger.info({ url: server.url }, 'listening');

registerShutdown(logger, async () => {
  await server.close();
  mailer.close();
  await db.destroy();
});
