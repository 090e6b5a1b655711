import { formatAvoidance } from './mealRules';

it.each([
  ['kiwi allergy (severe)', 'Avoids kiwi'],
  ['tree_nut', 'Avoids tree nut'],
])('labels a meal that avoids "%s" as "%s"', (allergy, expected) => {
  expect(formatAvoidance(allergy)).toBe(expected);
});
