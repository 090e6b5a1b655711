import { Router } from 'express';
import { confirmImport, previewImport } from './importService.js';
import { getUploadedBytes } from './upload.js';

export function createImportRouter(dependencies) {
  const router = Router();

  router.post('/v1/imports/previews', async (req, res) => {
    const upload = { bytes: getUploadedBytes(req), options: req.body.options };
    res.json(await previewImport(dependencies, req.auth, upload));
  });

  router.post('/v1/imports', async (req, res) => {
    const { isRepeat, result } = await confirmImport(dependencies, req.auth, {
      bytes: getUploadedBytes(req),
      options: req.body.options,
      idempotencyKey: req.get('Idempotency-Key'),
    });
    res.status(isRepeat ? 204 : 201).json(result);
  });

  return router;
}
