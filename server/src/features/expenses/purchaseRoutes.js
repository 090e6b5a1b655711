import { Router } from 'express';
import { createWriteHandler } from '../../sync/familyWrite.js';
import { createPurchase, deletePurchase, updatePurchase } from './purchaseService.js';

export function createPurchaseRouter(dependencies) {
  const router = Router();

  router.post(
    '/v1/purchases',
    createWriteHandler(dependencies, { permission: 'full', status: 201 }, (write, req) =>
      createPurchase(write, req.body),
    ),
  );

  router.patch(
    '/v1/purchases/:id',
    createWriteHandler(dependencies, { permission: 'full' }, (write, req) =>
      updatePurchase(write, req.params.id, req.body),
    ),
  );

  router.delete(
    '/v1/purchases/:id',
    createWriteHandler(dependencies, { permission: 'full' }, (write, req) =>
      deletePurchase(write, req.params.id),
    ),
  );

  return router;
}
