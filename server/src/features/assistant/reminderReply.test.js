import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { openChat } from '../../../test/chat.js';
import { useAiTestServer } from '../../../test/useAiTestServer.js';

const REQUEST = 'remind me Friday 6pm to restring';
const FRIDAY_6PM = '2027-01-16T02:00:00.000Z';
const DAY_MS = 24 * 60 * 60 * 1000;

const server = useAiTestServer();
const startChat = async () => openChat(await server.signInWithConsent());

describe('a reminder request', () => {
  it('creates a custom reminder and names it in the reply', async () => {
    const chat = await startChat();

    const reply = await chat.requestReply(REQUEST);

    const [reminder] = await chat.listReminders();
    expect(reminder).toMatchObject({
      kind: 'custom',
      createdBy: 'assistant',
      playerId: chat.player.id,
    });
    expect(reply.actions).toEqual([
      { type: 'reminder', reminder: { id: reminder.id, title: 'Restring', fireAt: FRIDAY_6PM } },
    ]);
  });

  it('uses the phone’s zone, not the family’s', async () => {
    const chat = await startChat();

    await chat.postMessage(REQUEST, { timezone: 'Europe/London' });

    expect(await chat.listReminders()).toMatchObject([{ fireAt: '2027-01-15T18:00:00.000Z' }]);
  });

  it('creates one reminder when retries overlap', async () => {
    const chat = await startChat();
    const id = randomUUID();

    const responses = await Promise.all([1, 2, 3].map(() => chat.postMessage(REQUEST, { id })));

    expect(responses.map(({ body }) => body.messages.length)).toEqual([2, 2, 2]);
    expect(await chat.listReminders()).toHaveLength(1);
  });

  it('stays undone when the message is retried', async () => {
    const chat = await startChat();
    const id = randomUUID();
    const [{ reminder }] = (await chat.requestReply(REQUEST, { id })).actions;
    await chat.user.patch(`/v1/reminders/${reminder.id}`, { status: 'cancelled' });

    await chat.postMessage(REQUEST, { id });

    expect(await chat.listReminders()).toMatchObject([{ status: 'cancelled' }]);
  });
});

describe('the follow-up question', () => {
  it.each([
    ['remind me to restring', /^When should I remind you/, 'Friday 6pm'],
    ['remind me Friday to restring', /^What time that day/, 'how about 6pm?'],
    ['remind me Friday evening to restring', /^What time that day/, '6'],
    ['remind me Friday at 6 to restring', /^Is that a.m. or p.m./, 'pm'],
    ['remind me yesterday at 5pm to restring', /^When should I remind you/, 'Sorry, Friday at 6pm'],
  ])('completes "%s" with the answer', async (request, question, answer) => {
    const chat = await startChat();

    expect((await chat.requestReply(request)).text).toMatch(question);
    await chat.postMessage(answer);

    expect(await chat.listReminders()).toMatchObject([{ title: 'Restring', fireAt: FRIDAY_6PM }]);
  });

  it('collects the day and the time from separate answers', async () => {
    const chat = await startChat();

    await chat.postMessage('remind me to restring');
    await chat.postMessage('Friday');
    await chat.postMessage('6pm');

    expect(await chat.listReminders()).toMatchObject([{ fireAt: FRIDAY_6PM }]);
  });

  it.each(['never mind', 'How should she warm up on Friday at 6pm?'])(
    'sets nothing after "%s"',
    async (text) => {
      const chat = await startChat();
      await chat.postMessage('remind me to restring');

      await chat.postMessage(text);

      expect(await chat.listReminders()).toEqual([]);
    },
  );

  it('lapses on the next day', async () => {
    const chat = await startChat();
    await chat.postMessage('remind me tomorrow to restring');
    server.clock.advance(DAY_MS);

    await chat.postMessage('6pm');

    expect(await chat.listReminders()).toEqual([]);
  });
});
