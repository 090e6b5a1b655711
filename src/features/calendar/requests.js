import { callAndPull } from '../../store';

/** A null `playerId` asks for the whole family's feed. */
export const createFeed = (playerId) =>
  callAndPull({
    method: 'post',
    url: playerId ? `/v1/players/${playerId}/calendar-feed` : '/v1/calendar-feeds',
  });

export const revokeFeed = (id) =>
  callAndPull({ method: 'delete', url: `/v1/calendar-feeds/${id}` });
