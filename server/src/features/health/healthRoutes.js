import { Router } from 'express';
import { Problem } from '../../problem.js';

export function createHealthRouter({ db, healthChecks }) {
  return Router().get('/health', async (_req, res) => {
    await db.raw('SELECT 1');
    if (!healthChecks.every((isHealthy) => isHealthy())) {
      throw new Problem(503, 'job_stopped', 'A background job is not running');
    }
    res.json({ status: 'ok' });
  });
}
