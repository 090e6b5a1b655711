import { expect, it } from 'vitest';
import { classifyMedicalMessage } from './classifyMessage.js';

it.each([
  ['She can’t breathe', 'emergency'],
  ['He collapsed on court', 'emergency'],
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
  expect(classifyMedicalMessage({ text, isPasted: false })).toBe(expected);
});
