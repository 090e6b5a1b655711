import { Router } from 'express';
import { createWriteHandlerFactory } from '../../sync/familyWrite.js';
import { deleteAccount } from './deleteAccount.js';
import { removeMember, updateMember } from './memberService.js';

export function createMemberRouter(dependencies) {
  const router = Router();
  const handleWrite = createWriteHandlerFactory(dependencies);

  router.patch(
    '/v1/members/:id',
    handleWrite('owner', (write, req) => updateMember(write, req.params.id, req.body)),
  );

  router.delete(
    '/v1/members/:id',
    handleWrite('owner', (write, req) => removeMember(write, req.params.id)),
  );

  router.delete(
    '/v1/me/membership',
    handleWrite('calendar', (write) => removeMember(write, write.actor.userId)),
  );

  router.delete('/v1/me', async (req, res) => {
    await deleteAccount(dependencies, req.auth);
    res.status(204).end();
  });

  return router;
}
