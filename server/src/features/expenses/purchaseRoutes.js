import { Router } from 'express';
import { createWriteHandlerFactory } from '../../sync/familyWrite.js';
import { createPurchase, deletePurchase, updatePurchase } from './purchaseService.js';

export function createPurchaseRouter(dependencies) {
  const router = Router();
  const handleWrite = createWriteHandlerFactory(dependencies);

  router.post(
    '/v1/purchases',
    handleWrite('full', (write, req) => createPurchase(write, req.body)),
  );

  router.patch(
    '/v1/purchases/:id',
    handleWrite('full', (write, req) => updatePurchase(write, req.params.id, req.body)),
  );

  router.delete(
    '/v1/purchases/:id',
    handleWrite('full', (write, req) => deletePurchase(write, req.params.id)),
  );

  return router;
}
