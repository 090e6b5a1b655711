import { callAndPull } from '../../store';

/** @import { CalendarFeed, Thunk } from '../../api/types' */

/**
 * A null `playerId` asks for the whole family's feed.
 *
 * @returns {Thunk<CalendarFeed>}
 */
export const createFeed = (playerId) =>
  callAndPull({
    method: 'post',
    url: playerId ? `/v1/players/${playerId}/calendar-feed` : '/v1/calendar-feeds',
  });

export const revokeFeed = (id) =>
  callAndPull({ method: 'delete', url: `/v1/calendar-feeds/${id}` });
