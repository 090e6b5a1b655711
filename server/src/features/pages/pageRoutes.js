import { Router } from 'express';
import { readPageFile, renderPage } from './layout.js';

const TERMS_PAGE = renderPage('Terms of use', readPageFile('terms.html'));
const PRIVACY_PAGE = renderPage('Privacy policy', readPageFile('privacy.html'));

export function createPageRouter() {
  const router = Router();
  router.get('/terms', (_req, res) => res.send(TERMS_PAGE));
  router.get('/privacy', (_req, res) => res.send(PRIVACY_PAGE));
  return router;
}
