import { Router } from 'express';
import { pullChanges } from './syncService.js';

export function createSyncRouter(dependencies) {
  return Router().get('/v1/sync', async (req, res) => {
    res.json(await pullChanges(dependencies, req.auth, req.query.cursor));
  });
}
