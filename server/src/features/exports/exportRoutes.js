import { Router } from 'express';
import { exportSeason } from './exportService.js';

export function createExportRouter(dependencies) {
  const router = Router();

  router.post('/v1/exports', async (req, res) => {
    res.json(await exportSeason(dependencies, req.auth, req.body));
  });

  return router;
}
