import { createAccountDeletedProblem } from '../../access/policy.js';
import { authenticateSession, isDeletedAccountToken } from './sessionService.js';
import { Problem } from '../../problem.js';

const PUBLIC_PATHS = new Set(['/auth/codes', '/auth/sessions']);

export function createAuthenticator(dependencies) {
  return async function authenticate(req, res, next) {
    res.set('Cache-Control', 'no-store');
    if (PUBLIC_PATHS.has(req.path)) {
      return next();
    }
    const token = req.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    req.auth = token && (await authenticateSession(dependencies, token));
    if (!req.auth) {
      res.set('WWW-Authenticate', 'Bearer');
      if (token && (await isDeletedAccountToken(dependencies, token))) {
        throw createAccountDeletedProblem();
      }
      throw new Problem(401, 'unauthorized', 'Authorization must hold a valid session token');
    }
    next();
  };
}
