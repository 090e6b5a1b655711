import { Router } from 'express';
import { createWriteHandlerFactory } from '../../sync/familyWrite.js';
import { updateFamily, updateUser } from './accountService.js';

export function createAccountRouter(dependencies) {
  const router = Router();
  const handleWrite = createWriteHandlerFactory(dependencies);

  router.patch(
    '/v1/me',
    handleWrite('calendar', (write, req) => updateUser(write, write.actor.userId, req.body)),
  );

  router.patch(
    '/v1/family',
    handleWrite('full', (write, req) => updateFamily(write, req.body)),
  );

  return router;
}
