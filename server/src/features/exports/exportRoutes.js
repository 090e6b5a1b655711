import { pipeline } from 'node:stream/promises';
import { Router } from 'express';
import { exportSeason } from './exportService.js';

async function* wrapInJson(base64Chunks) {
  yield '{"base64":"';
  yield* base64Chunks;
  yield '"}';
}

export function createExportRouter(dependencies) {
  const router = Router();

  router.post('/v1/exports', async (req, res) => {
    const csvStream = await exportSeason(dependencies, req.auth, req.body);
    await pipeline(csvStream.setEncoding('base64'), wrapInJson, res.type('json'));
  });

  return router;
}
