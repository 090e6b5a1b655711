import { Router } from 'express';
import { createSubscriptionService } from './subscriptionService.js';

export function createSubscriptionRouter(dependencies) {
  const subscriptionService = createSubscriptionService(dependencies);
  const router = Router();

  router.put('/v1/subscription', async (req, res) => {
    res.json(await subscriptionService.submitReceipt(req.auth, req.body.receipt));
  });

  return router;
}
