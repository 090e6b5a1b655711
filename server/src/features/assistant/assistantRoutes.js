import { Router } from 'express';
import { assertPermission } from '../../access/policy.js';
import { createChatService } from './chatService.js';
import { createPasteService } from './pasteService.js';

export function createAssistantRouter(dependencies) {
  const chat = createChatService(dependencies);
  const pastes = createPasteService(dependencies);
  const router = Router();

  router.get('/v1/assistant/messages', async (req, res) => {
    assertPermission(req.auth, 'full');
    res.json(await chat.getPage(req.auth, req.query));
  });

  router.post('/v1/assistant/messages', async (req, res) => {
    assertPermission(req.auth, 'full');
    res.json(await chat.sendMessage(req.auth, req.body));
  });

  router.post('/v1/assistant/booking-drafts', async (req, res) => {
    assertPermission(req.auth, 'full');
    res.json(await pastes.readBooking(req.auth, req.body.text));
  });

  router.post('/v1/assistant/tournament-drafts', async (req, res) => {
    assertPermission(req.auth, 'full');
    res.json(await pastes.readTournament(req.auth, req.body.text));
  });

  return router;
}
