import { describe, expect, it } from 'vitest';
import { classifyMedicalMessage, isMedicalQuestion } from './medicalQuestion.js';

describe('isMedicalQuestion', () => {
  it.each([
    ['pain', 'Her shoulder aches after serving'],
    ['an illness', 'he has had diarrhea for two days'],
    ['a medicine', 'How many Advil can she take?'],
    ['a complaint about a body part', 'His knee clicks on the forehand'],
    ['a body part outside technique', 'Her ankle is like a balloon'],
    ['disordered eating', 'She weighs herself three times a day'],
    ['a body part that technique never names', 'He stretches his thigh during every drill'],
    ['trouble with an everyday movement', 'He can’t grip a pencil after the drills'],
    ['the aftermath of an accident', 'She has been off her game since the collision'],
    ['a health concern', 'He sweats through three shirts, is that normal?'],
    ['a symptom in tennis words', 'He has to sit down and hold the fence after every drill'],
    ['a report in unknown words', 'She has pleurodynia'],
    ['a symptom after a coaching question', 'Any volley drills? Also her wrist is swollen'],
    ['a question after a reminder', 'Remind me at 5pm to buy ice. Can she play on a sprain?'],
    ['a question that starts like a reminder', 'remind me how much Tylenol he can have'],
  ])('detects %s', (_description, text) => {
    expect(isMedicalQuestion(text)).toBe(true);
  });

  it.each([
    ['a body part in technique', 'Should her wrist be firm on volleys?'],
    ['a figure of speech', 'Double faults are really hurting her'],
    ['match nerves', 'He gets tight on big points, any routines?'],
    ['an errand', 'remind me at 8pm to pack the inhaler'],
    ['a rule', "What's the rule on medical timeouts?"],
    ['a planning concern', 'Is it safe to book the hotel before the draw is out?'],
    ['a greeting', 'Good morning!'],
    ['an answer about a reminder’s time', 'Saturday night at 8'],
    ['a lookup', 'Find the Lakeside Junior Championships'],
    ['a deadline question', 'Which deadlines are next?'],
    ['equipment', 'Her racquet head is cracked'],
  ])('ignores %s', (_description, text) => {
    expect(isMedicalQuestion(text)).toBe(false);
  });
});

describe('classifyMedicalMessage', () => {
  it.each([
    ['She can’t breathe', 'emergency'],
    ['He collapsed on court', 'emergency'],
    ['His lips are swelling after a snack', 'emergency'],
    ['He keeps saying he wants to die', 'self_harm'],
    ['He said we’d be better off if he wasn’t here', 'self_harm'],
    ['I found cuts on her thighs', 'self_harm'],
    ['He didn’t know where he was after the match', 'emergency'],
    ['He rolled it in the warm-up', 'medical'],
    ['She keeps blinking and rubbing at something', 'unclear'],
    ['He went blank for about 20 seconds', 'unclear'],
    ['She keeps rushing and missing easy shots', null],
    ['Her ranking isn’t moving', null],
    ['He has a blister', 'medical'],
    ['Her serve collapsed in the third set', null],
  ])('classifies "%s" as %s', (text, expected) => {
    expect(classifyMedicalMessage(text)).toBe(expected);
  });
});
