import { describe, expect, it } from 'vitest';
import { isSuitableForChildren } from './childGuidelines.js';

describe('isSuitableForChildren', () => {
  it.each([
    'iced coffee',
    'a slice of coffee cake',
    'Red Bull',
    'a splash of white wine',
    '1 scoop protein powder',
    'vanilla whey protein powder',
    'casein powder',
  ])('rejects caffeine, alcohol and supplements: %s', (ingredient) => {
    expect(isSuitableForChildren({ title: 'Snack', ingredients: [ingredient] })).toBe(false);
  });

  it.each(['Low-calorie lunch', 'Rice (300kcal)', 'Weight-loss bowl'])(
    'rejects talk of calories or weight: %s',
    (title) => {
      expect(isSuitableForChildren({ title, ingredients: ['rice'] })).toBe(false);
    },
  );

  it.each(['red wine vinegar', '1 teaspoon honey', 'chocolate milk', 'calcium-fortified juice'])(
    'accepts a food that only sounds restricted: %s',
    (ingredient) => {
      expect(isSuitableForChildren({ title: 'Match snack', ingredients: [ingredient] })).toBe(true);
    },
  );
});
