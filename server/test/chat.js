import { randomUUID } from 'node:crypto';
import { buildPlayer } from './builders.js';

/** Creates a player for `user` and returns a client of that player's chat. */
export async function openChat(user, playerFields) {
  const player = await user.create('/v1/players', buildPlayer(playerFields));
  const postMessage = (text, fields) =>
    user.post('/v1/assistant/messages', {
      id: randomUUID(),
      playerId: player.id,
      timezone: 'America/Los_Angeles',
      text,
      ...fields,
    });

  return {
    user,
    player,
    postMessage,
    requestReply: async (text, fields) => (await postMessage(text, fields)).body.messages[0],
    getPage: async (query) =>
      (
        await user.get(
          `/v1/assistant/messages?${new URLSearchParams({ playerId: player.id, ...query })}`,
        )
      ).body,
    listReminders: async () => (await user.get('/v1/reminders')).body,
  };
}
