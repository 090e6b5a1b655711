import { listAvoidanceLabels } from './mealRules';

it.each([
  ['kiwi allergy (severe)', 'Avoids kiwi'],
  ['tree_nut', 'Avoids tree nut'],
])('labels a meal that avoids "%s" as "%s"', (allergy, expected) => {
  expect(listAvoidanceLabels([allergy])).toEqual([expected]);
});

it('gives three allergies one label', () => {
  expect(listAvoidanceLabels(['milk', 'egg', 'wheat'])).toEqual(['Avoids all 3 allergens']);
});
