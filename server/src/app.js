import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { createAccountRouter } from './features/account/accountRoutes.js';
import { getAccount } from './features/accountSummary/getAccount.js';
import { createAssistantRouter } from './features/assistant/assistantRoutes.js';
import { createAuthRouter } from './features/auth/authRoutes.js';
import { createCalendarFeedRouter } from './features/calendarFeeds/feedRoutes.js';
import { createPurchaseRouter } from './features/expenses/purchaseRoutes.js';
import { createExportRouter } from './features/exports/exportRoutes.js';
import { createHealthRouter } from './features/health/healthRoutes.js';
import { createImportRouter } from './features/imports/importRoutes.js';
import { parseUpload } from './features/imports/upload.js';
import { createInviteRouter } from './features/invites/inviteRoutes.js';
import { createMealRouter } from './features/meals/mealRoutes.js';
import { createMemberRouter } from './features/members/memberRoutes.js';
import { createPageRouter } from './features/pages/pageRoutes.js';
import { createRecordRouter } from './records/recordRoutes.js';
import { RESOURCES } from './features/resources.js';
import { createUnsubscribeRouter } from './features/reminders/unsubscribeRoutes.js';
import { createSubscriptionRouter } from './features/subscription/subscriptionRoutes.js';
import { createSyncRouter } from './sync/syncRoutes.js';
import { createRequestLogger } from './logger.js';
import { createAuthenticator } from './features/auth/authenticate.js';
import { handleError, handleNotFound } from './middleware/handleError.js';
import { createRequestValidator } from './middleware/validateRequest.js';

export function createApp(dependencies) {
  const { config, logger, requestValidator = createRequestValidator() } = dependencies;
  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.set('etag', false);

  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use(compression());
  app.use('/v1', createAuthenticator(dependencies));
  app.use('/v1/imports', parseUpload);
  app.use(express.json({ limit: '100kb' }));
  app.use(requestValidator);

  app.use(createSyncRouter(dependencies, { resources: RESOURCES, getAccount }));
  app.use(createRecordRouter(dependencies, RESOURCES));
  app.use(createPurchaseRouter(dependencies));
  app.use(createAuthRouter(dependencies));
  app.use(createAccountRouter(dependencies));
  app.use(createInviteRouter(dependencies));
  app.use(createMemberRouter(dependencies));
  app.use(createSubscriptionRouter(dependencies));
  app.use(createCalendarFeedRouter(dependencies));
  app.use(createPageRouter());
  app.use(createUnsubscribeRouter(dependencies));
  app.use(createMealRouter(dependencies));
  app.use(createImportRouter(dependencies));
  app.use(createExportRouter(dependencies));
  app.use(createAssistantRouter(dependencies));
  app.use(createHealthRouter(dependencies));

  app.use(handleNotFound);
  app.use(handleError);
  return app;
}
