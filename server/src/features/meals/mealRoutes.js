import { Router } from 'express';
import { assertPermission } from '../../access/policy.js';
import { createAiGate } from '../ai/aiGate.js';
import { suggestMeals } from './mealService.js';

export function createMealRouter(dependencies) {
  const router = Router();
  const aiGate = createAiGate(dependencies);

  router.post('/v1/players/:id/meal-suggestions', async (req, res) => {
    assertPermission(req.auth, 'full');
    res.json(await suggestMeals({ ...dependencies, aiGate }, req.auth, req.params.id));
  });

  return router;
}
