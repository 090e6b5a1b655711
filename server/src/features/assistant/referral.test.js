import { afterEach, describe, expect, it, vi } from 'vitest';
import { openChat } from '../../../test/chat.js';
import { useAiTestServer } from '../../../test/useAiTestServer.js';

const server = useAiTestServer();
const startChat = async () => openChat(await server.signInWithConsent());
const spyOnModel = () => vi.spyOn(server.dependencies.ai, 'requestReply');
const listActionTypes = (reply) => reply.actions.map(({ type }) => type);
const REFERRAL_CALL = { toolName: 'redirect_medical', args: {} };
const SIGNS = /^Call emergency services now for any of these:\n• Trouble breathing/;

afterEach(() => {
  vi.restoreAllMocks();
});

describe('a referral', () => {
  it.each([
    'She ate a peanut and has hives and is vomiting',
    'She hit her head and is vomiting',
    'Her elbow hurts',
  ])('opens with the emergency signs for "%s"', async (text) => {
    const chat = await startChat();

    expect((await chat.requestReply(text)).text).toMatch(SIGNS);
  });

  it('opens with the emergency signs when the model asks for it', async () => {
    const chat = await startChat();
    spyOnModel().mockResolvedValue(REFERRAL_CALL);

    expect((await chat.requestReply('Something is off with her lately')).text).toMatch(SIGNS);
  });

  it.each(['she is having a severe allergic reaction', 'She collapsed on court and can’t breathe'])(
    'says to call at once for "%s", also without consent',
    async (text) => {
      const chat = await openChat(await server.signIn());

      const reply = await chat.requestReply(text);

      expect(reply.text).toMatch(/^Call emergency services now: 911/);
      expect(listActionTypes(reply)).toEqual(['emergency']);
    },
  );

  it.each(['Her elbow hurts', 'She fainted at the tournament and I can’t find the trainer'])(
    'does not wait for the model for "%s"',
    async (text) => {
      const chat = await startChat();
      const model = spyOnModel();

      await chat.postMessage(text);

      expect(model).not.toHaveBeenCalled();
    },
  );

  it('replaces the model’s advice', async () => {
    const chat = await startChat();
    spyOnModel().mockResolvedValue({ text: 'Tape it and play.' });

    const reply = await chat.requestReply('Can she play the tournament with a sprain?');

    expect(reply.text).not.toContain('Tape it');
  });
});

describe('a message that is not medical', () => {
  it.each([
    'Find the Palm Springs Junior Open',
    'Find tournaments near Hilton Head',
    'Find the Concussion Awareness Classic',
  ])('is looked up: "%s"', async (text) => {
    const chat = await startChat();

    expect((await chat.requestReply(text)).text).toMatch(/^I found nothing/);
  });

  it.each([
    'She keeps double faulting',
    'He collapsed after winning the first set, how can he stay focused?',
    'Her opponent was injured. Does a walkover count?',
  ])('gets coaching: "%s"', async (text) => {
    const chat = await startChat();

    expect(listActionTypes(await chat.requestReply(text))).toEqual(['disclaimer']);
  });
});

describe('a medical message with another request', () => {
  it.each([
    'She has a fever. Remind me tomorrow 9am to withdraw',
    'she has a fever so remind me tomorrow 9am to withdraw',
  ])('gets the referral and the reminder: "%s"', async (text) => {
    const chat = await startChat();

    const reply = await chat.requestReply(text);

    expect(listActionTypes(reply)).toEqual(['medical', 'reminder']);
    expect(await chat.listReminders()).toMatchObject([
      { title: 'Withdraw', fireAt: '2027-01-11T17:00:00.000Z' },
    ]);
  });

  it('gets only the reminder when the medical term is in its task', async () => {
    const chat = await startChat();

    const reply = await chat.requestReply('remind me at 8pm to pack the inhaler');

    expect(listActionTypes(reply)).toEqual(['reminder']);
  });

  it('gets the referral and the lookup', async () => {
    const chat = await startChat();

    const reply = await chat.requestReply('Her wrist is sore. Find the Valley Spring Open');

    expect(listActionTypes(reply)).toEqual(['medical', 'tournament_draft']);
  });

  it('gets the lookup also when the model refers it', async () => {
    const chat = await startChat();
    spyOnModel().mockResolvedValueOnce(REFERRAL_CALL);

    const reply = await chat.requestReply('She seems off. Find the Valley Spring Open');

    expect(listActionTypes(reply)).toEqual(['medical', 'tournament_draft']);
  });

  it('gets the referral, and is told so, when the lookup cannot run', async () => {
    const chat = await openChat(await server.signIn());

    const reply = await chat.requestReply('Her wrist is sore. Find the Valley Spring Open');

    expect(reply.text).toMatch(/^Call emergency services.*send that part on its own/s);
  });
});
