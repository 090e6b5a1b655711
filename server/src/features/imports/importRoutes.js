import AsyncLock from 'async-lock';
import { Router } from 'express';
import { runQueued } from '../../sync/familyTransactions.js';
import { confirmImport, previewImport } from './importService.js';
import { getUpload } from './upload.js';

export function createImportRouter(dependencies) {
  const router = Router();
  // A family's requests run one at a time, so it never occupies more than one worker.
  const queues = new AsyncLock({ maxPending: 10 });
  const runImportTask = (req, task) =>
    runQueued(queues, [req.auth.family.id], () => task(dependencies, req.auth, getUpload(req)));

  router.post('/v1/imports/previews', async (req, res) => {
    res.json((await runImportTask(req, previewImport)).preview);
  });

  router.post('/v1/imports', async (req, res) => {
    const { isRepeat, result } = await runImportTask(req, confirmImport);
    res.status(isRepeat ? 204 : 201).json(result);
  });

  return router;
}
