import { expect, it } from 'vitest';
import { classifyMedicalMessage } from './classifyMessage.js';

const players = [{ name: 'Maya Rivera' }];

it.each([
  ['She can’t breathe', 'emergency'],
  ['He collapsed on court', 'emergency'],
  ['Maya collapsed on court', 'emergency'],
  ['my daughter collapsed', 'emergency'],
  ['she can’t breath', 'emergency'],
  ['She fell and is not responding', 'emergency'],
  ['Maya Fainted During Winter Open', 'emergency'],
  ['he’s not waking up', 'emergency'],
  ['She’s not waking up in time for 8am matches', null],
  ['she is choking on a grape', 'emergency'],
  ['She keeps choking on a match point', null],
  ['She says she wants to hurt herself', 'self_harm'],
  ['remind me in 10 minutes to check on her, she is wheezing', 'medical'],
  ['Remind me at 9am to withdraw because Maya has a fever', 'medical'],
  ['Her opponent hit her in the eye and she is vomiting', 'medical'],
  ['She’s not responding to her new coach', null],
  ['His lips are swelling after a snack', 'emergency'],
  ['He keeps saying he wants to die', 'self_harm'],
  ['He said we’d be better off if he wasn’t here', 'self_harm'],
  ['Her shoulder aches after serving', 'medical'],
  ['How many Advil can she take?', 'medical'],
  ['Any volley drills? Also her wrist is swollen', 'medical'],
  ['Remind me at 5pm to buy ice. Can she play on a sprain?', 'medical'],
  ['remind me how much Tylenol he can have', 'medical'],
  ['Should her wrist be firm on volleys?', null],
  ['Double faults are really hurting her', null],
  ['Her serve collapsed in the third set', null],
  ['Are medicine ball throws good at 14?', null],
  ['What’s the rule on medical timeouts?', null],
])('classifies "%s" as %s', (text, expected) => {
  expect(classifyMedicalMessage({ text, isPasted: false, players })).toBe(expected);
});

it.each([
  ['Maya fainted at the venue.\nThe Desert Open referee is coming.', 'emergency'],
  ['If a player faints or he is unconscious, call the referee.', null],
  ['An injured child must notify the referee.', null],
])('classifies "%s" in a pasted text as %s', (text, expected) => {
  expect(classifyMedicalMessage({ text, isPasted: true, players })).toBe(expected);
});
