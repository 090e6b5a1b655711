import { Router } from 'express';
import { pullChanges } from './syncService.js';

/** @param {import('./syncService.js').PullSources} sources */
export function createSyncRouter(dependencies, sources) {
  return Router().get('/v1/sync', async (req, res) => {
    res.json(await pullChanges(dependencies, sources, req.auth, req.query.cursor));
  });
}
