import { afterEach, describe, expect, it, vi } from 'vitest';
import { buildTournament } from '../../../test/builders.js';
import { openChat } from '../../../test/chat.js';
import { useAiTestServer } from '../../../test/useAiTestServer.js';

const server = useAiTestServer();
const startChat = async (playerFields) => openChat(await server.signInWithConsent(), playerFields);
const spyOnModel = () => vi.spyOn(server.dependencies.ai, 'requestReply');

afterEach(() => {
  vi.restoreAllMocks();
});

describe('history', () => {
  it('keeps a separate chat for each player', async () => {
    const chat = await startChat();
    const siblingChat = await openChat(chat.user, { name: 'Leo' });

    await chat.postMessage('Any serve tips?');

    expect((await chat.getPage()).messages.map(({ role }) => role)).toEqual(['assistant', 'user']);
    expect((await siblingChat.getPage()).messages).toEqual([]);
  });

  it('pages from the newest message to the oldest', async () => {
    const chat = await startChat();
    for (let index = 0; index < 16; index += 1) {
      await chat.postMessage(`remind me to pack bag ${index}`);
    }

    const latest = await chat.getPage();
    const older = await chat.getPage({ beforeId: latest.messages.at(-1).id });

    expect(latest).toMatchObject({ hasMore: true, messages: { length: 30 } });
    expect(older).toMatchObject({
      hasMore: false,
      messages: [{}, { text: 'remind me to pack bag 0' }],
    });
  });

  it('is deleted with the player', async () => {
    const { user, player, postMessage } = await startChat();
    await postMessage('Any serve tips?');

    await user.delete(`/v1/players/${player.id}`);

    expect(await server.db('chatMessages').where({ playerId: player.id })).toEqual([]);
  });

  it('answers 404 to another family', async () => {
    const { player } = await startChat();
    const otherUser = await server.signIn();

    expect((await otherUser.get(`/v1/assistant/messages?playerId=${player.id}`)).status).toBe(404);
  });

  it('answers 403 to a view-only member', async () => {
    const { user, player } = await startChat();
    const member = await server.addMember(user);

    expect((await member.get(`/v1/assistant/messages?playerId=${player.id}`)).status).toBe(403);
  });
});

describe('coaching', () => {
  it('suits the age and playing style, and carries the disclaimer', async () => {
    const chat = await startChat({ playStyle: 'counterpuncher' });

    const reply = await chat.requestReply('Any serve tips?');

    expect(reply.text).toMatch(/counterpuncher.*At 14/);
    expect(reply.actions).toEqual([{ type: 'disclaimer' }]);
  });

  it('sends neither the name nor the birth date to the model', async () => {
    const chat = await startChat({ name: 'Maya', birthDate: '2012-06-01' });
    await chat.user.create(
      '/v1/tournaments',
      buildTournament({ playerId: chat.player.id, name: 'Maya’s ladder' }),
    );
    const model = spyOnModel();

    await chat.postMessage('Maya was born on June 1, 2012. Any serve tips for maya?');

    expect(JSON.stringify(model.mock.calls[0][0].messages)).not.toMatch(/maya|2012/i);
  });

  it('sends earlier coaching to the model, but no medical message', async () => {
    const chat = await startChat();
    await chat.postMessage('Any serve tips?');
    await chat.postMessage('Her elbow hurts');
    const model = spyOnModel();

    await chat.postMessage('And the volley?');

    const userMessages = model.mock.calls[0][0].messages.filter(({ role }) => role === 'user');
    expect(userMessages.map(({ content }) => content)).toEqual([
      'Any serve tips?',
      'And the volley?',
    ]);
  });
});

describe('deadlines', () => {
  it('states the stored deadlines in the phone’s zone', async () => {
    const { user, player, requestReply } = await startChat();
    await user.create(
      '/v1/tournaments',
      buildTournament({ playerId: player.id, entryDeadline: '2027-01-14T16:59:00Z' }),
    );

    const reply = await requestReply('Which deadlines are next?', { timezone: 'America/New_York' });

    expect(reply.text).toBe(
      'Desert Winter Open\nEntry closes Thu, Jan 14 at 11:59 AM EST\nWithdrawal deadline: not saved',
    );
  });

  it('leaves out a withdrawn tournament', async () => {
    const { user, player, requestReply } = await startChat();
    const fields = {
      playerId: player.id,
      status: 'withdrawn',
      entryDeadline: '2027-01-14T16:59:00Z',
    };
    await user.create('/v1/tournaments', buildTournament(fields));

    const reply = await requestReply('Which deadlines are next?');

    expect(reply.text).toBe('None of Maya’s saved tournaments has an open deadline.');
  });
});
