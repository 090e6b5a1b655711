import { Router } from 'express';
import { acceptInvite } from './acceptInvite.js';
import { renderInvitePage } from './invitePage.js';
import { createInviteService } from './inviteService.js';

export function createInviteRouter(dependencies) {
  const inviteService = createInviteService(dependencies);
  const router = Router();

  router.post('/v1/invites', async (req, res) => {
    res.status(201).json(await inviteService.createInvite(req.auth, req.body));
  });

  router.post('/v1/invites/accept', async (req, res) => {
    await acceptInvite(dependencies, req.auth, req.body.code);
    res.status(204).end();
  });

  router.delete('/v1/invites/:id', async (req, res) => {
    await inviteService.revokeInvite(req.auth, req.params.id);
    res.status(204).end();
  });

  router.get('/invites/:code', async (req, res) => {
    const { status, html } = await renderInvitePage(dependencies, req.params.code);
    res.status(status).set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex' }).send(html);
  });

  return router;
}
