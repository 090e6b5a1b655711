import { Router } from 'express';
import { createWriteHandler } from '../../sync/familyWrite.js';
import { serializeFeed } from './feedQueries.js';
import { findOrCreateFeed, renderFeed, revokeFeed } from './feedService.js';

export function createCalendarFeedRouter(dependencies) {
  const router = Router();

  const issueFeed = async (write, playerId) =>
    serializeFeed(await findOrCreateFeed(write, playerId), dependencies.config.publicUrl);

  router.post(
    '/v1/calendar-feeds',
    createWriteHandler(dependencies, { permission: 'calendar', status: 201 }, (write) =>
      issueFeed(write, null),
    ),
  );

  router.post(
    '/v1/players/:id/calendar-feed',
    createWriteHandler(dependencies, { permission: 'owner', status: 201 }, (write, req) =>
      issueFeed(write, req.params.id),
    ),
  );

  router.delete(
    '/v1/calendar-feeds/:id',
    createWriteHandler(dependencies, { permission: 'calendar' }, (write, req) =>
      revokeFeed(write, req.params.id),
    ),
  );

  router.get('/calendars/:secret/changeover.ics', async (req, res) => {
    const calendar = await renderFeed(dependencies, req.params.secret);
    res
      .type('text/calendar')
      .set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex' })
      .send(calendar);
  });

  return router;
}
