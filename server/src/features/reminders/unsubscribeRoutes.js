import { Router } from 'express';
import { renderPage } from '../pages/layout.js';
import { isSignatureValid, unsubscribeUser } from './unsubscribe.js';

const CONFIRMATION_PAGE = renderPage(
  'Stop getting reminders by e-mail?',
  `<p>This changes nothing for the rest of your family, or for the notifications on your phone.</p>
<form method="post"><button class="button">Turn off e-mails</button></form>`,
);
const SUCCESS_PAGE = renderPage(
  'Reminder e-mails are off',
  '<p>To get them again, open Changeover, go to More, then Settings, and switch on E-mail.</p>',
);
const INVALID_LINK_PAGE = renderPage(
  'This link doesn’t work',
  '<p>Open Changeover, go to More, then Settings, and switch off E-mail under Reminders.</p>',
);

export function createUnsubscribeRouter(dependencies) {
  const router = Router();

  function checkSignature(req, res, next) {
    if (isSignatureValid(dependencies.config, req.params)) {
      next();
    } else {
      res.status(404).send(INVALID_LINK_PAGE);
    }
  }

  router
    .route('/unsubscribe/:id/:signature')
    // A GET changes nothing, because mail scanners load every link.
    .get(checkSignature, (_req, res) => res.send(CONFIRMATION_PAGE))
    .post(checkSignature, async (req, res) => {
      await unsubscribeUser(dependencies, req.params.id);
      res.send(SUCCESS_PAGE);
    });

  return router;
}
