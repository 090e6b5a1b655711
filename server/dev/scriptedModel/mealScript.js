import { MEAL_TOOL } from '../../src/features/meals/mealPrompt.js';
import { buildToolCompletion } from './completions.js';

// The script ignores the allergies, so that the filter rejects some meals. Each menu mixes meals with common
// allergens, caffeine or supplements with meals that have none.
const MENUS = [
  [
    ['pre_match', 'Chicken and rice bowl', 'white rice, grilled chicken, carrots, olive oil'],
    ['pre_match', 'Banana toast', 'wholemeal toast, peanut butter, banana'],
    ['between_matches', 'Banana and orange slices', 'banana, orange, water, a pinch of salt'],
    ['between_matches', 'Courtside snack box', 'trail mix, apple slices'],
    ['post_match', 'Salmon and sweet potato', 'baked salmon, sweet potato, green beans, milk'],
    ['post_match', 'Recovery shake', 'whey protein powder, banana, water'],
  ],
  [
    ['pre_match', 'Oatmeal with berries', 'rolled oats, oat milk, blueberries, maple syrup'],
    ['pre_match', 'Early start breakfast', 'scrambled eggs, bagel, iced coffee'],
    ['between_matches', 'Rice cakes with honey', 'plain rice cakes, honey, watermelon'],
    ['between_matches', 'Pita and hummus', 'pita bread, hummus, cucumber sticks'],
    ['post_match', 'Turkey and potatoes', 'roast turkey, boiled potatoes, broccoli, olive oil'],
    ['post_match', 'Noodle bowl', 'rice noodles, chicken, satay sauce'],
  ],
  [
    ['pre_match', 'Baked potato with chicken', 'baked potato, roast chicken, sweetcorn'],
    ['pre_match', 'Pasta with pesto', 'penne, pesto, cherry tomatoes'],
    ['between_matches', 'Melon and grapes', 'cantaloupe, grapes, water'],
    ['between_matches', 'Yogurt and pretzels', 'plain yogurt, pretzels, strawberries'],
    ['post_match', 'Beef and bean rice', 'brown rice, lean ground beef, black beans, avocado'],
    ['post_match', 'Egg fried rice', 'white rice, eggs, peas, soy sauce'],
  ],
];
const MIN_AGE_FOR_FULL_PORTION = 12;

let requestCount = 0;

export function answerMealRequest({ text }) {
  const portion = JSON.parse(text).age < MIN_AGE_FOR_FULL_PORTION ? 'a small serving of ' : '';
  const menu = MENUS[requestCount % MENUS.length];
  requestCount += 1;
  const meals = menu.map(([timing, title, ingredients]) => ({
    timing,
    title,
    ingredients: `${portion}${ingredients}`.split(', '),
  }));
  return buildToolCompletion(MEAL_TOOL.name, { meals });
}
