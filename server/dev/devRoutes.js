import express from 'express';
import { isEmailAddress, normalizeEmail } from '../src/domain/email.js';
import { signInUser } from '../src/features/auth/signInService.js';
import { createAuthenticator } from '../src/features/auth/authenticate.js';
import { handleError } from '../src/middleware/handleError.js';
import { Problem } from '../src/problem.js';
import { lapseSubscription } from './lapseSubscription.js';
import { DEMO_LOGINS, DEMO_TIMEZONE } from './seed/accounts.js';

export function createDevRouter(dependencies, { inbox, pushInbox }) {
  const { db, clock } = dependencies;
  const router = express.Router().use(express.json());

  router.get('/logins', (_req, res) => {
    res.json(DEMO_LOGINS);
  });

  router.post('/sessions', async (req, res) => {
    const email = normalizeEmail(String(req.body?.email));
    if (!isEmailAddress(email)) {
      throw new Problem(422, 'validation_failed', `email (${email}) must be an e-mail address`);
    }
    const profile = { email, timezone: req.body.timezone ?? DEMO_TIMEZONE };
    const token = await db.transaction((trx) => signInUser(trx, profile, clock.now()));
    res.status(201).json({ token });
  });

  router.get('/mail', (req, res) => {
    res.json(inbox.list(normalizeEmail(String(req.query.to ?? ''))));
  });

  router.get('/pushes', (req, res) => {
    res.json(pushInbox.list(req.query.token));
  });

  router.delete('/subscription', createAuthenticator(dependencies), async (req, res) => {
    await lapseSubscription(dependencies, req.auth.family.id);
    res.status(204).end();
  });

  return router.use(handleError);
}
