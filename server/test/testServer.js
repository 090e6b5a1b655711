import { randomUUID } from 'node:crypto';
import { createFakeStore } from '../dev/fakeStore.js';
import { startMailInbox } from '../dev/mailInbox.js';
import { createMailer } from '../src/adapters/mailer.js';
import { createApp } from '../src/app.js';
import { authenticateSession } from '../src/features/auth/sessionService.js';
import { signInUser } from '../src/features/auth/signInService.js';
import { markAccountChanged, writeFamily } from '../src/sync/familyWrite.js';
import { startHttpServer } from '../src/lifecycle.js';
import { createLogger } from '../src/logger.js';
import { createRequestValidator } from '../src/middleware/validateRequest.js';
import { createApiClient } from './apiClient.js';
import { createTestClock } from './testClock.js';
import { createTestDatabase } from './testDatabase.js';

const TEST_CONFIG = {
  publicUrl: 'https://changeover.example.com',
  mailFrom: 'Changeover <no-reply@example.com>',
  authSecret: 'test-secret-of-at-least-32-characters',
  // Lets a test choose its client address with X-Forwarded-For.
  trustProxy: 1,
};

// Compiling the schemas takes about a second, so the servers of one worker share them.
const requestValidator = createRequestValidator({ shouldValidateResponses: true });

/** The real app on a free port, with its own database and SMTP inbox. */
export async function startTestServer({ config, databaseUrl, ...overrides } = {}) {
  const logger = createLogger({ level: process.env.LOG_LEVEL ?? 'error' });
  const database = await createTestDatabase(logger, databaseUrl);
  const inbox = await startMailInbox();
  const mailer = createMailer({ smtpUrl: inbox.smtpUrl, from: TEST_CONFIG.mailFrom });
  const testClock = createTestClock();
  const dependencies = {
    config: { ...TEST_CONFIG, ...config },
    logger,
    requestValidator,
    db: database.db,
    mailer,
    clock: testClock,
    receiptVerifier: createFakeStore(testClock),
    healthChecks: [],
    ...overrides,
  };
  const { db, clock } = dependencies;
  const server = await startHttpServer(createApp(dependencies), { host: '127.0.0.1', port: 0 });

  async function signIn(profile = {}) {
    const { email = `${randomUUID()}@example.com`, timezone = 'America/Los_Angeles' } = profile;
    const token = await db.transaction((trx) =>
      signInUser(trx, { ...profile, email, timezone }, clock.now()),
    );
    const { userId, family } = await authenticateSession(dependencies, token);
    return { ...createApiClient(server.url, token), email, token, userId, familyId: family.id };
  }

  async function addMember({ familyId }, profile) {
    const member = await signIn(profile);
    await writeFamily(dependencies, familyId, async (write) => {
      await write.trx('families').where({ id: member.familyId }).delete();
      await write.trx('memberships').insert({ familyId, userId: member.userId, role: 'member' });
      await markAccountChanged(write);
    });
    return { ...member, familyId };
  }

  function setSubscription({ familyId }, subscriptionExpiresAt) {
    return writeFamily(dependencies, familyId, async (write) => {
      await write.trx('families').where({ id: familyId }).update({ subscriptionExpiresAt });
      await markAccountChanged(write);
    });
  }

  async function close() {
    await server.close();
    mailer.close();
    await inbox.close();
    await database.drop();
  }

  return {
    url: server.url,
    databaseUrl: database.url,
    anonymous: createApiClient(server.url),
    dependencies,
    db,
    clock,
    inbox,
    signIn,
    addMember,
    setSubscription,
    close,
  };
}
