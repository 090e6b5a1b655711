import AsyncLock from 'async-lock';
import { Router } from 'express';
import { Problem } from '../../problem.js';
import { confirmImport, previewImport } from './importService.js';
import { getUpload } from './upload.js';

const MAX_PENDING_COUNT = 10;

export function createImportRouter(dependencies) {
  const router = Router();
  const familyLock = new AsyncLock({ maxPending: MAX_PENDING_COUNT });

  /** A family's requests run one at a time, so it never occupies more than one worker. */
  function queueByFamily(handleRequest) {
    return async (req, res) => {
      let hasStarted = false;
      try {
        await familyLock.acquire(req.auth.family.id, () => {
          hasStarted = true;
          return handleRequest(req, res);
        });
      } catch (error) {
        const detail = `A family must not have more than ${MAX_PENDING_COUNT} pending imports`;
        throw hasStarted ? error : new Problem(429, 'rate_limited', detail);
      }
    };
  }

  async function handlePreview(req, res) {
    const { preview } = await previewImport(dependencies, req.auth, getUpload(req));
    res.json(preview);
  }

  async function handleConfirm(req, res) {
    const key = req.get('Idempotency-Key');
    const { isRepeat, result } = await confirmImport(dependencies, req.auth, getUpload(req), key);
    res.status(isRepeat ? 204 : 201).json(result);
  }

  router.post('/v1/imports/previews', queueByFamily(handlePreview));
  router.post('/v1/imports', queueByFamily(handleConfirm));
  return router;
}
