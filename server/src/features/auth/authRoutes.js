import { Router } from 'express';
import { revokeSession, setPushToken } from './sessionService.js';
import { createSignInService } from './signInService.js';

export function createAuthRouter(dependencies) {
  const signInService = createSignInService(dependencies);
  const router = Router();

  router.post('/v1/auth/codes', async (req, res) => {
    await signInService.sendCode(req.body, req.ip);
    res.status(204).end();
  });

  router.post('/v1/auth/sessions', async (req, res) => {
    res.status(201).json({ token: await signInService.exchangeCode(req.body, req.ip) });
  });

  router.put('/v1/auth/sessions/current/push-token', async (req, res) => {
    await setPushToken(dependencies, req.auth.sessionId, req.body.pushToken);
    res.status(204).end();
  });

  router.delete('/v1/auth/sessions/current', async (req, res) => {
    await revokeSession(dependencies, req.auth.sessionId);
    res.status(204).end();
  });

  return router;
}
