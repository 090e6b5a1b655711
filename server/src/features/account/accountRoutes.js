import { Router } from 'express';
import { createWriteHandler } from '../../sync/familyWrite.js';
import { updateFamily, updateUser } from './accountService.js';

export function createAccountRouter(dependencies) {
  const router = Router();

  router.patch(
    '/v1/me',
    createWriteHandler(dependencies, { permission: 'calendar' }, (write, req) =>
      updateUser(write, write.actor.userId, req.body),
    ),
  );

  router.patch(
    '/v1/family',
    createWriteHandler(dependencies, { permission: 'full' }, (write, req) =>
      updateFamily(write, req.body),
    ),
  );

  return router;
}
