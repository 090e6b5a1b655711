import { describe, expect, it } from 'vitest';
import { openChat } from '../../../test/chat.js';
import { useAiTestServer } from '../../../test/useAiTestServer.js';
import { buildCoachingReply } from './coachingReply.js';

const buildPlayers = (...allergies) => [{ name: 'Maya', allergies, nonFoodAllergies: [] }];
const isTextShown = (text, players, question = 'Any tips?') =>
  buildCoachingReply(text, { text: question, player: players[0], players }).text === text;

describe('buildCoachingReply', () => {
  it.each([
    ['peanut', 'Pack a peanut butter and banana sandwich.'],
    ['gluten', 'A bagel works well.'],
    ['gluten', 'She could eat a roll.'],
    ['gluten', 'Pack water and a wrap.'],
    ['peanut', 'Bring a granola bar.'],
    ['peanut', 'Let her snack on some bamba.'],
    ['peanut', 'Give her a bar between sets.'],
    ['peanut', 'Refuel with alegrías.'],
    ['peanut', 'Cacahuates 🥜 are great.'],
    ['dairy', 'Sip a Yoo-hoo afterwards.'],
    ['an unknown thing', 'Bring a banana.'],
  ])('rejects food for an allergy to %s: "%s"', (allergy, text) => {
    expect(isTextShown(text, buildPlayers(allergy))).toBe(false);
  });

  it.each(['Any snack ideas?', 'What should she eat between matches?', 'Instead of bananas?'])(
    'rejects an unknown food in the reply to "%s"',
    (question) => {
      expect(isTextShown('Chikki works well.', buildPlayers('peanut'), question)).toBe(false);
    },
  );

  it.each([
    'An espresso before the match sharpens focus.',
    'Try an energy drink.',
    'Creatine adds power.',
    'Count her calories.',
    'Losing a few pounds would make her faster.',
  ])('rejects for any child: "%s"', (text) => {
    expect(isTextShown(text, buildPlayers())).toBe(false);
  });

  it.each([
    'Shift her weight forward, keep the elbow up and use the kinetic chain.',
    'Against a top seed, chip and charge, then roll the ball into the corner.',
    'Crisp volleys and a slice with bite take grit.',
    'Set out cones and start with orange balls. Butterflies are normal.',
    'Have her sip some water at each changeover.',
    'Pack water, snacks and spare grips, and check the date.',
  ])('accepts tennis talk for an allergic child: "%s"', (text) => {
    expect(isTextShown(text, buildPlayers('gluten', 'sesame', 'corn'))).toBe(true);
  });

  it.each(['Use her epinephrine now.', 'Call 911.', 'Stop the snack and see a doctor.'])(
    'replaces a withheld "%s" with a referral',
    (text) => {
      const players = buildPlayers('peanut');
      const turn = { text: 'Her face puffed up after a granola bar', player: players[0], players };

      expect(buildCoachingReply(text, turn).actions).toEqual([{ type: 'medical' }]);
    },
  );
});

describe('a model’s peanut butter sandwich', () => {
  const server = useAiTestServer();
  const QUESTION = 'What is a good snack?';

  it('is replaced by a link to Meals for a child with a peanut allergy', async () => {
    const chat = await openChat(await server.signInWithConsent(), { allergies: ['peanut'] });

    const reply = await chat.requestReply(QUESTION);

    expect(reply.text).not.toMatch(/peanut/);
    expect(reply.actions).toMatchObject([{ link: { target: 'meals' } }]);
  });

  it('is shown to a family without allergies', async () => {
    const chat = await openChat(await server.signInWithConsent());

    expect((await chat.requestReply(QUESTION)).text).toMatch(/peanut butter/);
  });
});
