import { Router } from 'express';
import { createRateLimiter } from '../../rateLimiter.js';
import { createWriteHandlerFactory } from '../../sync/familyWrite.js';
import { getFeed, readFeedContent } from './feedContent.js';
import { serializeFeed } from './feedQueries.js';
import { findOrCreateFeed, revokeFeed } from './feedService.js';
import { renderCalendar } from './renderCalendar.js';

const HOURLY_DOWNLOAD_LIMIT = 120;

export function createCalendarFeedRouter(dependencies) {
  const router = Router();
  const handleWrite = createWriteHandlerFactory(dependencies);
  const downloadLimiter = createRateLimiter(dependencies, {
    name: 'feedDownloads',
    points: HOURLY_DOWNLOAD_LIMIT,
    duration: 60 * 60,
  });

  const issueFeed = async (write, playerId) =>
    serializeFeed(await findOrCreateFeed(write, playerId), dependencies.config.publicUrl);

  router.post(
    '/v1/calendar-feeds',
    handleWrite('calendar', (write) => issueFeed(write, null)),
  );

  router.post(
    '/v1/players/:id/calendar-feed',
    handleWrite('owner', (write, req) => issueFeed(write, req.params.id)),
  );

  router.delete(
    '/v1/calendar-feeds/:id',
    handleWrite('calendar', (write, req) => revokeFeed(write, req.params.id)),
  );

  router.get('/calendars/:secret/changeover.ics', async (req, res) => {
    const feed = await getFeed(dependencies, req.params.secret);
    res.set({ ETag: feed.etag, 'Cache-Control': 'private, no-cache', 'X-Robots-Tag': 'noindex' });
    if (req.fresh) {
      res.status(304).end();
      return;
    }
    await downloadLimiter.consume(feed.id);
    const content = await readFeedContent(dependencies.db, feed);
    res.type('text/calendar').send(await renderCalendar(content));
  });

  return router;
}
