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

describe('a message with more than a request', () => {
  it('says that the rest of it was not read', async () => {
    const chat = await startChat();

    const reply = await chat.requestReply(`She seems confused. ${REQUEST}`);

    expect(reply.text).toMatch(/^I only read the reminder/);
  });

  it('adds no note for a greeting', async () => {
    const chat = await startChat();

    expect((await chat.requestReply(`Good morning, ${REQUEST}`)).text).toBe('');
  });

  it('sets the reminder of a request that lines of tasks follow', async () => {
    const chat = await startChat();

    await chat.postMessage(
      'Remind me Friday 6pm to:\n- restring\n- pack for Saturday\n- enter the Valley Open by March 3',
    );

    expect(await chat.listReminders()).toMatchObject([
      {
        title: 'Restring, pack for Saturday, enter the Valley Open by March 3',
        fireAt: FRIDAY_6PM,
      },
    ]);
  });

  it('sets the reminder of a request that follows a symptom', async () => {
    const chat = await startChat();

    await chat.postMessage('She has a fever. Remind me Friday 6pm to withdraw');

    expect(await chat.listReminders()).toMatchObject([{ title: 'Withdraw', fireAt: FRIDAY_6PM }]);
  });

  it.each([
    [
      'in the middle of a sentence',
      'we are at the courts all day remind me Friday 6pm to restring',
    ],
    [
      'below a pasted page',
      `Valley Open\nEntry deadline: March 3, 2027\nVenue: Valley Club\n${REQUEST}`,
    ],
  ])('offers the time of a request %s', async (_description, text) => {
    const chat = await startChat();

    const { actions } = await chat.requestReply(text);

    expect(actions).toMatchObject([{ question: { title: 'Restring', choices: [FRIDAY_6PM] } }]);
  });
});

describe.each([
  'Do I have a reminder Friday 6pm?',
  'I no longer need a reminder Friday 6pm to restring',
  'Don’t remind me Friday 6pm',
  'What reminders do we have?',
])('"%s"', (text) => {
  it('creates no reminder', async () => {
    const chat = await startChat();

    await chat.postMessage(text).expect(200);

    expect(await chat.listReminders()).toEqual([]);
  });

  it('is answered with a link to the reminders', async () => {
    const chat = await startChat();

    const reply = await chat.requestReply(text);

    expect(reply.actions).toMatchObject([{ link: { target: 'reminders' } }]);
  });
});

describe('the follow-up question', () => {
  it.each([
    ['a.m. or p.m.', 'remind me Friday at 6 to restring', ['2027-01-15T14:00:00.000Z', FRIDAY_6PM]],
    [
      'this Friday or next',
      'remind me next Friday 6pm to restring',
      [FRIDAY_6PM, '2027-01-23T02:00:00.000Z'],
    ],
    [
      'the usual hours',
      'remind me Friday evening to restring',
      [FRIDAY_6PM, '2027-01-16T03:00:00.000Z', '2027-01-16T04:00:00.000Z'],
    ],
  ])('offers %s as choices', async (_description, text, choices) => {
    const chat = await startChat();
    server.clock.set('2027-01-13T18:00:00Z');

    const { actions } = await chat.requestReply(text);

    expect(actions).toMatchObject([
      { type: 'reminder_question', question: { title: 'Restring', choices } },
    ]);
  });

  it('takes no typed answer once a choice has created its reminder', async () => {
    const chat = await startChat();
    const [{ question }] = (await chat.requestReply('remind me Friday at 6 to restring')).actions;
    const reminder = { id: question.id, playerId: chat.player.id, title: question.title };
    await chat.user.create('/v1/reminders', { ...reminder, fireAt: FRIDAY_6PM });

    await chat.postMessage('pm');

    expect(await chat.listReminders()).toHaveLength(1);
  });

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
